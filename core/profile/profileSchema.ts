import { z } from 'zod';

import { lineSchema } from '@/core/text/characters';
import { nameKey } from '@/core/text/tidy';

import { MAX_TAGS, tagSchema } from './tags';

const isVisible = (text: string) => nameKey(text) !== '';

export const profileSchema = z.object({
  displayName: lineSchema(40).refine(isVisible, 'Enter your name.'),
  team: lineSchema(40).refine(isVisible, 'Enter your team.'),
  title: lineSchema(60).transform((title) => title || null),
  photoUrl: z.string().nullable(),
  tags: z.array(tagSchema).max(MAX_TAGS),
});
