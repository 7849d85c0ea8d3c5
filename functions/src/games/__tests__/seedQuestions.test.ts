import { server } from '@/__tests__/support/server';
import { questionsIn } from '@/functions/src/games/collections';
import { QUESTIONS } from '@/functions/src/games/questions';
import { seedQuestions } from '@/functions/src/games/seedQuestions';

test('every question is stored under an id of its own', async () => {
  await seedQuestions(server.backend.db);

  expect(await server.list('balanceQuestions')).toHaveLength(QUESTIONS.length);
});

test('seeding again leaves a question that was switched off as it is', async () => {
  const { db } = server.backend;
  await seedQuestions(db);
  await questionsIn(db).doc('window-seat').update({ active: false });

  await seedQuestions(db);

  expect(await server.read('balanceQuestions/window-seat')).toMatchObject({ active: false });
});

test('seeding again rewords a question that an earlier release stored', async () => {
  const { db } = server.backend;
  const stored = { id: 'inbox-zero', optionA: 'Inbox zero', optionB: 'Unread mail', active: true };
  await questionsIn(db).doc(stored.id).set(stored);

  await seedQuestions(db);

  expect(await server.read('balanceQuestions/inbox-zero')).toMatchObject({
    optionA: 'An empty inbox',
  });
});
