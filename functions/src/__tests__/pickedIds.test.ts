import { randomUUID } from 'node:crypto';

import { kim, lee } from '@/__tests__/support/colleagues';
import { server } from '@/__tests__/support/server';
import { HOUR } from '@/core/time/durations';
import { seedQuestions } from '@/functions/src/games/seedQuestions';

let matchId;

beforeEach(async () => {
  matchId = (await server.addMatch([kim, lee])).id;
});

const proposeTime = (member, proposalId, time) =>
  server.call(member, 'proposeTime', { matchId, proposalId, time });
const readMatch = () => server.read(`matches/${matchId}`);

test('a proposal with the id "cancelled" does not stop the partner from cancelling', async () => {
  await proposeTime(kim, 'cancelled', '12:15');

  await server.call(lee, 'cancelMatch', { matchId });

  expect(await readMatch()).toMatchObject({ state: 'cancelled' });
});

test.each([
  ['the server’s', 'opening-time'],
  ['the partner’s', 'kims'],
])('a proposal counts though its id is %s', async (_, proposalId) => {
  await proposeTime(kim, 'kims', '12:15');

  await proposeTime(lee, proposalId, '12:30');

  expect((await readMatch()).timeProposal).toMatchObject({ choice: '12:30', acceptedBy: ['lee'] });
});

test('the retry of a proposal whose id was taken undoes no newer one', async () => {
  await proposeTime(lee, 'opening-time', '12:15');
  await proposeTime(kim, 'newer', '12:30');

  await proposeTime(lee, 'opening-time', '12:15');

  expect((await readMatch()).timeProposal.choice).toBe('12:30');
});

test.each([
  ['a text’s', `text-${randomUUID()}`],
  ['another member’s', 'lee_first'],
])('an id that looks like %s is refused', async (_, proposalId) => {
  await expect(proposeTime(kim, proposalId, '12:15')).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test('two members who pick one id each get a ladder', async () => {
  for (const member of [kim, lee]) {
    await server.call(member, 'startLadder', { matchId, resultId: 'same', roles: ['a', 'b'] });
  }

  expect(await server.list(`matches/${matchId}/ladderResults`)).toHaveLength(2);
});

test('two members who pick one id each get a balance round', async () => {
  await seedQuestions(server.backend.db);
  for (const member of [kim, lee]) {
    await server.call(member, 'startBalanceRound', { matchId, roundId: 'same' });
    server.clock.now += HOUR;
  }

  expect(await server.list(`matches/${matchId}/balanceRounds`)).toHaveLength(2);
});

test('two members who pick one id each file a report', async () => {
  const report = { reportId: 'same', matchId, messageId: null, reason: 'spam', note: '' };

  await server.call(kim, 'reportMember', { ...report, userId: 'lee' });
  await server.call(lee, 'reportMember', { ...report, userId: 'kim' });

  expect(await server.list('reports')).toHaveLength(2);
});
