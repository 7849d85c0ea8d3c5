import { z } from 'zod';

/** The screens whose openings are counted. Those that would say too much, like Report, are not. */
export const countedScreenSchema = z.enum([
  'Home',
  'SlotEditor',
  'Slot',
  'Away',
  'Spot',
  'Matches',
  'Chat',
  'VenueSearch',
  'Ladder',
  'Balance',
  'Rating',
  'Settings',
  'CompanyAdmin',
]);

export const usageCountsSchema = z.partialRecord(countedScreenSchema, z.int().min(1).max(10_000));

export type UsageCounts = z.infer<typeof usageCountsSchema>;
