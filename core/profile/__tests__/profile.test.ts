import { profileSchema } from '@/core/profile/profileSchema';
import { withTag } from '@/core/profile/tags';
import { suggestTeams } from '@/core/profile/teams';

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
