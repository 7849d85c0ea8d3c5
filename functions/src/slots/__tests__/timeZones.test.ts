import { post, slotsOf } from '@/__tests__/support/colleagues';
import { server } from '@/__tests__/support/server';
import { markOpenSlotsDue } from '@/functions/src/slots/markDue';

const TORNIO = { lat: 65.848, lng: 24.146, timeZone: 'Europe/Helsinki' };
const HAPARANDA = { lat: 65.836, lng: 24.13, source: 'manual' };
const AT_ELEVEN = { startTime: '11:00', endTime: '12:00' };

let aino;

// Noon in Tornio is eleven in Haparanda, across the river.
beforeEach(async () => {
  aino = await server.addMember(TORNIO);
  await server.addMatch([aino, await server.addMember(TORNIO)]);
});

test('a slot clashes with the same hour in another time zone', async () => {
  await server.call(aino, 'setSpot', HAPARANDA);

  expect(await post(aino, {}, AT_ELEVEN)).toMatchObject({ outcome: 'clash' });
});

test('the same clock time in another time zone is free', async () => {
  await server.call(aino, 'setSpot', HAPARANDA);

  expect(await post(aino)).toMatchObject({ outcome: 'saved' });
});

test('an open slot ends when a move puts it in the hour of a match', async () => {
  const { id } = await server.addSlot(aino, AT_ELEVEN);
  await server.call(aino, 'setSpot', HAPARANDA);

  await markOpenSlotsDue(server.backend, aino.id);

  expect(await slotsOf(aino)).toContainEqual(
    expect.objectContaining({ id, state: 'cancelled', endReason: 'overlap' }),
  );
});
