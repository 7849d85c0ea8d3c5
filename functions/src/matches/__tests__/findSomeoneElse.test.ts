import { server } from '@/__tests__/support/server';
import { cutOffOf } from '@/core/slots/cutOff';
import { HELSINKI_ZONE } from '@/dev/testing/fixtures';
import { sendText } from '@/dev/testing/messages';

const WEDNESDAY = '2027-01-13';

let kim, lee, oli, match;

beforeEach(async () => {
  [kim, lee, oli] = await Promise.all(['kim', 'lee', 'oli'].map((id) => server.addMember({ id })));
  match = await server.addMatch([kim, lee, oli], { date: WEDNESDAY });
  for (const member of [kim, lee]) {
    await server.call(member, 'acceptProposal', { matchId: match.id, proposalId: 'opening-time' });
  }
  server.clock.now = cutOffOf(WEDNESDAY, HELSINKI_ZONE);
});

const leave = (member) => server.call(member, 'findSomeoneElse', { matchId: match.id });

test('those who answered get their slots back, and the silent one’s ends', async () => {
  await leave(kim);

  expect(await Promise.all(match.slotIds.map((id) => server.read(`slots/${id}`)))).toMatchObject([
    { state: 'open' },
    { state: 'open' },
    { state: 'cancelled', endReason: 'unanswered' },
  ]);
});

test('the match ends against nobody, also when two ask', async () => {
  await leave(kim);
  await leave(lee);

  expect(await server.read(`matches/${match.id}`)).toMatchObject({
    state: 'cancelled',
    cancelledBy: null,
  });
  expect((await server.list('users')).flatMap(({ cancellations }) => cancellations)).toEqual([]);
});

test('is refused before the deadline', async () => {
  server.clock.now -= 1;

  await expect(leave(kim)).rejects.toThrow('from the time that the chat shows');
});

test('is refused from the meet time on', async () => {
  server.clock.now = match.meetsAt;

  await expect(leave(kim)).rejects.toThrow('until the meal begins');
});

test('is refused for the silent member', () =>
  expect(leave(oli)).rejects.toMatchObject({ code: 'failed-precondition' }));

test('is refused once the partner has written, even before that event has run', async () => {
  await sendText(server.backend.db, match.id, oli.id);

  await expect(leave(kim)).rejects.toThrow('Everyone has answered now.');
});
