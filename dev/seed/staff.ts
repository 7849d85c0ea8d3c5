import type { User } from '@/core/model/user';
import { EMAIL_LAPSED } from '@/core/signIn/confirmation';
import { searchKey } from '@/core/text/tidy';
import { addListed } from '@/dev/testing/directory';
import { addHistory } from '@/dev/testing/history';
import type { Backend } from '@/functions/src/platform/backend';

const GIVEN_NAMES = [
  'Aada',
  'Björn',
  'Chloé',
  'Dev',
  'Eero',
  'Femi',
  'Gül',
  'Hana',
  'Ilkka',
  'Jun',
  'Kaisa',
];
const FAMILY_NAMES = ['Adeyemi', 'Holm', 'Korhonen', 'Mäkinen', 'Martin', 'Patel', 'Sato'];
// "Dev" and "Enginering" are there for an admin to merge.
const TEAMS = [
  'Engineering',
  'Sales',
  'Customer Success',
  'Engineering team',
  'Design',
  'Sales',
  'Dev',
  'Finance',
  'Engineering',
  'Legal',
  'Design',
  'Enginering',
];
const HISTORY_DAYS = 150;

/** Gives a company members who post nothing now, a few of them lapsed, and a past to look at. */
export async function addStaff({ db, now }: Backend, companyId: string): Promise<void> {
  const names = FAMILY_NAMES.flatMap((family) => GIVEN_NAMES.map((given) => `${given} ${family}`));
  const staff = names.map((displayName, index): Partial<User> => ({
    companyId,
    displayName,
    email: `${searchKey(displayName).replace(' ', '.')}@acme.test`,
    team: TEAMS[index % TEAMS.length],
    createdAt: now(),
    ...(index % 26 === 1 && EMAIL_LAPSED),
  }));
  await addListed(db, staff);
  await addHistory(db, { companyId, memberCount: staff.length, days: HISTORY_DAYS, now: now() });
}
