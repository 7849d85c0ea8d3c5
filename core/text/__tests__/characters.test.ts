import { initialsOf, lineSchema } from '@/core/text/characters';

test.each([
  ['Aino Virtanen', 'AV'],
  ['ludwig van beethoven', 'LB'],
  ['김민지', '김'],
  ['👩🏽‍💻 Dev', '👩🏽‍💻D'],
  ['', ''],
])('the initials of %j are %j', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test('a letter with its marks counts as one character', () => {
  expect(lineSchema(2).safeParse('कि👍🏽').success).toBe(true);
});

test('a line that is too long names its limit', () => {
  expect(lineSchema(2).safeParse('abc').error?.issues[0].message).toBe(
    'Keep this to 2 characters.',
  );
});
