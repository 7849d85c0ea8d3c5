import { G, Path } from 'react-native-svg';

import type { MapPalette } from '@/constants/mapPalette';
import type { AreaLayer, LineLayer } from '@/core/map/region';
import type { Scene } from '@/core/map/scene';

type Paint = Exclude<keyof MapPalette, 'label'>;

/** Lowest first, as in the lists below. */
const AREAS: { layer: AreaLayer; paint: Paint }[] = [
  { layer: 'sea', paint: 'water' },
  { layer: 'island', paint: 'land' },
  { layer: 'plaza', paint: 'plaza' },
  { layer: 'park', paint: 'park' },
  { layer: 'water', paint: 'water' },
  { layer: 'building', paint: 'building' },
];

/** `width` is in points, at one metre a point. */
type Line = { layer: LineLayer; paint: Paint; width: number };

const TRACKS: Line[] = [
  { layer: 'stream', paint: 'water', width: 4 },
  { layer: 'footpath', paint: 'footpath', width: 1.8 },
  { layer: 'rail', paint: 'rail', width: 1.2 },
];

const ROADS: (Line & { edge: Paint })[] = [
  { layer: 'lane', paint: 'road', edge: 'roadEdge', width: 4.5 },
  { layer: 'street', paint: 'road', edge: 'roadEdge', width: 10 },
  { layer: 'avenue', paint: 'avenue', edge: 'avenueEdge', width: 13 },
  { layer: 'highway', paint: 'highway', edge: 'avenueEdge', width: 15 },
];

const EDGE_WIDTH = 1.2;

/** Draws each layer as one path, however many tiles and regions are in view. */
export function MapShapes({ scene, palette }: { scene: Scene; palette: MapPalette }) {
  const { pathOf, origin, unit, metresPerPoint } = scene;
  // Lines thin out more slowly than the map shrinks, or streets would vanish in a wide view.
  const thinning = metresPerPoint ** -0.75;

  const stroke = ({ layer, width }: Line, paint: Paint, extraWidth = 0) => (
    <Path
      key={layer}
      d={pathOf(layer)}
      stroke={palette[paint]}
      strokeWidth={(width * thinning + extraWidth) / unit}
    />
  );

  return (
    <G transform={[unit, 0, 0, unit, origin.x, origin.y]}>
      {AREAS.map(({ layer, paint }) => (
        <Path key={layer} d={pathOf(layer)} fill={palette[paint]} />
      ))}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {TRACKS.map((track) => stroke(track, track.paint))}
        {ROADS.map((road) => stroke(road, road.edge, Math.min(EDGE_WIDTH, 6 * thinning)))}
        {ROADS.map((road) => stroke(road, road.paint))}
      </G>
    </G>
  );
}
