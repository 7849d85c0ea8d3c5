import { z } from 'zod';

import { lineSchema } from '@/core/text/characters';
import { isVisible } from '@/core/text/tidy';

import { MAX_TAGS, tagSchema } from './tags';

export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 60;

export const profileSchema = z.object({
  displayName: lineSchema(MAX_NAME_LENGTH).refine(isVisible, 'Enter your name.'),
  team: lineSchema(MAX_NAME_LENGTH).refine(isVisible, 'Enter your team.'),
  title: lineSchema(MAX_TITLE_LENGTH).transform((title) => title || null),
  photoUrl: z.string().nullable(),
  tags: z.array(tagSchema).max(MAX_TAGS),
});
