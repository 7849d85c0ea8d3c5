import { range, sumBy } from 'es-toolkit';

import { toRadians } from '@/core/geo/position';

import type { Size } from './camera';
import type { Point } from './mercator';
import type { LabelKind } from './region';

/** A name and a point for it, in screen points. */
export type ScreenLabel = Point & {
  text: string;
  kind: LabelKind | 'distance' | 'town';
  angle: number;
  room: number;
};

const BY_IMPORTANCE: ScreenLabel['kind'][] = [
  'town',
  'distance',
  'station',
  'avenue',
  'district',
  'park',
  'street',
  'water',
  'landmark',
  'food',
];

/** These get a badge at their point, and their name beneath it. */
export const BADGE_KINDS = ['station', 'landmark', 'food'] as const;
export const BADGE_RADIUS = 8;

const MAX_LABELS = 36;
const MAX_NAME_EMS = 15;
/** In points: the least gap between repeats of a name, two badges or districts, and two towns. */
const REPEAT_GAP = 260;
const PLACE_GAP = 84;
const TOWN_GAP = 56;

/** Whether something on top of the map, such as a pin, hides a point of the view. */
export type Cover = (point: Point, size: Size) => boolean;

type Options = { size: Size; fontSize: number; isCovered: Cover };

const hasBadge = ({ kind }: ScreenLabel) => BADGE_KINDS.some((badged) => badged === kind);

/** Text can't be measured before it is drawn. East Asian letters are square, and others narrow. */
function emsOf(text: string): number {
  return sumBy(Array.from(text), (letter) => (letter >= '\u2e80' ? 1 : 0.56));
}

function fitsItsShape({ kind, room }: ScreenLabel, width: number): boolean {
  if (kind === 'street' || kind === 'avenue') return width * 0.85 <= room;
  const isArea = kind === 'park' || (kind === 'water' && room > 0);
  return !isArea || width * 0.7 <= room;
}

export function textCenterOf(label: ScreenLabel): Point {
  return { x: label.x, y: hasBadge(label) ? label.y + 2 * BADGE_RADIUS + 1 : label.y };
}

/** Points along the middle of a label's text, `step` apart or closer, and at its badge. */
function spineOf(label: ScreenLabel, width: number, step: number): Point[] {
  const { x, y } = textCenterOf(label);
  const steps = Math.ceil(width / step);
  const angle = toRadians(label.angle);
  const alongText = range(steps + 1)
    .map((index) => (index / steps - 0.5) * width)
    .map((offset) => ({ x: x + offset * Math.cos(angle), y: y + offset * Math.sin(angle) }));
  return [label, ...alongText];
}

const isWithin = (gap: number, a: Point, b: Point) =>
  (a.x - b.x) ** 2 + (a.y - b.y) ** 2 < gap ** 2;

function crowds(a: ScreenLabel, b: ScreenLabel): boolean {
  if (a.text === b.text) return isWithin(REPEAT_GAP, a, b);
  if (a.kind === 'town' && b.kind === 'town') return isWithin(TOWN_GAP, a, b);
  const areAlike = [a, b].every(hasBadge) || [a, b].every(({ kind }) => kind === 'district');
  return areAlike && isWithin(PLACE_GAP, a, b);
}

function byImportance(a: ScreenLabel, b: ScreenLabel): number {
  return BY_IMPORTANCE.indexOf(a.kind) - BY_IMPORTANCE.indexOf(b.kind) || b.room - a.room;
}

/** The most important labels that can be seen whole and don't touch each other. */
export function placeLabels(candidates: ScreenLabel[], options: Options): ScreenLabel[] {
  const { size, fontSize, isCovered } = options;
  const isInView = ({ x, y }: Point) => Math.min(x, y, size.width - x, size.height - y) >= fontSize;
  const taken: Point[] = [];
  const isFree = (point: Point) =>
    !isCovered(point, size) && !taken.some((other) => isWithin(fontSize * 1.4, point, other));

  const placed: ScreenLabel[] = [];
  for (const label of candidates.filter(isInView).sort(byImportance)) {
    const ems = emsOf(label.text);
    if (ems > MAX_NAME_EMS || !fitsItsShape(label, ems * fontSize)) continue;
    if (placed.some((other) => crowds(label, other))) continue;

    const spine = spineOf(label, ems * fontSize, fontSize);
    if (!spine.every(isInView) || !spine.every(isFree)) continue;
    taken.push(...spine);
    placed.push(label);
    if (placed.length === MAX_LABELS) break;
  }
  return placed;
}
