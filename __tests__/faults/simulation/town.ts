import { range } from 'es-toolkit';

import type { Dice } from '@/core/matching/dice';
import type { SlotSettings } from '@/core/model/slot';
import type { User } from '@/core/model/user';
import { aCompany, aUser, HELSINKI, metresNorth } from '@/dev/testing/fixtures';

const MEMBER_COUNT = 200;

export const COMPANIES = ['acme', 'globex', 'initech'].map((id) =>
  aCompany({ id, verified: true }),
);

/** Two of them are one team, spelled in two ways. */
export const TEAMS = ['Design', ' design', 'Sales', 'Legal', 'Support', 'Platform'];

const WINDOWS = [
  { kind: 'lunch', startTime: '11:00', endTime: '12:30' },
  { kind: 'lunch', startTime: '11:30', endTime: '13:00' },
  { kind: 'lunch', startTime: '11:30', endTime: '13:30' },
  { kind: 'lunch', startTime: '12:00', endTime: '13:00' },
  { kind: 'lunch', startTime: '12:15', endTime: '14:15' },
  { kind: 'coffee', startTime: '14:00', endTime: '15:00' },
  { kind: 'coffee', startTime: '14:45', endTime: '15:30' },
] as const;

/** Within a square of about a kilometre, so that the radius often decides. */
export function somewhere(dice: Dice) {
  return { lat: metresNorth(dice.below(1000)).lat, lng: HELSINKI.lng + dice.below(1800) / 100_000 };
}

export function someSettings(dice: Dice): SlotSettings {
  return {
    ...dice.pick(WINDOWS),
    groupSize: dice.pick([2, 3, 4]),
    radiusM: dice.pick([400, 700, 1000, 3000]),
    target: dice.pick(['company', 'open', 'open', 'open']),
    waitsForNew: dice.below(3) === 0,
  };
}

/** Most choose Thursday, so that tables for four fill too. */
export function someWeekdays(dice: Dice): number[] {
  return dice.below(5) === 0 ? dice.pick([[2], [2, 4], [1, 5]]) : [4];
}

export function adminOf({ companyId }: User) {
  return { id: `member${COMPANIES.findIndex(({ id }) => id === companyId)}` };
}

/** The first member of each company is its admin. */
export function townspeople(dice: Dice) {
  return range(MEMBER_COUNT).map((index) =>
    aUser({
      id: `member${index}`,
      companyId: COMPANIES[index % COMPANIES.length].id,
      isAdmin: index < COMPANIES.length,
      team: dice.pick(TEAMS),
      ...somewhere(dice),
    }),
  );
}
