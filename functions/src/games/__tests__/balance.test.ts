import { server } from '@/__tests__/support/server';
import { MINUTE, SECOND } from '@/core/time/durations';
import { storeAll } from '@/dev/testing/records';
import { questionsIn } from '@/functions/src/games/collections';

let kim, lee, matchId;

beforeEach(async () => {
  [kim, lee] = await Promise.all(['kim', 'lee'].map((id) => server.addMember({ id })));
  matchId = (await server.addMatch([kim, lee])).id;
  await storeAll(questionsIn(server.backend.db), [
    { id: 'drinks', optionA: 'Tea', optionB: 'Coffee', active: true },
    { id: 'pets', optionA: 'Cats', optionB: 'Dogs', active: true },
    { id: 'retired', optionA: 'Fax', optionB: 'Pager', active: false },
  ]);
});

const start = (member, roundId = 'first') =>
  server.call(member, 'startBalanceRound', { matchId, roundId });
const answer = (member, choice) =>
  server.call(member, 'answerBalanceRound', { matchId, roundId: 'first', choice });
const check = (member) => server.call(member, 'checkBalanceRound', { matchId, roundId: 'first' });
const rounds = () => server.list(`matches/${matchId}/balanceRounds`);

async function splitsInChat() {
  const messages = await server.list(`matches/${matchId}/messages`);
  return messages.map(({ payload }) => payload.answers).filter(Boolean);
}

describe('starting', () => {
  test('a second starter joins the open round', async () => {
    await start(kim);

    expect(await start(lee, 'second')).toEqual({ roundId: 'first' });
  });

  test('two who start at once share one round', async () => {
    const replies = await Promise.all([start(kim), start(lee, 'second')]);

    expect(await rounds()).toHaveLength(1);
    expect(replies[0]).toEqual(replies[1]);
  });

  test('a retry makes no second round, even once the first has run out', async () => {
    await start(kim);
    server.clock.now += 2 * MINUTE;

    await start(kim);

    expect(await rounds()).toHaveLength(1);
  });

  test('a round that has run out is closed before the next opens', async () => {
    await start(kim);
    server.clock.now += 2 * MINUTE;

    await start(lee, 'second');

    expect(await rounds()).toMatchObject([{ state: 'closed' }, { state: 'open' }]);
  });

  test('a chat gets each active question once, and then no more', async () => {
    for (const roundId of ['first', 'second']) {
      await start(kim, roundId);
      server.clock.now += 2 * MINUTE;
    }

    await expect(start(kim, 'third')).rejects.toThrow('no new questions left');
    expect((await rounds()).map(({ questionId }) => questionId).sort()).toEqual(['drinks', 'pets']);
  });
});

describe('in an open round', () => {
  beforeEach(() => start(kim));

  test('the round says who has answered, and not what', async () => {
    await answer(kim, 'A');

    expect(await rounds()).toMatchObject([{ state: 'open', answeredIds: ['kim'], answers: [] }]);
    expect(await splitsInChat()).toEqual([]);
  });

  test('the last answer sends the split to the chat, also when both come at once', async () => {
    await Promise.all([answer(kim, 'A'), answer(lee, 'B')]);

    const split = [
      { userId: 'kim', choice: 'A' },
      { userId: 'lee', choice: 'B' },
    ];
    expect(await splitsInChat()).toEqual([expect.arrayContaining(split)]);
  });

  test('a second answer is refused', async () => {
    await answer(kim, 'A');

    await expect(answer(kim, 'B')).rejects.toThrow('You have already picked a side.');
  });

  test('a retried answer counts once', async () => {
    await answer(kim, 'A');
    await answer(kim, 'A');

    expect(await rounds()).toMatchObject([{ state: 'open', answeredIds: ['kim'] }]);
  });

  test('an answer at two minutes is late, though nothing has closed the round', async () => {
    server.clock.now += 2 * MINUTE;

    await expect(answer(kim, 'A')).rejects.toThrow('Time ran out');
  });

  test('a watcher learns the time left, and cannot close it early', async () => {
    server.clock.now += 119 * SECOND;

    expect(await check(lee)).toEqual({ timeLeft: SECOND });
    expect(await rounds()).toMatchObject([{ state: 'open' }]);
  });

  test('watchers who ask at two minutes close it once', async () => {
    await answer(kim, 'A');
    server.clock.now += 2 * MINUTE;

    await Promise.all([check(kim), check(lee)]);

    expect(await splitsInChat()).toEqual([[{ userId: 'kim', choice: 'A' }]]);
  });

  test.each([
    [119, 'open'],
    [120, 'closed'],
  ])('a sweep after %i seconds leaves it %s', async (seconds, state) => {
    server.clock.now += seconds * SECOND;

    await server.sweep();

    expect(await rounds()).toMatchObject([{ state }]);
  });

  test.each([
    ['join', start],
    ['answer', (member) => answer(member, 'A')],
    ['close', check],
  ])('somebody outside the match cannot %s it', async (_, act) => {
    await expect(act(await server.addMember())).rejects.toMatchObject({ code: 'not-found' });
  });
});

test('the result comes from Noonish, so that the starter is told too', async () => {
  await start(kim);
  await answer(kim, 'A');
  await answer(lee, 'B');

  const messages = await server.list(`matches/${matchId}/messages`);

  expect(messages.find(({ payload }) => payload.answers).senderId).toBe('system');
});

describe('a round in a cancelled chat', () => {
  beforeEach(async () => {
    await start(kim);
    await server.call(lee, 'cancelMatch', { matchId });
  });

  test('takes no answer', () => expect(answer(kim, 'A')).rejects.toThrow('was cancelled'));

  test('closes without a message', async () => {
    server.clock.now += 2 * MINUTE;

    await check(kim);

    expect(await rounds()).toMatchObject([{ state: 'closed' }]);
    expect(await splitsInChat()).toEqual([]);
  });
});
