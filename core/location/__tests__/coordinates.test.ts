import * as fc from 'fast-check';

import { distanceM } from '@/core/geo/position';
import { readCoordinates } from '@/core/location/coordinates';
import { formatCoordinates } from '@/core/location/placeName';

const at = (lat, lng) => ({
  position: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) },
});

test.each([
  ['Google Maps', '60.1699, 24.9384'],
  ['Google Maps on iOS', '(60.1699000, 24.9384000)'],
  ['square brackets', '[60.1699, 24.9384]'],
  ['no space', '60.1699,24.9384'],
  ['spreadsheet cells', ' 60.1699\t24.9384\n'],
  ['decimal commas', '60,1699, 24,9384'],
  ['decimal commas and a space', '60,1699 24,9384'],
  ['decimal commas and a semicolon', '60,1699; 24,9384'],
  ['nothing but commas', '60,1699,24,9384'],
  ['Apple Maps', '60.16990° N, 24.93840° E'],
  ['Apple Maps with decimal commas', '60,16990° N, 24,93840° E'],
  ['small letters', '60.1699n 24.9384e'],
  ['letters first', 'N60.1699 E24.9384'],
  ['the longitude first', '24.9384° E, 60.1699° N'],
  ['minutes and seconds', `60°10'11.6"N 24°56'18.2"E`],
  ['primes', '60°10′11.6″N 24°56′18.2″E'],
  ['a phone’s curly quotes', '60º 10’ 11,6” N, 24º 56’ 18,2” E'],
  ['decimal minutes', `N 60° 10.194' E 024° 56.304'`],
  ['bare decimal minutes', '60 10.194, 24 56.304'],
  ['labels', 'Latitude: 60.1699, Longitude: 24.9384'],
  ['full-width digits', '６０．１６９９，２４．９３８４'],
  ['Arabic digits', '٦٠٫١٦٩٩، ٢٤٫٩٣٨٤'],
  ['hidden direction marks', '\u200e60.1699,\u00a0\u200e24.9384'],
])('reads coordinates: %s', (_form, text) => {
  expect(readCoordinates(text)).toEqual(at(60.1699, 24.9384));
});

test.each([
  '-34.6037, -58.3816',
  '−34,6037 −58,3816',
  '34.6037° S, 58.3816° W',
  `34°36'13.3"S 58°22'53.8"W`,
  `-34°36'13.3", -58°22'53.8"`,
  'geo:-34.6037,-58.3816',
])('reads south and west in %s', (text) => {
  expect(readCoordinates(text)).toEqual(at(-34.6037, -58.3816));
});

test('keeps the sign of an angle under one degree', () => {
  expect(readCoordinates(`51°30', -0°6'`)).toEqual(at(51.5, -0.1));
});

test.each([
  'https://www.google.com/maps/@60.1699,24.9384,17z',
  'https://www.google.com/maps/search/?api=1&query=60.1699%2C24.9384',
  'https://www.google.com/maps/search/60.1699,+24.9384',
  'maps.google.com/?q=60.1699,24.9384',
  'Dropped pin\nhttps://maps.apple.com/?ll=60.1699,24.9384&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=60.1699,24.9384&name=Office',
  'https://www.openstreetmap.org/#map=17/60.1699/24.9384',
  'https://www.bing.com/maps?cp=60.1699%7E24.9384&lvl=16',
  'https://waze.com/ul?ll=60.1699%2C24.9384',
  'https://yandex.com/maps/?ll=24.9384%2C60.1699&z=16',
  'geo:60.1699,24.9384?z=17',
  'geo:0,0?q=60.1699,24.9384(Office)',
])('reads the link %s', (link) => {
  expect(readCoordinates(link)).toEqual(at(60.1699, 24.9384));
});

test.each([
  'https://www.google.com/maps/place/Forum/@60.2,24.9,12z/data=!4m6!3m5!8m2!3d60.1699!4d24.9384',
  'https://www.openstreetmap.org/?mlat=60.1699&mlon=24.9384#map=12/60.2/24.9',
])('takes the marked place, not the middle of the view, from %s', (link) => {
  expect(readCoordinates(link)).toEqual(at(60.1699, 24.9384));
});

test.each([
  ['https://maps.app.goo.gl/a1B2c3', /has no coordinates/],
  ['geo:0,0?q=Kaivokatu+8', /has no coordinates/],
  ['https://maps.google.com/?q=12,+5th+Avenue', /has no coordinates/],
  ['5W9Q+X9 Helsinki', /plus code/],
  ['126.978, 37.5665', /Latitude comes first/],
  ['60.1699, 240.9384', /up to 180/],
  ['60.1699° N, 24.9384° S', /Write coordinates as/],
  [`60°75'N 24°56'E`, /Write coordinates as/],
])('says what is wrong with %s', (text, cause) => {
  expect(readCoordinates(text)).toEqual({ error: expect.stringMatching(cause) });
});

test('doesn’t guess at O, which is east in German and west in French', () => {
  expect(readCoordinates('48,39040° N, 4,48610° O')).toHaveProperty('error');
});

test('refuses a pasted page of text', () => {
  expect(readCoordinates('1 '.repeat(5000))).toEqual({ error: expect.stringMatching(/too long/) });
});

test.each([
  'Kaivokatu 8',
  'Kaivokatu 8, 00100 Helsinki',
  '60.1699',
  '60,1699',
  '60, 24',
  '60.17, 24',
  'St.Olav/East',
])('leaves "%s" to the search by name', (text) => {
  expect(readCoordinates(text)).toBeNull();
});

test('reads back any coordinates that the app shows', () => {
  const degrees = (max) => fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((n) => n / 1e6);

  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), (shown) => {
      const { position } = readCoordinates(formatCoordinates(shown));
      expect(distanceM(position, shown)).toBeLessThan(10);
    }),
    { seed: 1 },
  );
});

test.each([
  'https://map.kakao.com/link/map/Office,37.5,127.0365',
  'https://map.kakao.com/link/to/강남 (본사),37.5,127.0365',
  'https://map.kakao.com/link/map/37.5,127.0365',
  'https://map.naver.com/?lng=127.0365&lat=37.5&title=Office',
  'https://map.naver.com/p?lat=37.5&title=Office&lng=127.0365',
])('reads the Korean map link %s', (link) => {
  expect(readCoordinates(link)).toEqual({ position: { lat: 37.5, lng: 127.0365 } });
});
