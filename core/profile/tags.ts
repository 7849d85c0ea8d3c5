import { lineSchema } from '@/core/text/characters';
import { nameKey } from '@/core/text/tidy';

export const MAX_TAGS = 5;
export const MAX_TAG_LENGTH = 24;

export const tagSchema = lineSchema(MAX_TAG_LENGTH).refine(Boolean, 'Enter an interest.');

export const COMMON_TAGS = [
  'Books',
  'Climbing',
  'Cooking',
  'Cycling',
  'Films',
  'Gaming',
  'Hiking',
  'Music',
  'Pets',
  'Running',
  'Travel',
];

/** Adds a tag once, in the common spelling if it has one. */
export function withTag(tags: string[], tag: string): string[] {
  const isSame = (other: string) => nameKey(other) === nameKey(tag);
  return tags.some(isSame) ? tags : [...tags, COMMON_TAGS.find(isSame) ?? tag];
}
