import { isEqual, pick } from 'es-toolkit';

import {
  MIN_OVERLAP_MINUTES,
  slotSettingsSchema,
  type Kind,
  type SlotSettings,
} from '@/core/model/slot';
import type { Preferences } from '@/core/model/user';
import type { ClockTime } from '@/core/time/types';
import { clockTimeOf, minutesOfDay } from '@/core/time/wallClock';

export const FIRST_TIME = '00:00';
export const LAST_TIME = '23:45';

const USUAL_WINDOWS = {
  lunch: { startTime: '12:00', endTime: '13:00' },
  coffee: { startTime: '15:00', endTime: '15:30' },
};

export function defaultSettings(member: Preferences, waitsForNew: boolean): SlotSettings {
  return {
    kind: 'lunch',
    ...USUAL_WINDOWS.lunch,
    groupSize: 2,
    radiusM: member.defaultRadiusM,
    target: member.defaultTarget,
    waitsForNew,
  };
}

/** Only the settings of a slot. */
export function settingsOf(slot: SlotSettings): SlotSettings {
  return pick(slot, slotSettingsSchema.keyof().options);
}

/** Why these settings can't be saved, if they can't. */
export function problemWith(settings: SlotSettings): string | undefined {
  return slotSettingsSchema.safeParse(settings).error?.issues[0]?.message;
}

/** A kind brings its usual window along, unless the member has set one of their own. */
export function changeOfKind(settings: SlotSettings, kind: Kind): Partial<SlotSettings> {
  const isUsual = isEqual(pick(settings, ['startTime', 'endTime']), USUAL_WINDOWS[settings.kind]);
  return isUsual ? { kind, ...USUAL_WINDOWS[kind] } : { kind };
}

/** The end stays where it is for as long as that leaves time for the meal. */
export function changeOfStart(settings: SlotSettings, startTime: ClockTime): Partial<SlotSettings> {
  const earliestEnd = minutesOfDay(startTime) + MIN_OVERLAP_MINUTES[settings.kind];
  const end = Math.max(minutesOfDay(settings.endTime), earliestEnd);
  return { startTime, endTime: clockTimeOf(Math.min(end, minutesOfDay(LAST_TIME))) };
}
