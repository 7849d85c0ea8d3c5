import { block } from '@/__tests__/faults/support/phoneWrites';
import { server } from '@/__tests__/support/server';
import { HOUR, MINUTE } from '@/core/time/durations';
import { forgetRater } from '@/functions/src/ratings/forgetRater';

import { addMeal, rate } from './meals';

let kim, lee, match;

beforeEach(async () => {
  [kim, lee] = await Promise.all(['kim', 'lee'].map((id) => server.addMember({ id })));
  match = await addMeal([kim, lee]);
});

test('a rating is saved an hour after the meet time, without a sweep', async () => {
  await rate(kim, match, { stars: 5, meetAgain: true });

  expect(await server.list('ratings')).toMatchObject([
    { matchId: match.id, raterId: 'kim', stars: 5, meetAgain: true },
  ]);
});

test('a moment earlier it is refused', async () => {
  server.clock.now -= 1;

  await expect(rate(kim, match)).rejects.toThrow('Rating opens an hour after you meet.');
});

test('a cancelled match cannot be rated', async () => {
  const cancelled = await addMeal([kim, lee], { state: 'cancelled' });

  await expect(rate(kim, cancelled)).rejects.toThrow('This match was cancelled');
});

describe('when Kim leaves a match without an accepted time', () => {
  async function leaveAfter(minutes) {
    const left = await server.addMatch([kim, lee]);
    server.clock.now = left.window.startsAt + minutes * MINUTE;
    await server.call(kim, 'cancelMatch', { matchId: left.id });
    server.clock.now = left.window.endsAt + HOUR;
    return left;
  }

  test('before its proposed time, Lee cannot rate it', async () => {
    await expect(rate(lee, await leaveAfter(-1))).rejects.toThrow('was cancelled');
  });

  test('after its proposed time, Lee can rate it', async () => {
    await rate(lee, await leaveAfter(55));

    expect(await server.list('ratings')).toMatchObject([{ raterId: 'lee' }]);
  });

  test('after its proposed time, Kim cannot rate it', async () => {
    await expect(rate(kim, await leaveAfter(55))).rejects.toThrow('was cancelled');
  });

  test('after its proposed time, Kim can rate it if she has blocked Lee', async () => {
    const left = await leaveAfter(55);
    await block(server.backend, { blockerId: 'kim', blockedId: 'lee' }, left.id);

    await rate(kim, left);

    expect(await server.list('ratings')).toMatchObject([{ raterId: 'kim' }]);
  });
});

test('somebody else’s match cannot be rated', async () => {
  await expect(rate(await server.addMember(), match)).rejects.toMatchObject({ code: 'not-found' });
});

test('a second rating is refused', async () => {
  await rate(kim, match);

  await expect(rate(kim, match)).rejects.toThrow('You have already rated this lunch.');
});

test('a retry succeeds and saves nothing more', async () => {
  await rate(kim, match, { clientId: 'same' });
  await rate(kim, match, { clientId: 'same' });

  expect(await server.list('ratings')).toHaveLength(1);
});

test.each([{ stars: 1 }, { meetAgain: true }, { note: 'Came late' }])(
  'a retry that was changed to %o is told which rating stands',
  async (change) => {
    await rate(kim, match, { clientId: 'same' });

    await expect(rate(kim, match, { clientId: 'same', ...change })).rejects.toThrow(
      'Your first rating, of 4 stars, stands.',
    );
  },
);

test('each member of a match has a rating of their own', async () => {
  await rate(kim, match);
  await rate(lee, match);

  expect(await server.list('ratings')).toHaveLength(2);
});

test('the note is kept apart from what the rater can read', async () => {
  await rate(kim, match, { note: 'Great company' });

  expect(await server.list('ratingNotes')).toMatchObject([{ text: 'Great company' }]);
  expect(JSON.stringify(await server.list('ratings'))).not.toContain('Great company');
});

describe('when a rater is forgotten', () => {
  beforeEach(async () => {
    await rate(kim, match, { stars: 2, note: 'Too loud' });
    await rate(lee, match, { stars: 5, note: 'Lovely' });
    await forgetRater(server.backend.db, 'kim');
  });

  test('only their own notes go', async () => {
    expect(await server.list('ratingNotes')).toMatchObject([{ text: 'Lovely' }]);
  });

  test('their stars stay, and no field or id names them', async () => {
    const kept = [...(await server.list('ratings')), ...(await server.list('heldRatings'))];

    expect(kept).toHaveLength(3);
    expect(JSON.stringify(kept)).not.toContain('kim');
  });
});
