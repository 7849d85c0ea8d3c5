import { server } from '@/__tests__/support/server';

test('a transaction that the emulator has closed runs again', async () => {
  const closed = Object.assign(new Error('Transaction is invalid or closed.'), { code: 3 });
  const work = jest.fn().mockRejectedValueOnce(closed).mockResolvedValue('done');

  await expect(server.backend.db.runTransaction(work)).resolves.toBe('done');
});
