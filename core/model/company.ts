import type { Position } from '@/core/geo/position';

import type { User } from './user';

export type Office = Position & { id: string; name: string };

export type Company = {
  id: string;
  emailDomain: string;
  name: string;
  verified: boolean;
  offices: Office[];
};

export function hasAdminRights(user: User, company: Company): boolean {
  return user.isAdmin && user.companyId === company.id && company.verified;
}
