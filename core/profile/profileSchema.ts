import { z } from 'zod';

import { FORMER_MEMBER } from '@/core/model/match';
import { lineSchema } from '@/core/text/characters';
import { isVisible, nameKey, searchKey } from '@/core/text/tidy';

import { MAX_TAGS, tagSchema } from './tags';

export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 60;

const nameSchema = lineSchema(MAX_NAME_LENGTH)
  .refine(isVisible, 'Enter your name.')
  .refine(
    (name) => nameKey(searchKey(name)) !== nameKey(FORMER_MEMBER),
    'Noonish shows that name for deleted accounts. Enter your own name.',
  );

export const teamSchema = lineSchema(MAX_NAME_LENGTH).refine(isVisible, 'Enter your team.');

export const profileSchema = z.object({
  displayName: nameSchema,
  team: teamSchema,
  title: lineSchema(MAX_TITLE_LENGTH).transform((title) => title || null),
  photoUrl: z.string().nullable(),
  tags: z.array(tagSchema).max(MAX_TAGS),
});
