import { distanceM } from '@/core/geo/position';

test('a degree of latitude is 111,195 m', () => {
  expect(distanceM({ lat: 60, lng: 25 }, { lat: 61, lng: 25 })).toBeCloseTo(111_195, 0);
});

test('measures the short way across the date line', () => {
  expect(distanceM({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222.4, 1);
});
