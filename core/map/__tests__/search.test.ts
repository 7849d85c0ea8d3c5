import { regions } from '@/assets/maps';
import { world } from '@/assets/world';
import { HELSINKI } from '@/dev/testing/fixtures';

import { searchAtlas } from '../search';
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

const noTowns = { towns: () => ({ names: [], byStart: {}, otherNames: [] }) };

const namesFor = (query, among = [town]) =>
  searchAtlas({ regions: among, world: noTowns }, query, HELSINKI).map(({ name }) => name);

test.each([
  [' LONNROT', 'Lönnrotinkatu'],
  ['lonnrotinktu', 'Lönnrotinkatu'],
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

describe('on the bundled maps', () => {
  const NEW_YORK = { lat: 40.71, lng: -74 };

  function bestFor(query, near = HELSINKI) {
    const [{ name, detail }] = searchAtlas({ regions, world }, query, near);
    return `${name} (${detail})`;
  }

  test.each([
    ['mannerheimintie', 'Mannerheimintie (Street · Central Helsinki)'],
    ['Mannerheimintie Helsinki', 'Mannerheimintie (Street · Central Helsinki)'],
    ['Acme Oy, Aleksanterinkatu 15', 'Aleksanterinkatu 15 (Address · Central Helsinki)'],
    ['Seoul', 'Seoul (South Korea)'],
    ['Teheran-ro 152, Seoul', 'Seoul (South Korea)'],
    ['pasila helsinki', 'Pasila (Helsinki area, Uusimaa, Finland)'],
    ['Shibuya', 'Shibuya (Tokyo area, Japan)'],
    ['sao paulo', 'São Paulo (Brazil)'],
    ['Paris, Texas', 'Paris (Texas, United States)'],
    ['stokholm', 'Stockholm (Sweden)'],
    ['350 Fifth Avenue, New York', 'New York City (New York, United States)'],
  ])('"%s" finds %s', (query, best) => {
    expect(bestFor(query)).toBe(best);
  });

  test.each([
    ['서울', 'Seoul'],
    ['서울특별시 강남구 테헤란로 152', 'Seoul'],
    ['横浜', 'Yokohama'],
    ['київ', 'Kyiv'],
    ['القاهرة', 'Cairo'],
    ['Wien', 'Vienna'],
    ['Roma', 'Rome'],
    ['Bangalore', 'Bengaluru'],
    ['Marienplatz 1, 80331 München', 'Munich'],
  ])('"%s" finds %s by another of its names', (query, town) => {
    expect(bestFor(query)).toContain(`${town} (`);
  });

  test('a town is listed once, however many of its names fit', () => {
    const found = searchAtlas({ regions, world }, 'muni', HELSINKI);

    expect(found.filter(({ detail }) => detail.includes('Bavaria'))).toMatchObject([
      { name: 'Munich' },
    ]);
  });

  test('with the pin in New York, "Manhattan" is the borough', () => {
    expect(bestFor('Manhattan', NEW_YORK)).toMatch(/^Manhattan \(New York City area/);
  });

  test('an address in another town offers that town too', () => {
    const found = searchAtlas({ regions, world }, 'Aleksanterinkatu 15, Lahti', HELSINKI);

    expect(found).toContainEqual(expect.objectContaining({ name: 'Lahti', kind: 'town' }));
  });
});
