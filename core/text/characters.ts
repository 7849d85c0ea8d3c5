import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { tidyLine, withoutLoneSurrogates } from './tidy';

// Bounds the stored size too, as one character can carry any number of marks.
export const MAX_UNITS_A_CHARACTER = 4;

// Normalising takes time that grows with the square of a text's length.
export const MAX_UNITS_TO_TIDY = 10_000;

/** Any text that a call takes. One that is too long is refused before any work is done on it. */
export function textSchema(maxUnits: number, tooLong?: string) {
  return z.string().max(maxUnits, tooLong).transform(withoutLoneSurrogates);
}

/** One tidied line of at most `max` characters, counted as people count them. */
export function lineSchema(max: number, unitsACharacter = MAX_UNITS_A_CHARACTER) {
  const tooLong = `Keep this to ${max} characters.`;
  const fits = (line: string) =>
    line.length <= max * unitsACharacter && countGraphemes(line) <= max;
  return textSchema(MAX_UNITS_TO_TIDY, tooLong).transform(tidyLine).refine(fits, tooLong);
}

export function initialsOf(name: string): string {
  const words = name.split(' ');
  const firstAndLast = words.filter((_, index) => index === 0 || index === words.length - 1);
  return firstAndLast
    .map((word) => [...splitGraphemes(word)][0] ?? '')
    .join('')
    .toUpperCase();
}
