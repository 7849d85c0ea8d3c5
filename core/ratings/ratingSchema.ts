import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { idSchema } from '@/core/model/id';
import { lineSchema, MAX_UNITS_TO_TIDY } from '@/core/text/characters';
import { tidyLine } from '@/core/text/tidy';

export const MAX_STARS = 5;
export const MAX_NOTE_LENGTH = 200;

const UNITS_OF_LONGEST_EMOJI = 16;

const CHOOSE_STARS = `Choose 1 to ${MAX_STARS} stars.`;

/** As people count: an emoji, or a letter with its marks, is one. */
export function noteLength(note: string): number {
  return countGraphemes(tidyLine(note.slice(0, MAX_UNITS_TO_TIDY)));
}

export const ratingSchema = z.object({
  stars: z.int(CHOOSE_STARS).min(1, CHOOSE_STARS).max(MAX_STARS, CHOOSE_STARS),
  meetAgain: z.boolean(),
  note: lineSchema(MAX_NOTE_LENGTH, UNITS_OF_LONGEST_EMOJI),
  /** In a group, whom a low rating is about. */
  aboutId: idSchema.nullable(),
});
