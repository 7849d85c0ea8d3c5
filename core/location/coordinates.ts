import { positionSchema, type Position } from '@/core/geo/position';

import { positionInDegrees } from './degrees';
import { isLink, positionInLink } from './mapLinks';

type Reading = { position: Position } | { error: string };

const MAX_LENGTH = 2000;

const ERRORS = {
  tooLong: 'That’s too long for an address or a map link.',
  link: 'That link has no coordinates. Open it in your maps app and copy them from there.',
  plusCode: 'That’s a plus code. Copy the coordinates from your maps app instead.',
  range: 'Latitude comes first and goes up to 90°. Longitude goes up to 180°.',
  form: 'Write coordinates as 60.1699, 24.9384, or in degrees with N, S, E and W.',
};

const PLUS_CODE = /^[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2}/i;
const MEANT_AS_COORDINATES = /\d°.*\d°|\d[.,]\d{3}.*\d[.,]\d{3}/;

/** Undoes what keyboards, languages and maps apps do to the same digits and signs. */
function plainly(text: string): string {
  return (
    text
      .replace(/[º˚]/g, '°')
      .replace(/[′’‘´]/g, "'")
      .replace(/[″”“]|''/g, '"')
      .normalize('NFKC')
      .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\u061c]/g, '')
      // Arabic and Persian digits: the last hex digit of each code point is its value.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066b/g, '.')
      .replace(/[\u060c、]/g, ',')
      .replace(/[−–]/g, '-')
      .replace(/[\s()[\]]+/g, ' ')
      .trim()
  );
}

/** Reads coordinates, or a link that holds some. Other text, such as an address, gives null. */
export function readCoordinates(pasted: string): Reading | null {
  if (pasted.length > MAX_LENGTH) return { error: ERRORS.tooLong };
  const text = plainly(pasted);

  const position = isLink(text) ? positionInLink(text) : positionInDegrees(text);
  if (position) {
    return positionSchema.safeParse(position).success ? { position } : { error: ERRORS.range };
  }
  if (isLink(text)) return { error: ERRORS.link };
  if (PLUS_CODE.test(text)) return { error: ERRORS.plusCode };
  return MEANT_AS_COORDINATES.test(text) ? { error: ERRORS.form } : null;
}
