import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';
import {
  listFlags,
  listHeldRatings,
  resolveFlag,
  resolveHeldRating,
} from '@/functions/src/ratings/moderation';

import { addMeal, rate, rateLow } from './meals';

let kim, lee, max, db;

beforeEach(async () => {
  [kim, lee, max] = await Promise.all(['kim', 'lee', 'max'].map((id) => server.addMember({ id })));
  db = server.backend.db;
});

describe('holding', () => {
  test('three stars are not held', async () => {
    await rate(kim, await addMeal([kim, lee]), { stars: 3 });

    expect(await listHeldRatings(db)).toEqual([]);
  });

  test('two stars in a pair are held against the partner', async () => {
    await rate(kim, await addMeal([kim, lee]), { stars: 2, note: 'Left early' });

    expect(await listHeldRatings(db)).toMatchObject([
      { stars: 2, note: 'Left early', subject: { userId: 'lee' } },
    ]);
  });

  test('in a group a low rating counts against whom it names', async () => {
    await rate(kim, await addMeal([kim, lee, max]), { stars: 1, aboutId: 'max' });

    expect(await listHeldRatings(db)).toMatchObject([{ subject: { userId: 'max' } }]);
  });

  test('without a name it is held against nobody', async () => {
    await rate(kim, await addMeal([kim, lee, max]), { stars: 1 });

    expect(await listHeldRatings(db)).toMatchObject([{ subject: null }]);
  });

  test('it cannot name somebody who was not there', async () => {
    const match = await addMeal([kim, lee]);

    await expect(rate(kim, match, { stars: 1, aboutId: 'max' })).rejects.toThrow('who was there');
  });

  test('a verdict takes a rating off the list', async () => {
    await rateLow(kim, lee, 1);
    const [{ id }] = await listHeldRatings(db);

    await resolveHeldRating(db, id, 'upheld');

    expect(await listHeldRatings(db)).toEqual([]);
  });
});

describe('after two low ratings', () => {
  beforeEach(() => rateLow(kim, lee, 2));

  test('nobody is flagged', async () => {
    expect(await listFlags(db)).toEqual([]);
  });

  test('the third flags its subject once, however often it is retried', async () => {
    const match = await addMeal([max, lee]);
    const send = () => rate(max, match, { stars: 2, clientId: 'same' });

    await Promise.all([send(), send()]);
    await send();

    expect(await listFlags(db)).toMatchObject([
      { userId: 'lee', ratings: [{ stars: 1 }, { stars: 1 }, { stars: 2 }] },
    ]);
  });

  test('a fourth joins the flag that stands', async () => {
    await rateLow(kim, lee, 1);
    const createdAt = server.clock.now;
    server.clock.now += DAY;

    await rateLow(kim, lee, 1);

    expect(await listFlags(db)).toMatchObject([{ createdAt, ratings: { length: 4 } }]);
  });

  test('a flag changes nothing for the member', async () => {
    await rateLow(kim, lee, 1);

    expect(await server.read('users/lee')).toEqual(lee);
  });

  test('one that is dismissed no longer counts', async () => {
    const [{ id }] = await listHeldRatings(db);
    await resolveHeldRating(db, id, 'dismissed');

    await rateLow(kim, lee, 1);

    expect(await listFlags(db)).toEqual([]);
  });

  test.each([
    [1, 0],
    [2, 1],
  ])('with %i more, dismissing one leaves %i flags', async (more, flags) => {
    await rateLow(kim, lee, more);
    const [{ id }] = await listHeldRatings(db);

    await resolveHeldRating(db, id, 'dismissed');

    expect(await listFlags(db)).toHaveLength(flags);
  });

  test('the count starts again once a flag is resolved', async () => {
    await rateLow(kim, lee, 1);
    const [{ id }] = await listFlags(db);
    await resolveFlag(db, id);

    await rateLow(kim, lee, 1);

    expect(await listFlags(db)).toEqual([]);
  });

  test('deleting the account straight after a meal does not escape the third', async () => {
    const match = await addMeal([kim, lee]);
    await server.call(lee, 'deleteAccount', { erasesMessages: false });

    await rate(kim, match, { stars: 1 });

    expect(await listFlags(db)).toMatchObject([{ userId: 'lee' }]);
  });

  test('the count follows the address into a new account', async () => {
    await server.call(lee, 'deleteAccount', { erasesMessages: false });
    const returned = await server.addMember({ id: 'lee-again', email: lee.email });

    await rateLow(kim, returned, 1);

    expect(await listFlags(db)).toMatchObject([{ userId: 'lee-again' }]);
  });
});
