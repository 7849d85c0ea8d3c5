import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { markSvg } from '@/constants/mark';
import { palettes } from '@/constants/palette';

// Android crops an adaptive icon to its middle two thirds.
const ADAPTIVE = { ground: 'none', scale: 0.7 };
const ALL_WHITE = { ground: 'none', sun: palettes.light.onFill };

const icons = [
  { name: 'icon', pixels: 1024, svg: markSvg({ cornerRadius: 0 }) },
  { name: 'adaptive-icon', pixels: 1024, svg: markSvg(ADAPTIVE) },
  { name: 'monochrome-icon', pixels: 1024, svg: markSvg({ ...ADAPTIVE, ...ALL_WHITE }) },
  { name: 'notification-icon', pixels: 96, svg: markSvg({ ...ALL_WHITE, scale: 1.4 }) },
  { name: 'splash-icon', pixels: 512, svg: markSvg() },
];

for (const { name, pixels, svg } of icons) {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: pixels } }).render();
  writeFileSync(`assets/images/${name}.png`, image.asPng());
}
