import { range } from 'es-toolkit';

import { kim, lee } from '@/__tests__/support/colleagues';
import { server } from '@/__tests__/support/server';
import { addTexts } from '@/dev/testing/messages';
import { announceMessage } from '@/functions/src/notices/announce';
import { MAX_TEXT_NOTICES_AN_HOUR } from '@/functions/src/notices/flood';
import { createInboxPush } from '@/functions/src/notices/inboxPush';

const noticesOf = async ({ id }) =>
  (await server.list('notices')).filter(({ userId }) => userId === id);

beforeEach(async () => {
  const { db, now } = server.backend;
  const match = await server.addMatch([kim, lee]);
  await addTexts(db, match, [...range(40).map(() => [kim, 'Hello?']), [lee, 'Stop']]);

  const backend = { ...server.backend, push: createInboxPush(db, now) };
  const messages = await server.list(`matches/${match.id}/messages`);
  for (const after of messages.filter(({ type }) => type === 'text'))
    await announceMessage(backend, { after });
});

test('a flood of texts brings a bounded number of notices', async () => {
  expect(await noticesOf(lee)).toHaveLength(MAX_TEXT_NOTICES_AN_HOUR);
});

test('one member’s flood silences no other', async () => {
  expect(await noticesOf(kim)).toHaveLength(1);
});
