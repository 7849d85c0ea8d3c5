import { palettes } from './palette';

type MarkStyle = { ground?: string; cornerRadius?: number; scale?: number; sun?: string };

/** The sun over a cup, as SVG. The app shows it, and `npm run icons` renders the icons from it. */
export function markSvg({
  ground = palettes.light.primary,
  cornerRadius = 24,
  scale = 1,
  sun = palettes.dark.sun,
}: MarkStyle = {}): string {
  const cup = palettes.light.onFill;
  const inset = 48 * (1 - scale);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
    <rect width="96" height="96" rx="${cornerRadius}" fill="${ground}"/>
    <g transform="translate(${inset} ${inset}) scale(${scale})">
      <path d="M33 47a14 14 0 0 1 28 0z" fill="${sun}"/>
      <path d="M47 19v6M30.5 24.3l3.6 4.9M63.5 24.3l-3.6 4.9M20.4 38.3l5.7 1.9M73.6 38.3l-5.7 1.9"
        stroke="${sun}" stroke-width="4.5" stroke-linecap="round"/>
      <path d="M27 52h40a3 3 0 0 1 3 3a23 23 0 0 1-46 0a3 3 0 0 1 3-3z" fill="${cup}"/>
      <path d="M68 56.5h3a6 6 0 0 1 0 12h-7" fill="none" stroke="${cup}" stroke-width="4.5"/>
    </g>
  </svg>`;
}
