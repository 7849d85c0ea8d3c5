import { appleMapsLink, geoLink } from '@/core/matches/directions';

const position = { lat: 60.17, lng: -24.94 };

test('Apple Maps is asked for the way on foot', () => {
  expect(appleMapsLink(position)).toBe('maps://?daddr=60.17,-24.94&dirflg=w');
});

test('a name stays a label in a geo link', () => {
  expect(geoLink(position, 'B&B (Töölö)')).toBe(
    'geo:60.17,-24.94?q=60.17,-24.94(B%26B%20%28T%C3%B6%C3%B6l%C3%B6%29)',
  );
});
