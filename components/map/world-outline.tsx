import { G, Path, Rect } from 'react-native-svg';

import { world } from '@/assets/world';
import type { MapPalette } from '@/constants/mapPalette';
import type { Camera, Size } from '@/core/map/camera';
import { outlineOf } from '@/core/map/worldScene';

type Props = { camera: Camera; size: Size; margin: number; palette: MapPalette };

/** The sea, the land and the borders of countries. */
export function WorldOutline({ camera, size, margin, palette }: Props) {
  const { pathOf, origin, unit } = outlineOf(world, camera, size, margin);
  return (
    <>
      <Rect
        transform={`translate(${-margin} ${-margin})`}
        width={size.width + 2 * margin}
        height={size.height + 2 * margin}
        fill={palette.water}
      />
      <G transform={[unit, 0, 0, unit, origin.x, origin.y]}>
        <Path d={pathOf('land')} fill={palette.land} />
        <Path d={pathOf('border')} fill="none" stroke={palette.border} strokeWidth={1 / unit} />
      </G>
    </>
  );
}
