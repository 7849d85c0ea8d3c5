import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { addTexts } from '@/dev/testing/messages';

let kim, lee, match;

beforeEach(async () => {
  kim = await server.addMember({ id: 'kim' });
  lee = await server.addMember({ id: 'lee' });
  match = await server.addMatch([kim, lee]);
});

function report(fields = {}, reporter = kim) {
  const subject = { reportId: 'r1', matchId: match.id, userId: 'lee', messageId: null };
  return server.call(reporter, 'reportMember', {
    ...subject,
    reason: 'noShow',
    note: '',
    ...fields,
  });
}

async function textBy(sender, body) {
  await addTexts(server.backend.db, match, [[sender, body]]);
  return (await server.list(`matches/${match.id}/messages`)).find((text) => text.body === body).id;
}

test('a report is filed once, however often it is sent', async () => {
  await report();
  await report();

  expect(await server.list('reports')).toMatchObject([
    { reporterId: 'kim', aboutId: 'lee', reason: 'noShow', resolvedAt: null },
  ]);
});

test('it keeps a copy of the reported message', async () => {
  await report({ messageId: await textBy(lee, 'Buy my course') });

  expect((await server.read('reports/r1')).quote).toBe('Buy my course');
});

test('a message cannot be pinned on somebody who did not write it', async () => {
  const messageId = await textBy(kim, 'Buy my course');

  await expect(report({ messageId })).rejects.toThrow('That message is no longer there.');
});

test.each(['kim', 'stranger'])('a report about %s, who is no partner, is refused', (userId) =>
  expect(report({ userId })).rejects.toThrow('only people you were matched with'),
);

test('somebody outside the match cannot report from it', async () => {
  await expect(report({}, await server.addMember())).rejects.toMatchObject({ code: 'not-found' });
});

test('"Something else" needs a few words', () =>
  expect(report({ reason: 'other', note: '  ' })).rejects.toThrow('Say in a few words'));

test('the 21st report of a day is refused', async () => {
  for (const index of range(20)) await report({ reportId: `earlier${index}` });

  await expect(report()).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test('a report that was changed after a lost reply replaces the first', async () => {
  await report({ reason: 'spam' });

  await report({ reason: 'harassment' });

  expect(await server.list('reports')).toMatchObject([{ reason: 'harassment' }]);
});
