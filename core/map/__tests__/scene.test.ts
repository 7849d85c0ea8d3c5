import { sumBy } from 'es-toolkit';

import { regions } from '@/assets/maps';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';

import { cameraAt } from '../camera';
import { openSides } from '../frames';
import { sceneOf } from '../scene';
import { aRegion } from './aRegion';

const PHONE = { width: 390, height: 600 };

test('loads only the detail that the zoom needs', () => {
  const town = aRegion();

  sceneOf([town], cameraAt(HELSINKI, 5), PHONE);

  expect(town.tiles.middle).toHaveBeenCalled();
  expect(town.tiles.near).not.toHaveBeenCalled();
});

test('loads nothing of a region that is out of view', () => {
  const town = aRegion();

  sceneOf([town], cameraAt(metresNorth(5000), 1), PHONE);

  expect(town.tiles.near).not.toHaveBeenCalled();
});

test('draws only the tiles in view', () => {
  const allTiles = regions.flatMap((region) => Object.values(region.tiles.near()));

  const { length } = sceneOf(regions, cameraAt(HELSINKI, 0.5), PHONE).pathOf('building');

  expect(length).toBeGreaterThan(0);
  expect(length).toBeLessThan(sumBy(allTiles, ({ shapes }) => shapes.building?.length ?? 0) / 3);
});

test('a region does not fade out where its neighbour carries on', () => {
  const neighbours = [aRegion(), aRegion({ center: metresNorth(2000) })];

  const { frames } = sceneOf(neighbours, cameraAt(HELSINKI, 10), PHONE);

  expect(openSides(frames[0], frames)).toEqual(['left', 'right', 'bottom']);
});
