import { Query } from 'firebase-admin/firestore';

import { server } from '@/__tests__/support/server';
import { addTexts } from '@/dev/testing/messages';
import { keepLastMessage } from '@/functions/src/chat/lastMessage';
import { messagesIn } from '@/functions/src/chat/messages';

let kim, lee, match;

beforeEach(async () => {
  [kim, lee] = await Promise.all([server.addMember(), server.addMember()]);
  match = await server.addMatch([kim, lee]);
});

async function lastMessage() {
  await keepLastMessage(server.backend, match.id);
  return (await server.read(`matches/${match.id}`)).lastMessage;
}

test('the match gets the newest message, whichever event comes last', async () => {
  await addTexts(server.backend.db, match, [
    [kim, 'Ramen?'],
    [lee, 'Yes!'],
  ]);

  expect(await lastMessage()).toMatchObject({ senderId: lee.id, body: 'Yes!' });
});

test('an erased message leaves no copy in the match', async () => {
  await addTexts(server.backend.db, match, [
    [kim, 'Ramen?'],
    [lee, 'Yes!'],
  ]);
  const { id } = await lastMessage();
  await messagesIn(server.backend.db, match.id).doc(id).delete();

  expect(await lastMessage()).toMatchObject({ body: 'Ramen?' });
});

test('a message that is erased just after it was found is not copied', async () => {
  await addTexts(server.backend.db, match, [[kim, 'Ramen?']]);
  jest.spyOn(Query.prototype, 'get').mockImplementationOnce(async function () {
    const found = await this.get();
    await found.docs[0].ref.delete();
    return found;
  });

  expect(await lastMessage()).toBeNull();
});

test('a long message is cut between characters', async () => {
  await addTexts(server.backend.db, match, [[kim, `a${'🍜'.repeat(500)}`]]);

  expect((await lastMessage()).body).toBe(`a${'🍜'.repeat(119)}`);
});
