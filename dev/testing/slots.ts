import { randomUUID } from 'node:crypto';

import type { CallInput } from '@/core/calls';
import type { Repeat, SlotSettings } from '@/core/model/slot';
import type { User } from '@/core/model/user';

import { MONDAY_MORNING } from './fixtures';

export const SEOUL = { lat: 37.5665, lng: 126.978, timeZone: 'Asia/Seoul' };
export const LOS_ANGELES = { lat: 34.0522, lng: -118.2437, timeZone: 'America/Los_Angeles' };

export const LUNCH: SlotSettings = {
  kind: 'lunch',
  startTime: '12:00',
  endTime: '13:00',
  groupSize: 2,
  radiusM: 500,
  target: 'company',
  waitsForNew: false,
  onlyNew: false,
  smallestGroup: null,
  perWeek: null,
  placeId: null,
};

type Post = CallInput<'postSlots'>;

/** The input of `postSlots` for a new series of Monday lunches. */
export function aPost(fields: Partial<Post> = {}, settings: Partial<SlotSettings> = {}): Post {
  return { seriesId: randomUUID(), weekdays: [1], settings: { ...LUNCH, ...settings }, ...fields };
}

/** A repeat of Monday lunches that is due for renewal. */
export function aRepeat(owner: User, fields: Partial<Repeat> = {}): Repeat {
  return {
    id: randomUUID(),
    userId: owner.id,
    settings: LUNCH,
    place: null,
    weekdays: [1],
    skippedDates: [],
    renewsAt: MONDAY_MORNING,
    startedAt: MONDAY_MORNING,
    ...fields,
  };
}
