import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { openSides, SIDES, type Frame, type Side } from '@/core/map/frames';
import type { Scene } from '@/core/map/scene';

/** In points, at one metre a point. It narrows in a wider view, but more slowly than the map. */
const FADE_WIDTH = 44;

const INWARD = {
  left: { x1: 0, y1: 0, x2: 1, y2: 0 },
  top: { x1: 0, y1: 0, x2: 0, y2: 1 },
  right: { x1: 1, y1: 0, x2: 0, y2: 0 },
  bottom: { x1: 0, y1: 1, x2: 0, y2: 0 },
};

const outlineOf = ({ left, top, right, bottom }: Frame) =>
  `M${left} ${top}H${right}V${bottom}H${left}Z`;

/** Reaches a point beyond the side, to cover the pixels that the clip leaves half drawn. */
function bandAlong(side: Side, frame: Frame, width: number): Frame {
  const { left, top, right, bottom } = frame;
  const bands = {
    left: { left: left - 1, right: left + width },
    top: { top: top - 1, bottom: top + width },
    right: { left: right - width, right: right + 1 },
    bottom: { top: bottom - width, bottom: bottom + 1 },
  };
  return { ...frame, ...bands[side] };
}

type Props = { scene: Scene; land: string; children: ReactNode };

/** Clips its children to the regions and fades them out there. A mask would take a second bitmap. */
export function FadingRegions({ scene: { frames, metresPerPoint }, land, children }: Props) {
  const id = useId();
  const width = FADE_WIDTH / Math.sqrt(metresPerPoint);

  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={frames.map(outlineOf).join('')} clipRule="nonzero" />
        </ClipPath>
        {SIDES.map((side) => (
          <LinearGradient key={side} id={`${id}${side}`} {...INWARD[side]}>
            <Stop offset={0.1} stopColor={land} />
            <Stop offset={1} stopColor={land} stopOpacity={0} />
          </LinearGradient>
        ))}
      </Defs>
      <G clipPath={`url(#${id})`} clipRule="nonzero">
        {children}
      </G>
      {frames.map((frame, index) =>
        openSides(frame, frames).map((side) => (
          <Path
            key={`${index}${side}`}
            d={outlineOf(bandAlong(side, frame, width))}
            fill={`url(#${id}${side})`}
          />
        )),
      )}
    </>
  );
}
