import * as fc from 'fast-check';

import { lastTermOfWord, relevance, termOfWord, wordsOf } from '@/core/text/wordSearch';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';
import { aVenue } from '@/dev/testing/venues';

import { rankResults, rankSuggestions } from '../rank';
import { termsOfVenue, wordsOfVenue } from '../terms';
import { describeCategory } from '../wording';

const namesFor = (query, venues) =>
  rankResults(venues.map(aVenue), HELSINKI, wordsOf(query)).map(({ name }) => name);

test.each([
  ['CAFE EKBERG', { name: 'Café Ekberg' }],
  ['ekb caf', { name: 'Café Ekberg' }],
  ['pho', { name: 'Phở Việt' }],
  ['mcdonalds', { name: 'McDonald’s' }],
  ['burger', { name: 'Hesburger' }],
  ['пушкин', { name: 'Кафе Пушкинъ' }],
  ['교자', { name: '명동교자본점' }],
  ['面', { name: '兰州拉面馆' }],
  ['ﾗｰﾒﾝ', { name: '一蘭ラーメン' }],
  ['kyoja', { name: '명동교자', englishName: 'Myeongdong Kyoja' }],
  ['noodles', { name: 'Haru', cuisines: ['noodle'] }],
  ['coffee', { name: 'Regatta', category: 'cafe' }],
])('"%s" finds %j', (query, venue) => {
  expect(namesFor(query, [venue, { name: 'Other' }])).toEqual([venue.name]);
});

test('a short word is not found inside a longer one', () => {
  expect(namesFor('tea', [{ name: 'Steak House' }])).toEqual([]);
});

test('the start of a word counts for more than being nearer', () => {
  const venues = [{ name: 'Hesburger' }, { name: 'Burger Joint', ...metresNorth(500) }];

  expect(namesFor('burger', venues)).toEqual(['Burger Joint', 'Hesburger']);
});

test('nothing is found beyond the largest radius', () => {
  expect(namesFor('nokka', [{ name: 'Nokka', ...metresNorth(3010) }])).toEqual([]);
});

test('suggestions hold only the nearest branch of a chain', () => {
  const branches = [300, 100].map((metres) => aVenue({ name: 'Subway', ...metresNorth(metres) }));

  expect(rankSuggestions(branches, HELSINKI)).toMatchObject([{ distanceM: 100 }]);
});

test('a venue is stored with the terms of every word that finds it', () => {
  const text = (maxLength) => fc.string({ unit: fc.constantFrom(...'aaÄb 교𠮷'), maxLength });

  fc.assert(
    fc.property(text(12), fc.nat(8), fc.nat(8), (name, start, length) => {
      const venue = aVenue({ name });
      const typed = wordsOf([...name].slice(start, start + length).join(''));
      const finders = typed.filter((word) => relevance([word], wordsOfVenue(venue)) > 0);

      expect(termsOfVenue(venue)).toEqual(
        expect.arrayContaining([...finders.map(termOfWord), ...finders.map(lastTermOfWord)]),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [{ category: 'cafe' }, 'Café'],
  [{ cuisines: ['sushi', 'japanese', 'ramen'] }, 'Restaurant · Sushi, Japanese'],
])('%j is described as "%s"', (fields, description) => {
  expect(describeCategory(aVenue(fields))).toBe(description);
});
