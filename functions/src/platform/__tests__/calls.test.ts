import { server } from '@/__tests__/support/server';

import { memberCall } from '../calls';

let handler;

const callAs = ({ id }, data = {}) =>
  memberCall('listTeams', handler)(server.backend, { userId: id, data });

beforeEach(() => {
  handler = jest.fn();
});

test('a member’s call does not start for somebody who was removed', async () => {
  const removed = await server.addMember({ status: 'removed' });

  await expect(callAs(removed)).rejects.toMatchObject({ code: 'permission-denied' });
  expect(handler).not.toHaveBeenCalled();
});

test('a member’s call runs as the caller, whoever the input names', async () => {
  const kim = await server.addMember();

  await callAs(kim, { userId: 'lee' });

  expect(handler).toHaveBeenCalledWith(server.backend, kim, {});
});
