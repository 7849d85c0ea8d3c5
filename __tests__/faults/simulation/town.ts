import { range } from 'es-toolkit';

import type { Random } from '@/core/random';
import type { SlotSettings } from '@/core/model/slot';
import type { User } from '@/core/model/user';
import { aCompany, aUser, HELSINKI, metresNorth } from '@/dev/testing/fixtures';

const MEMBER_COUNT = 200;

const OFFICE = { id: 'office', name: 'Office', ...metresNorth(500) };

export const COMPANIES = ['acme', 'globex', 'initech'].map((id) =>
  aCompany({ id, verified: true, offices: [OFFICE] }),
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
export function somewhere(random: Random) {
  return {
    lat: metresNorth(random.below(1000)).lat,
    lng: HELSINKI.lng + random.below(1800) / 100_000,
  };
}

export function someSettings(random: Random): SlotSettings {
  return {
    ...random.pick(WINDOWS),
    groupSize: random.pick([2, 3, 4]),
    radiusM: random.pick([400, 700, 1000, 3000]),
    target: random.pick(['company', 'open', 'open', 'open']),
    waitsForNew: random.below(3) === 0,
    onlyNew: random.below(8) === 0,
    smallestGroup: random.pick([null, null, 2, 3]),
    perWeek: random.pick([null, 1]),
    placeId: random.below(6) === 0 ? OFFICE.id : null,
  };
}

/** Most choose Thursday, so that groups for four fill too. */
export function someWeekdays(random: Random): number[] {
  return random.below(5) === 0 ? random.pick([[2], [2, 4], [1, 5]]) : [4];
}

export function adminOf({ companyId }: User) {
  return { id: `member${COMPANIES.findIndex(({ id }) => id === companyId)}` };
}

/** The first member of each company is its admin. */
export function townspeople(random: Random) {
  return range(MEMBER_COUNT).map((index) =>
    aUser({
      id: `member${index}`,
      companyId: COMPANIES[index % COMPANIES.length].id,
      isAdmin: index < COMPANIES.length,
      team: random.pick(TEAMS),
      ...somewhere(random),
    }),
  );
}
