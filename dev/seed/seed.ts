import { randomUUID } from 'node:crypto';

import { WEEKDAYS } from '@/core/model/slot';
import type { User } from '@/core/model/user';
import { metresNorth } from '@/dev/testing/fixtures';
import { createStage, inDays } from '@/dev/testing/stage';
import { seedQuestions } from '@/functions/src/games/seedQuestions';
import { rollUpsIn } from '@/functions/src/overview/collections';
import type { Backend } from '@/functions/src/platform/backend';
import { seedVenues } from '@/scripts/map/seedVenues';

import { addStaff } from './staff';
import { TEST_COMPANIES, TEST_LOGINS } from './testLogins';

const METRES_BETWEEN_DESKS = 15;

/** Fills the emulators with enough to try everything alone, and returns the test logins. */
export async function seed(backend: Backend): Promise<User[]> {
  const stage = createStage(backend);
  await Promise.all([
    seedVenues(backend.db),
    seedQuestions(backend.db),
    ...TEST_COMPANIES.map(stage.addCompany),
  ]);
  await addStaff(backend, 'acme');
  // The real roll-up starts today, so that it leaves the made-up past as it is.
  const today = inDays(0);
  await rollUpsIn(backend.db).doc('slots').set({ since: today, date: today, afterId: null });

  const members: User[] = [];
  for (const { everyWeekday, ...fields } of TEST_LOGINS) {
    const desk = metresNorth(members.length * METRES_BETWEEN_DESKS);
    const member = await stage.addMember({ companyId: 'acme', ...desk, ...fields });
    members.push(member);
    for (const settings of everyWeekday) {
      await stage.call(member, 'postSlots', {
        seriesId: randomUUID(),
        settings,
        weekdays: [...WEEKDAYS],
      });
    }
  }

  // The first two had lunch yesterday, which is ready to rate.
  await stage.addMatch(members.slice(0, 2), { date: inDays(-1) }, { state: 'done' });
  return members;
}
