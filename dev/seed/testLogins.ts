import type { Company } from '@/core/model/company';
import type { SlotSettings } from '@/core/model/slot';
import type { User } from '@/core/model/user';
import { HELSINKI } from '@/dev/testing/fixtures';
import { LUNCH } from '@/dev/testing/slots';

export const TEST_COMPANIES: Partial<Company>[] = [
  {
    id: 'acme',
    name: 'Acme',
    verified: true,
    offices: [{ id: 'head-office', name: 'Head office', ...HELSINKI }],
    places: [
      { id: 'canteen', name: 'Canteen', officeId: 'head-office', note: 'by the tray return' },
    ],
  },
  { id: 'globex', name: 'Globex' },
];

const anybody = { ...LUNCH, radiusM: 3000 };
const lunch: SlotSettings = { ...anybody, kind: 'lunch', startTime: '11:00', endTime: '14:00' };
const coffees: SlotSettings[] = [
  { ...anybody, kind: 'coffee', startTime: '08:00', endTime: '11:00' },
  { ...anybody, kind: 'coffee', startTime: '14:00', endTime: '17:00' },
];
const lunchFor = (groupSize: number) => [{ ...lunch, groupSize }];
const openToAll = [lunch, ...coffees].map((slot): SlotSettings => ({ ...slot, target: 'open' }));

type TestLogin = Partial<User> & Pick<User, 'id'> & { everyWeekday: SlotSettings[] };

/** Their slots don't complete a group among themselves, so each waits for a newcomer's. */
export const TEST_LOGINS: TestLogin[] = [
  {
    id: 'maya',
    displayName: 'Maya Lindqvist',
    team: 'People',
    title: 'Head of People',
    tags: ['Climbing', 'Films'],
    isAdmin: true,
    everyWeekday: [],
  },
  {
    id: 'aino',
    displayName: 'Aino Virtanen',
    team: 'Payments',
    title: 'Backend engineer',
    tags: ['Climbing', 'Books'],
    everyWeekday: [lunch, ...coffees],
  },
  {
    id: 'jonas',
    displayName: 'Jonas Berg',
    team: 'Payments',
    tags: ['Cycling', 'Music'],
    everyWeekday: [lunch, ...coffees],
  },
  { id: 'priya', displayName: 'Priya Nair', team: 'Treasury', everyWeekday: lunchFor(3) },
  { id: 'tomas', displayName: 'Tomás Ribeiro', team: 'Partners', everyWeekday: lunchFor(3) },
  { id: 'minji', displayName: '김민지', team: 'Research', everyWeekday: lunchFor(4) },
  { id: 'omar', displayName: 'Omar Haddad', team: 'Logistics', everyWeekday: lunchFor(4) },
  { id: 'elsa', displayName: 'Elsa Nyman', team: 'Brand', everyWeekday: lunchFor(4) },
  {
    id: 'noor',
    companyId: 'globex',
    displayName: 'Noor Rahman',
    team: 'Patents',
    tags: ['Travel', 'Cooking'],
    everyWeekday: openToAll,
  },
];
