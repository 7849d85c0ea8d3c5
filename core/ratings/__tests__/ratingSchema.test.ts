import { ratingSchema } from '@/core/ratings/ratingSchema';

function problemWith(fields) {
  const rating = { stars: 4, meetAgain: false, note: '', aboutId: null, ...fields };
  return ratingSchema.safeParse(rating).error?.issues[0].message;
}

test.each([0, 6, 3.5])('%d stars are refused', (stars) => {
  expect(problemWith({ stars })).toBe('Choose 1 to 5 stars.');
});

describe.each(['a', 'e\u0301', '한', '🇫🇮', '👩🏽‍🍳', '👨‍👩‍👧‍👦'])('a note of %s', (character) => {
  test('can be 200 long', () => {
    expect(problemWith({ note: character.repeat(200) })).toBeUndefined();
  });

  test('cannot be 201 long', () => {
    expect(problemWith({ note: character.repeat(201) })).toBe('Keep this to 200 characters.');
  });
});

test('one letter under thousands of marks is refused', () => {
  expect(problemWith({ note: `a${'\u0301'.repeat(5000)}` })).toBe('Keep this to 200 characters.');
});
