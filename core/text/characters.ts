import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { tidyLine } from './tidy';

// Bounds the stored size too, as one character can carry any number of marks.
export const MAX_UNITS_A_CHARACTER = 4;

/** One tidied line of at most `max` characters, counted as people count them. */
export function lineSchema(max: number) {
  return z
    .string()
    .transform(tidyLine)
    .refine(
      (line) => line.length <= max * MAX_UNITS_A_CHARACTER && countGraphemes(line) <= max,
      `Keep this to ${max} characters.`,
    );
}

export function initialsOf(name: string): string {
  const words = name.split(' ');
  const firstAndLast = words.filter((_, index) => index === 0 || index === words.length - 1);
  return firstAndLast
    .map((word) => [...splitGraphemes(word)][0] ?? '')
    .join('')
    .toUpperCase();
}
