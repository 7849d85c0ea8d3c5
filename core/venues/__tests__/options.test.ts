import { aCompany, aMatch, aUser, HELSINKI, metresNorth } from '@/dev/testing/fixtures';
import { aMatchOf, confirmedAt, KITCHEN, NOKKA } from '@/dev/testing/plans';

import { ownOptions, recentPlaces } from '../options';

const company = aCompany({
  offices: [
    { id: 'hq', name: 'Head office', ...HELSINKI },
    { id: 'plant', name: 'Plant', ...metresNorth(20_000) },
  ],
  places: [
    { id: 'a', name: 'Canteen', officeId: 'hq', note: '' },
    { id: 'b', name: 'Far canteen', officeId: 'plant', note: '' },
  ],
});
const lunch = aMatchOf(['Kim', 'Lee']);
const mealAt = (place, fields) => ({ ...confirmedAt(place, aMatchOf(['Kim', 'Oli'])), ...fields });

const namesFor = (query, match = lunch) =>
  ownOptions({ match, company, recent: [KITCHEN, NOKKA] }, query).map(({ name }) => name);

test('the company’s places nearby come first, and then what was typed before', () => {
  expect(namesFor('')).toEqual(['Canteen', KITCHEN.name]);
});

test('they are searched as forgivingly as venues', () => {
  expect(namesFor('the canten')).toEqual(['Canteen']);
});

test('a match with a guest gets none of the company’s places', () => {
  const { match } = aMatch([aUser(), aUser({ companyId: 'globex' })]);

  expect(namesFor('', match)).toEqual([KITCHEN.name]);
});

test('a recent place is listed once, the latest first', () => {
  const meals = [mealAt(KITCHEN), mealAt(NOKKA), mealAt(KITCHEN), aMatchOf(['Kim', 'Oli'])];

  expect(recentPlaces(lunch, meals)).toEqual([KITCHEN, NOKKA]);
});

test.each([
  ['in another town', { midpoint: metresNorth(20_000) }],
  ['for coffee', { kind: 'coffee' }],
])('a place %s is not recent for this lunch', (_, fields) => {
  expect(recentPlaces(lunch, [mealAt(KITCHEN, fields)])).toEqual([]);
});
