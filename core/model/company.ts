import type { Position } from '@/core/geo/position';
import type { CalendarDate, Instant } from '@/core/time/types';

import { hasLapsed, type User } from './user';

export type Office = Position & { id: string; name: string };

/** Without an `officeId`, the whole company is closed. */
export type ClosedDay = { date: CalendarDate; officeId: string | null; addedAt: Instant };

export type Company = {
  id: string;
  emailDomain: string;
  name: string;
  verified: boolean;
  offices: Office[];
  closedDays: ClosedDay[];
};

export function hasAdminRights(user: User, company: Company): boolean {
  return user.isAdmin && !hasLapsed(user) && user.companyId === company.id && company.verified;
}
