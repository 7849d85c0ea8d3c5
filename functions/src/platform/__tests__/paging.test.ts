import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { storeAll } from '@/dev/testing/records';
import { forEachDocument, forEachPage } from '@/functions/src/platform/paging';

const IDS = range(7).map(String);

let paging, done;

beforeEach(async () => {
  const query = server.backend.db.collection('things');
  await storeAll(
    query,
    IDS.map((id) => ({ id })),
  );
  paging = { query, pageSize: 3, deadline: server.clock.now + 1 };
  done = [];
});

describe.each([
  [
    'forEachDocument',
    (work) => forEachDocument(server.backend, paging, async ({ id }) => work([id])),
  ],
  [
    'forEachPage',
    (work) => forEachPage(server.backend, paging, async (page) => work(page.map(({ id }) => id))),
  ],
])('%s', (_, workThrough) => {
  function failOnFirst(ids) {
    if (ids.includes('0')) throw new Error('Bad document.');
    done.push(...ids);
  }

  test('goes through every page', async () => {
    await workThrough((ids) => done.push(...ids));

    expect(done).toEqual(IDS);
  });

  test('lets a bad document stop no other', async () => {
    await Promise.allSettled([workThrough(failOnFirst)]);

    expect(done).toEqual(IDS.slice(1));
  });

  test('names the document that failed', async () => {
    await expect(workThrough(failOnFirst)).rejects.toMatchObject({
      errors: [{ message: 'things/0 failed.' }],
    });
  });

  test('starts no work after the deadline', async () => {
    const work = jest.fn(() => (server.clock.now = paging.deadline));

    await workThrough(work);

    expect(work).toHaveBeenCalledTimes(1);
  });
});
