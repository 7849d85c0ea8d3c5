import { regions } from '@/assets/maps';
import { HELSINKI } from '@/dev/testing/fixtures';

import { searchRegions } from '../search';
import { aPlace, aRegion } from './aRegion';

const town = aRegion({
  places: [
    aPlace('Lönnrotinkatu', 'street'),
    aPlace('세종대로', 'street', { english: 'Sejong-daero' }),
    aPlace('Bulevardi Bistro', 'food'),
    aPlace('Bulevardi Gallery', 'landmark', { north: 100 }),
    aPlace('Bulevardi', 'street', { north: 800 }),
    aPlace('Pier 17', 'landmark'),
    aPlace('Subway North', 'food', { north: 500 }),
    aPlace('Subway South', 'food', { north: -100 }),
  ],
  addresses: [
    [
      'Lönnrotinkatu',
      [
        ['12', 60.166, 24.937],
        ['120', 60.165, 24.935],
      ],
    ],
  ],
});

const namesFor = (query, among = [town]) =>
  searchRegions(among, query, HELSINKI).map(({ name }) => name);

test.each([
  [' LONNROT', 'Lönnrotinkatu'],
  ['sejong', '세종대로'],
  ['대로', '세종대로'],
  ['pier 17', 'Pier 17'],
  ['12 lonnrotinkatu', 'Lönnrotinkatu 12'],
  ['Lönnrotinkatu 12 B, 00120 Helsinki', 'Lönnrotinkatu 12'],
  ['Lönnrotinkatu 12b', 'Lönnrotinkatu 12'],
])('"%s" finds %s', (query, name) => {
  expect(namesFor(query)).toEqual([name]);
});

test('a house that is not mapped finds its street', () => {
  expect(namesFor('Lönnrotinkatu 99')).toEqual(['Lönnrotinkatu']);
});

test('a street comes before what is named after it, and eateries come last', () => {
  expect(namesFor('bulevardi')).toEqual(['Bulevardi', 'Bulevardi Gallery', 'Bulevardi Bistro']);
});

test('of equally good results the nearest comes first', () => {
  expect(namesFor('subway')).toEqual(['Subway South', 'Subway North']);
});

test.each(['', '  ', '?!', '99'])('"%s" finds nothing', (query) => {
  expect(namesFor(query)).toEqual([]);
});

test('a place in two overlapping regions is found once', () => {
  expect(namesFor('pier', [town, { ...town }])).toEqual(['Pier 17']);
});

test('the bundled map knows the streets of Helsinki', () => {
  expect(searchRegions(regions, 'mannerheimintie', HELSINKI)[0]).toMatchObject({
    name: 'Mannerheimintie',
    detail: 'Street · Central Helsinki',
  });
});
