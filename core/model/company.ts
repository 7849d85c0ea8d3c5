import type { Position } from '@/core/geo/position';

export type Office = Position & { id: string; name: string };

export type Company = {
  id: string;
  emailDomain: string;
  name: string;
  verified: boolean;
  offices: Office[];
};
