import type { Position } from '@/core/geo/position';

const SIXTIETHS = String.raw`[0-5]?\d(?:\.\d+)?`;

/** Degrees with a fraction, with minutes, or with seconds too. Whole degrees are 100 km apart. */
const SIZE = String.raw`\d+\.\d+°?|\d+[° ]+${SIXTIETHS}'?|\d+[° ]+[0-5]?\d[' ]+${SIXTIETHS}"?`;
const BETWEEN = ' ?[,;/ ] ?';

const FORMS = [
  `(?<side1>[+-]?)(?<size1>${SIZE})${BETWEEN}(?<side2>[+-]?)(?<size2>${SIZE})`,
  `(?<size1>${SIZE}) ?(?<side1>[NSEW])(?:${BETWEEN})?(?<size2>${SIZE}) ?(?<side2>[NSEW])`,
  `(?<side1>[NSEW]) ?(?<size1>${SIZE})(?:${BETWEEN})?(?<side2>[NSEW]) ?(?<size2>${SIZE})`,
].map((form) => new RegExp(`^${form}$`));

const LABELLED = /^LAT(?:ITUDE)?[:= ]+(.+)(?:LONGITUDE|LONG?|LNG)[:= ]+(.+)$/;

/** "60,17 24,94" has decimal commas. In "60.17,24.94" the comma parts the two. */
function withDecimalPoints(text: string): string {
  return text.includes('.') ? text : text.replace(/(\d+),(\d+)/g, '$1.$2');
}

function angleOf(size: string, side: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = size.split(/[°'" ]+/).map(Number);
  const sign = /[-SW]/.test(side) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

/** Reads two angles. The latitude comes first, unless their letters say otherwise. */
export function positionInDegrees(text: string): Position | null {
  const written = withDecimalPoints(text.toUpperCase().replace(LABELLED, '$1$2'));
  const found = FORMS.map((form) => form.exec(written)?.groups).find(Boolean);
  if (!found) return null;

  const { size1 = '', side1 = '', size2 = '', side2 = '' } = found;
  const sides = side1 + side2;
  if (/[NS]{2}|[EW]{2}/.test(sides)) return null;
  const [first, second] = [angleOf(size1, side1), angleOf(size2, side2)];
  return /^[EW]/.test(sides) ? { lat: second, lng: first } : { lat: first, lng: second };
}
