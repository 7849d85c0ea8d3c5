import { z } from 'zod';

import { idSchema } from '@/core/model/id';
import { slotSettingsSchema, WEEKDAYS } from '@/core/model/slot';
import { absenceSchema } from '@/core/slots/away';
import { calendarDateSchema, type CalendarDate } from '@/core/time/types';

import { takes } from './contract';

const weekdaysSchema = z
  .array(z.literal(WEEKDAYS))
  .min(1, 'Choose at least one day.')
  .max(WEEKDAYS.length);

const skippedDatesSchema = z.array(calendarDateSchema).max(15).default([]);

/** A change applies to one date, or to all the open dates of its series and their repeat. */
const scopeSchema = z.enum(['date', 'series']);
export type Scope = z.infer<typeof scopeSchema>;

/** The dates that were saved, or else those that clash, in which case nothing was saved. */
export type SaveReply = { outcome: 'saved' | 'clash'; dates: CalendarDate[] };

export const slotCalls = {
  postSlots: takes(
    z.object({
      /** The phone picks it, so that a retry finds the series instead of posting it again. */
      seriesId: idSchema.max(36),
      settings: slotSettingsSchema,
      weekdays: weekdaysSchema,
      skippedDates: skippedDatesSchema,
      repeats: z.boolean().default(false),
      /** Without it, the first date waits for new people like the others. */
      matchesFirstDateAtOnce: z.boolean().default(false),
    }),
  ).returns<SaveReply>(),
  editSlot: takes(
    z.object({
      slotId: idSchema,
      settings: slotSettingsSchema,
      scope: scopeSchema,
      skippedDates: skippedDatesSchema,
    }),
  ).returns<SaveReply>(),
  /** A matched slot is refused: it goes through `cancelMatch`, once the member has been warned. */
  deleteSlot: takes(z.object({ slotId: idSchema, scope: scopeSchema })).returns(),
  /** A repeat has the id of its series, so `start` can make one for slots that are posted. */
  changeRepeat: takes(
    z.object({ repeatId: idSchema, change: z.enum(['start', 'stop', 'resume']) }),
  ).returns(),
  editRepeat: takes(
    z.object({
      repeatId: idSchema,
      settings: slotSettingsSchema,
      weekdays: weekdaysSchema,
      skippedDates: skippedDatesSchema,
    }),
  ).returns<SaveReply>(),
  /** Adds an absence. Null ends all of them. */
  setAway: takes(
    z.object({
      away: absenceSchema.nullable(),
      /** The matches that the member was told it would cancel. With any other, it is refused. */
      shownMatchIds: z.array(idSchema).max(100).optional(),
    }),
  ).returns(),
  endAbsence: takes(z.object({ absence: absenceSchema })).returns(),
  /** Lets the phone read the wall clock at a location without knowing any time zone's rules. */
  readSpotClock: takes(z.object({ placeId: idSchema.nullable().default(null) })).returns<{
    utcOffsetMinutes: number;
  }>(),
};
