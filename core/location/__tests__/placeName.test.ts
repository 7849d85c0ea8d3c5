import { world } from '@/assets/world';
import { boundsAround } from '@/core/geo/bounds';
import { namePlace } from '@/core/location/placeName';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';

const { lng } = HELSINKI;
const region = {
  name: 'Downtown',
  bounds: boundsAround(HELSINKI, 2000),
  names: () => ({
    places: [
      ['Old Park', '', 'park', metresNorth(300).lat, lng],
      ['Corner Café', '', 'food', HELSINKI.lat, lng],
    ],
    addresses: [['Kaivokatu', [['8', metresNorth(30).lat, lng]]]],
  }),
};
const atlas = { regions: [region], world };
const titleAt = (position, offices = []) => namePlace(position, offices, atlas).title;

test('names a position by the nearest address, passing over places to eat', () => {
  expect(namePlace(HELSINKI, [], atlas)).toEqual({
    title: 'Near Kaivokatu 8',
    area: 'Downtown',
  });
});

test('names it by a landmark where that is nearer', () => {
  expect(titleAt(metresNorth(250))).toBe('Near Old Park');
});

test('prefers the company’s own name for an office', () => {
  expect(titleAt(HELSINKI, [{ name: 'HQ', ...metresNorth(50) }])).toBe('HQ');
});

test('doesn’t name it after an office down the street', () => {
  expect(titleAt(HELSINKI, [{ name: 'HQ', ...metresNorth(100) }])).toBe('Near Kaivokatu 8');
});

test('names it after a town outside every region', () => {
  expect(namePlace({ lat: 60.205, lng: 24.652 }, [], atlas)).toEqual({
    title: 'Near Espoo',
    area: 'Uusimaa, Finland',
  });
});

test('names it after its city where no district is near', () => {
  expect(titleAt({ lat: 37.5, lng: 127.0365 })).toBe('Near Seoul');
});

test('gives coordinates far from any town', () => {
  expect(titleAt({ lat: -34.6037, lng: -28.3816 })).toBe('34.6037°\u00a0S, 28.3816°\u00a0W');
});
