import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { idSchema } from '@/core/model/id';
import { tidyLine } from '@/core/text/tidy';

export const MAX_STARS = 5;
export const MAX_NOTE_LENGTH = 200;

// Bounds the stored size, and still has room for a note made of the longest emoji.
const MAX_NOTE_UNITS = MAX_NOTE_LENGTH * 16;

const CHOOSE_STARS = `Choose 1 to ${MAX_STARS} stars.`;

/** As people count: an emoji, or a letter with its marks, is one. */
export function noteLength(note: string): number {
  return countGraphemes(tidyLine(note));
}

export const ratingSchema = z.object({
  stars: z.int(CHOOSE_STARS).min(1, CHOOSE_STARS).max(MAX_STARS, CHOOSE_STARS),
  meetAgain: z.boolean(),
  note: z
    .string()
    .transform(tidyLine)
    .refine(
      (note) => note.length <= MAX_NOTE_UNITS && noteLength(note) <= MAX_NOTE_LENGTH,
      `Keep this to ${MAX_NOTE_LENGTH} characters.`,
    ),
  /** In a group, whom a low rating is about. */
  aboutId: idSchema.nullable(),
});
