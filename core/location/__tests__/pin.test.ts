import { regions } from '@/assets/maps';
import { world } from '@/assets/world';
import { draggedPin, exactPin, openingPin, roughPin } from '@/core/location/pin';
import { METRES_PER_POINT } from '@/core/map/camera';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';

const SEOUL = { lat: 37.5, lng: 127.0365 };

test('the picker opens on an office, which is not chosen yet', () => {
  expect(openingPin(SEOUL, world, 'UTC')).toMatchObject({ position: SEOUL, precision: 'unset' });
});

test.each([
  ['Asia/Seoul', 'Seoul'],
  ['Europe/Stockholm', 'Stockholm'],
  ['Asia/Kolkata', 'Mumbai'],
  ['Asia/Calcutta', 'Mumbai'],
])('without an office, a phone in %s opens it on %s', (timeZone, name) => {
  expect(openingPin(undefined, world, timeZone)).toMatchObject({
    position: { name },
    precision: 'unset',
  });
});

test('a time zone without a town opens it on the world', () => {
  expect(openingPin(undefined, world, 'UTC').metresPerPoint).toBe(METRES_PER_POINT.world);
});

test.each([
  ['a town’s pin onto a street map', roughPin(SEOUL), HELSINKI, 'exact'],
  ['a town’s pin where there are no streets', roughPin(SEOUL), metresNorth(100, SEOUL), 'rough'],
  ['an exact pin a little', exactPin(SEOUL), metresNorth(100, SEOUL), 'exact'],
  ['an exact pin far, without streets', exactPin(SEOUL), metresNorth(5000, SEOUL), 'rough'],
])('dragging %s', (_, pin, to, precision) => {
  expect(draggedPin(pin, to, regions)).toMatchObject({ position: to, precision });
});
