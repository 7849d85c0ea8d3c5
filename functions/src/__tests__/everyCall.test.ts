import { server } from '@/__tests__/support/server';
import { contracts } from '@/core/calls';

const CALLS = Object.keys(contracts);
const SIGNED_IN_CALLS = CALLS.filter((name) => !['requestCode', 'verifyCode'].includes(name));
// Somebody who was removed may still have their data deleted.
const MEMBER_CALLS = SIGNED_IN_CALLS.filter((name) => name !== 'deleteAccount');
const CALLS_WITH_FIELDS = CALLS.filter((name) => fieldsOf(name).length > 0);

function fieldsOf(name) {
  return Object.keys(contracts[name].input.shape);
}

async function addAdmin(fields) {
  await server.addCompany({ verified: true });
  return server.addMember({ isAdmin: true, ...fields });
}

test.each(SIGNED_IN_CALLS)('%s refuses somebody who is signed out', async (name) => {
  await expect(server.call(null, name, {})).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each(MEMBER_CALLS)('%s refuses a removed member whose token is still live', async (name) => {
  const removed = await addAdmin({ status: 'removed' });

  await expect(server.call(removed, name, {})).rejects.toMatchObject({ code: 'permission-denied' });
});

test.each(CALLS)('%s refuses a request without input', async (name) => {
  await expect(server.call(await addAdmin(), name, null)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test.each(CALLS_WITH_FIELDS)('%s refuses fields of the wrong type', async (name) => {
  const input = Object.fromEntries(fieldsOf(name).map((field) => [field, [[{}]]]));

  await expect(server.call(await addAdmin(), name, input)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
