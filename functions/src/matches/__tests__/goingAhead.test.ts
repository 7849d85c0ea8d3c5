import { server } from '@/__tests__/support/server';
import { settingsWithoutLeavers } from '@/core/matches/regroup';
import { instantAt } from '@/core/time/zones';
import { HELSINKI_ZONE, MONDAY } from '@/dev/testing/fixtures';

let kim, lee, oli, cancelled;

beforeEach(async () => {
  [kim, lee, oli] = await Promise.all(['kim', 'lee', 'oli'].map((id) => server.addMember({ id })));
  const { id: matchId } = await server.addMatch([kim, lee, oli], { endTime: '14:00' });
  for (const member of [kim, lee, oli]) {
    await server.call(member, 'proposeTime', { matchId, proposalId: 'time', time: '12:15' });
    await server.call(member, 'proposePlace', {
      matchId,
      proposalId: 'place',
      place: { name: 'Nokka' },
    });
  }
  await server.call(oli, 'cancelMatch', { matchId, note: ' Sorry,\nI am ill ' });
  cancelled = await server.read(`matches/${matchId}`);
});

const slotOf = ({ id }) =>
  server.read(`slots/${cancelled.slotIds[cancelled.memberIds.indexOf(id)]}`);

async function goAhead(member) {
  const slot = await slotOf(member);
  const settings = settingsWithoutLeavers(cancelled, slot);
  await server.call(member, 'editSlot', { slotId: slot.id, scope: 'date', settings });
}

async function bothGoAhead() {
  await goAhead(kim);
  await goAhead(lee);
  return server.read(`matches/${(await slotOf(kim)).matchId}`);
}

test('the canceller’s message ends the chat', async () => {
  const chat = server.backend.db.collection(`matches/${cancelled.id}/messages`);

  const { docs } = await chat.orderBy('sentAt').get();

  expect(docs.at(-1).data()).toMatchObject({
    type: 'text',
    senderId: 'oli',
    body: 'Sorry, I am ill',
  });
});

test('those who go ahead keep their time and place', async () => {
  expect(await bothGoAhead()).toMatchObject({
    state: 'confirmed',
    meetTime: '12:15',
    venueName: 'Nokka',
  });
});

test('a time that has passed is not kept', async () => {
  server.clock.now = instantAt(MONDAY, '12:20', HELSINKI_ZONE);

  expect(await bothGoAhead()).toMatchObject({
    state: 'proposed',
    meetTime: null,
    venueName: 'Nokka',
  });
});

test('a match with somebody new starts without a plan', async () => {
  await server.addSlot(await server.addMember());

  await goAhead(kim);

  expect(await server.read(`matches/${(await slotOf(kim)).matchId}`)).toMatchObject({
    meetTime: null,
    venueName: null,
  });
});

test('is not offered a second time', async () => {
  await goAhead(kim);

  expect(settingsWithoutLeavers(cancelled, await slotOf(kim))).toBeNull();
});

test('is not offered to whoever left', async () => {
  expect(settingsWithoutLeavers(cancelled, { ...(await slotOf(oli)), state: 'open' })).toBeNull();
});
