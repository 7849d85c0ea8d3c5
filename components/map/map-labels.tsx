import { Fragment } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { MAP_FONT_SIZE, type MapPalette } from '@/constants/mapPalette';
import { BADGE_KINDS, BADGE_RADIUS, textCenterOf, type ScreenLabel } from '@/core/map/labels';

// Badges are drawn relative to their middle, so that all of a kind join into one path.
const HALF_DISC = `a${BADGE_RADIUS} ${BADGE_RADIUS} 0 1 0`;
const DISC = `m${-BADGE_RADIUS} 0${HALF_DISC} ${2 * BADGE_RADIUS} 0${HALF_DISC} ${-2 * BADGE_RADIUS} 0`;
const TRAIN = 'm-2.6-3.6h5.2v5.6h-5.2v-5.6m0 2.8h5.2m-4 2.8l-1 1.8m3.8-1.8l1 1.8';
const COLUMNS = 'm-3.4-1.6l3.4-2.2 3.4 2.2h-6.8m1 0v4.6m2.4 0v-4.6m2.4 0v4.6m1 0h-6.8';
const CUTLERY = 'm-3.2-3.6v2q0 1.4 1.4 1.4t1.4-1.4v-2m-1.4 3.4v3.9m4.6 0v-7.3q-1.6 1-1.4 4.2h1.4';
const GLYPHS = { station: TRAIN, landmark: COLUMNS, food: CUTLERY };

type Props = { labels: ScreenLabel[]; palette: MapPalette };

function Badges({ labels, palette }: Props) {
  return BADGE_KINDS.map((kind) => {
    const ofKind = labels.filter((label) => label.kind === kind);
    const atEach = (shape: string) => ofKind.map(({ x, y }) => `M${x} ${y}${shape}`).join('');
    return (
      <G key={kind} stroke={palette.halo} strokeWidth={1.1} strokeLinecap="round">
        <Path d={atEach(DISC)} fill={palette.label[kind]} />
        <Path d={atEach(GLYPHS[kind])} fill="none" />
      </G>
    );
  });
}

function Names({ labels, palette }: Props) {
  return labels.map((label, index) => {
    const { x, y } = textCenterOf(label);
    const text = {
      transform: `translate(${x} ${y}) rotate(${label.angle})`,
      fontFamily: 'System',
      fontSize: MAP_FONT_SIZE.label,
      fontWeight: label.kind === 'street' ? '500' : '600',
      textAnchor: 'middle',
      // Lowers the baseline, so that the letters are centred on the street.
      y: MAP_FONT_SIZE.label * 0.35,
      children: label.text,
    } as const;
    return (
      <Fragment key={index}>
        <Text {...text} fill={palette.halo} stroke={palette.halo} strokeWidth={2.6} />
        <Text {...text} fill={palette.label[label.kind]} />
      </Fragment>
    );
  });
}

export function MapLabels(props: Props) {
  return (
    <G strokeLinejoin="round">
      <Badges {...props} />
      <Names {...props} />
    </G>
  );
}
