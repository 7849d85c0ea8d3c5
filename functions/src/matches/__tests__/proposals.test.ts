import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { HELSINKI } from '@/dev/testing/fixtures';
import { addVenues } from '@/dev/testing/venues';

let kim, lee, matchId;

beforeEach(async () => {
  [kim, lee] = [await server.addMember(), await server.addMember()];
  matchId = (await server.addMatch([kim, lee])).id;
});

const accept = (member, proposalId) =>
  server.call(member, 'acceptProposal', { matchId, proposalId });
const proposeTime = (member, proposalId, time) =>
  server.call(member, 'proposeTime', { matchId, proposalId, time });
const proposePlace = (member, proposalId, place) =>
  server.call(member, 'proposePlace', { matchId, proposalId, place });

const readMatch = () => server.read(`matches/${matchId}`);

async function bodiesOf(type) {
  const messages = await server.list(`matches/${matchId}/messages`);
  return messages
    .filter((message) => message.type === type)
    .map(({ body }) => body)
    .sort();
}

async function leaveOnlyLeesAcceptance(place = { name: 'The roof' }) {
  await accept(kim, 'opening-time');
  await accept(lee, 'opening-time');
  await proposePlace(kim, 'place', place);
}

test('confirms a plan with the venue as the server knows it', async () => {
  await addVenues(server.backend.db, [{ id: 'nokka', name: 'Nokka' }]);
  await leaveOnlyLeesAcceptance({ venueId: 'nokka', name: 'A forged name' });

  await accept(lee, 'place');

  expect(await readMatch()).toMatchObject({
    state: 'confirmed',
    meetTime: '12:00',
    venueName: 'Nokka',
    venueLat: HELSINKI.lat,
  });
});

test('says so in the chat once, however often the last acceptance is retried', async () => {
  await leaveOnlyLeesAcceptance();

  await accept(lee, 'place');
  await accept(lee, 'place');

  expect(await bodiesOf('system')).toEqual(['Plan confirmed']);
});

test('says so again when a change is agreed', async () => {
  await leaveOnlyLeesAcceptance();
  await accept(lee, 'place');

  await proposeTime(lee, 'later', '12:30');
  await accept(kim, 'later');

  expect(await bodiesOf('system')).toEqual(['New plan confirmed', 'Plan confirmed']);
});

test('a retried proposal does not undo a newer one', async () => {
  await proposeTime(kim, 'first', '12:15');
  await proposeTime(lee, 'second', '12:30');

  await proposeTime(kim, 'first', '12:15');

  expect((await readMatch()).timeProposal.id).toBe('second');
});

test('two members who pick the same place at once have agreed on it', async () => {
  await Promise.all([
    proposePlace(kim, 'kims', { name: 'The roof' }),
    proposePlace(lee, 'lees', { name: ' The  roof ' }),
  ]);

  expect((await readMatch()).venueName).toBe('The roof');
  expect(await bodiesOf('place')).toEqual(['Suggested The roof']);
});

test('accepting while another member cancels ends cancelled', async () => {
  await leaveOnlyLeesAcceptance();

  const [acceptance] = await Promise.allSettled([
    accept(lee, 'place'),
    server.call(kim, 'cancelMatch', { matchId }),
  ]);

  const wasAccepted = acceptance.status === 'fulfilled';
  const slots = await server.list('slots');
  expect(await readMatch()).toMatchObject({
    state: 'cancelled',
    venueName: wasAccepted ? 'The roof' : null,
  });
  expect((await bodiesOf('system')).includes('Plan confirmed')).toBe(wasAccepted);
  expect(slots.map(({ state }) => state).sort()).toEqual(['cancelled', 'open']);
});

test('refuses a venue that is not listed', async () => {
  await expect(proposePlace(kim, 'place', { venueId: 'gone' })).rejects.toThrow('no longer listed');
});

test('names the fault of an overlong place', async () => {
  await expect(proposePlace(kim, 'place', { name: 'x'.repeat(81) })).rejects.toThrow(
    '80 characters',
  );
});

test.each([
  ['accept', (outsider) => accept(outsider, 'opening-time')],
  ['propose a time', (outsider) => proposeTime(outsider, 'time', '12:30')],
  ['propose a place', (outsider) => proposePlace(outsider, 'place', { name: 'The roof' })],
])('somebody outside the match cannot %s', async (_, move) => {
  await expect(move(await server.addMember())).rejects.toMatchObject({ code: 'not-found' });
});

test('refuses the 41st proposal in ten minutes', async () => {
  for (const count of range(40)) await proposeTime(kim, `time-${count}`, '12:30');

  await expect(proposeTime(kim, 'more', '12:30')).rejects.toThrow('a lot of proposals');
});
