import { server } from '@/__tests__/support/server';

import { memberTransaction } from '../calls';

const leaveMark = memberTransaction('listTeams', async (tx, { db }, { userId }) => {
  tx.set(db.doc('marks/one'), { userId });
});

const callAs = ({ id }, data = {}) => leaveMark(server.backend, { userId: id, data });

test('a member’s transaction writes nothing for somebody who was removed', async () => {
  const removed = await server.addMember({ status: 'removed' });

  await expect(callAs(removed)).rejects.toMatchObject({ code: 'permission-denied' });
  expect(await server.list('marks')).toEqual([]);
});

test('a member’s transaction runs as the caller, whoever the input names', async () => {
  const kim = await server.addMember();

  await callAs(kim, { userId: 'lee' });

  expect(await server.list('marks')).toEqual([{ userId: kim.id }]);
});
