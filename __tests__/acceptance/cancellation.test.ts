import { server } from '@/__tests__/support/server';
import { aPost } from '@/dev/testing/slots';

test('check 11: when one member cancels, the other’s slot is open again', async () => {
  const [kim, lee] = [await server.addMember(), await server.addMember()];
  const { id: slotId } = await server.addSlot(lee);
  await server.call(kim, 'postSlots', aPost());
  const { matchId } = await server.read(`slots/${slotId}`);

  await server.call(kim, 'cancelMatch', { matchId });

  expect(await server.read(`slots/${slotId}`)).toMatchObject({ state: 'open', matchId: null });
});
