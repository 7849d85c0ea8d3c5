import { distanceM } from '@/core/geo/position';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';

import {
  cameraAt,
  METRES_PER_POINT,
  metresPerPointOf,
  MIN_SCALE,
  panned,
  toScreen,
  zoomed,
} from '../camera';
import { toPosition, toWorld } from '../mercator';

const SIZE = { width: 400, height: 400 };
const MIDDLE = { x: 0, y: 0 };

test.each([HELSINKI, { lat: 1.28, lng: 103.85 }, { lat: -53.16, lng: -70.91 }])(
  'the map is true to scale at %j',
  (center) => {
    const { y } = toScreen(toWorld(metresNorth(500, center)), cameraAt(center, 5), SIZE);

    expect(y).toBeCloseTo(100, 1);
  },
);

test('dragging the map down looks further north', () => {
  const camera = panned(cameraAt(HELSINKI, 2), { x: 0, y: 50 });

  expect(distanceM(toPosition(camera), metresNorth(100))).toBeLessThan(0.1);
});

test('dragging across the date line gives a valid longitude', () => {
  const camera = panned(cameraAt({ lat: 0, lng: 179.999 }, 10), { x: -100, y: 0 });

  expect(toPosition(camera).lng).toBeCloseTo(-179.992, 3);
});

test('what lies under the fingers stays there in a zoom', () => {
  const camera = zoomed(cameraAt(HELSINKI, 2), 2, { x: 0, y: -100 });

  expect(toScreen(toWorld(metresNorth(200)), camera, SIZE).y).toBeCloseTo(100, 1);
});

test('zooming in stops at the closest view', () => {
  const camera = zoomed(cameraAt(HELSINKI, 2), 1000, MIDDLE);

  expect(metresPerPointOf(camera)).toBeCloseTo(METRES_PER_POINT.closest);
});

test('zooming out stops at the widest view', () => {
  expect(zoomed(cameraAt(HELSINKI, 2), 1e-9, MIDDLE).scale).toBe(MIN_SCALE);
});
