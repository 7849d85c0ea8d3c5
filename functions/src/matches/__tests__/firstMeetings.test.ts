import { sortBy } from 'es-toolkit';

import { kim, lee, post } from '@/__tests__/support/colleagues';
import { server } from '@/__tests__/support/server';

async function upcomingMatches() {
  const matches = sortBy(await server.list('matches'), ['date']);
  return matches.filter(({ state }) => state !== 'cancelled');
}

const firstMeetings = async () =>
  (await upcomingMatches()).map(({ reason }) => reason.firstMeeting);

beforeEach(async () => {
  await post(kim, { weekdays: [3, 4] });
  await post(lee, { weekdays: [3, 4] });
});

test('when the first meeting is cancelled, the next one becomes the first', async () => {
  const [first] = await upcomingMatches();

  await server.call(kim, 'cancelMatch', { matchId: first.id });

  expect(await firstMeetings()).toEqual([true, false, false]);
});

test('a match for an earlier date becomes the first meeting', async () => {
  await server.addSlot(lee);

  await post(kim);

  expect(await firstMeetings()).toEqual([true, false, false, false, false]);
});
