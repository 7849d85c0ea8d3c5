import type { Position } from '@/core/geo/position';
import type { CalendarDate, Instant } from '@/core/time/types';

import { hasLapsed, type User } from './user';

export type Office = Position & { id: string; name: string };

/** A canteen or a kitchen. Its note says where to meet in it, and can be empty. */
export type CompanyPlace = { id: string; name: string; officeId: string; note: string };

/** Without an `officeId`, the whole company is closed. */
export type ClosedDay = { date: CalendarDate; officeId: string | null; addedAt: Instant };

export type Company = {
  id: string;
  emailDomain: string;
  name: string;
  verified: boolean;
  offices: Office[];
  places: CompanyPlace[];
  closedDays: ClosedDay[];
};

export function hasAdminRights(user: User, company: Company): boolean {
  return user.isAdmin && !hasLapsed(user) && user.companyId === company.id && company.verified;
}
