import { nameInAddress } from '@/core/profile/nameInAddress';
import { profileSchema } from '@/core/profile/profileSchema';
import { withTag } from '@/core/profile/tags';
import { nearestTeam, suggestTeams } from '@/core/profile/teams';

test('a name of unseen characters counts as missing', () => {
  expect(profileSchema.shape.displayName.safeParse(' \u200b ').error?.issues[0].message).toBe(
    'Enter your name.',
  );
});

test('a typed interest takes the common spelling', () => {
  expect(withTag([], 'CLIMBING')).toEqual(['Climbing']);
});

test('an interest is added once', () => {
  expect(withTag(['Sourdough'], 'sour dough')).toEqual(['Sourdough']);
});

test('team suggestions ignore case and accents', () => {
  expect(suggestTeams(['Équipe produit', 'Sales'], 'EQUI')).toEqual(['Équipe produit']);
});

test.each(['Former member', ' FORMER  MEMBER.', 'Former\u200bmember', 'Förmer-member'])(
  '%j is refused as a name',
  (name) => {
    expect(profileSchema.shape.displayName.safeParse(name).success).toBe(false);
  },
);

test.each([
  ['Enginering', 'Engineering'],
  ['engineering team', 'Engineering'],
  ['Desgin', 'Design'],
  ['Engineering', undefined],
  ['UI', undefined],
  ['Sales 2', undefined],
  ['Marketing', undefined],
  ['', undefined],
])('the team nearest to %j is %s', (typed, nearest) => {
  expect(nearestTeam(['Engineering', 'Design', 'UX', 'Sales 1'], typed)).toBe(nearest);
});

test.each([
  ['maya.lindqvist@acme.com', 'Maya Lindqvist'],
  ["anna-liisa_o'brien2@acme.com", "Anna-Liisa O'Brien"],
  ['örjan@acme.com', 'Örjan'],
  ['e1234x@acme.com', undefined],
  ['1234@acme.com', undefined],
])('the name in %s is %s', (address, name) => {
  expect(nameInAddress(address)).toBe(name);
});
