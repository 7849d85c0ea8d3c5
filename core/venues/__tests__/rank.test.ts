import { HELSINKI, metresNorth, MONDAY } from '@/dev/testing/fixtures';
import { aVenue } from '@/dev/testing/venues';
import { MAPS_FOLDER, readVenues } from '@/scripts/map/regionFiles';

import { rankResults, rankSuggestions } from '../rank';
import { describeCategory } from '../wording';

const LUNCH = {
  midpoint: HELSINKI,
  kind: 'lunch',
  date: MONDAY,
  time: '12:00',
  diet: null,
  recentIds: [],
};
const EVENINGS = Array(7).fill('17:00-23:00');

const namesOf = (venues) => venues.map(({ name }) => name);
const namesFor = (query, venues, occasion = {}) =>
  namesOf(rankResults(venues.map(aVenue), { ...LUNCH, ...occasion }, query));
const suggestedOf = (venues, occasion = {}) =>
  namesOf(rankSuggestions(venues.map(aVenue), { ...LUNCH, ...occasion }));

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
  ['starbuks', { name: 'Starbucks' }],
  ['piza', { name: 'Haru', cuisines: ['pizza'] }],
  ['burgerking', { name: 'Burger King' }],
  ['sandwiches', { name: 'Haru', cuisines: ['sandwich'] }],
  ['bakeries', { name: 'Haru', category: 'bakery' }],
  ['thai food', { name: 'Haru', cuisines: ['thai'] }],
  ['sushi place', { name: 'Haru', cuisines: ['sushi'] }],
  ['the place', { name: 'The Place' }],
  ['maya bar and grill', { name: 'Maya Bar & Grill' }],
  ['스타벅스커피', { name: '스타벅스' }],
  ['vegan', { name: 'Haru', diets: ['vegan'] }],
  ['gluten free', { name: 'Haru', diets: ['gluten_free'] }],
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

test('spelling is corrected though the word starts another name', () => {
  expect(namesFor('piza', [{ name: 'Pizazz' }, { name: 'Pizza Hut' }])).toContain('Pizza Hut');
});

test('spelling is not corrected when a venue has the very word', () => {
  expect(namesFor('thai', [{ name: 'Chai Bar' }, { name: 'Thai Orchid' }])).toEqual([
    'Thai Orchid',
  ]);
});

test('a search finds a closed venue, and marks it', () => {
  const found = rankResults([aVenue({ name: 'Nokka', hours: EVENINGS })], LUNCH, 'nokka');

  expect(found).toMatchObject([{ isClosed: true }]);
});

test('a search puts a recent venue first', () => {
  const venues = [{ name: 'Sushi Near' }, { id: 'far', name: 'Sushi Far', ...metresNorth(900) }];

  expect(namesFor('sushi', venues, { recentIds: ['far'] })).toEqual(['Sushi Far', 'Sushi Near']);
});

describe('suggestions', () => {
  const green = (north) => ({ name: 'Green', diets: ['vegan'], ...metresNorth(north) });

  test('hold only the nearest branch of a chain', () => {
    const branches = [300, 100].map((metres) => aVenue({ name: 'Subway', ...metresNorth(metres) }));

    expect(rankSuggestions(branches, LUNCH)).toMatchObject([{ distanceM: 100 }]);
  });

  test('leave out what is closed, even if recent, and keep what has no known hours', () => {
    const venues = [{ id: 'bar', name: 'Night Bar', hours: EVENINGS }, { name: 'Unknown' }];

    expect(suggestedOf(venues, { recentIds: ['bar'] })).toEqual(['Unknown']);
  });

  test('start with a recent venue, whatever its category', () => {
    const venues = [green(0), { id: 'old', name: 'Old', category: 'cafe', ...metresNorth(900) }];

    expect(suggestedOf(venues, { diet: 'vegan', recentIds: ['old'] })).toEqual(['Old', 'Green']);
  });

  test('put the member’s diet before nearness', () => {
    expect(suggestedOf([{ name: 'Grill' }, green(400)], { diet: 'vegan' })[0]).toBe('Green');
  });

  test('send nobody on a long walk for a diet', () => {
    expect(suggestedOf([{ name: 'Grill' }, green(2000)], { diet: 'vegan' })[0]).toBe('Grill');
  });
});

test.each(['starbuks', 'piza', 'burgerking', 'sandwiches', 'thai food', 'vegan'])(
  '"%s" finds something among the venues of Helsinki',
  (query) => {
    expect(rankResults(readVenues(MAPS_FOLDER), LUNCH, query)).not.toEqual([]);
  },
);

test.each([
  [{ category: 'cafe' }, 'Café'],
  [{ cuisines: ['sushi', 'japanese', 'ramen'] }, 'Restaurant · Sushi, Japanese'],
])('%j is described as "%s"', (fields, description) => {
  expect(describeCategory(aVenue(fields))).toBe(description);
});
