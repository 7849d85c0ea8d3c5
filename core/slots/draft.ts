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

export const PEOPLE_MET = {
  newFirst: { waitsForNew: true, onlyNew: false },
  onlyNew: { waitsForNew: true, onlyNew: true },
  anyone: { waitsForNew: false, onlyNew: false },
};

export type PeopleMet = keyof typeof PEOPLE_MET;

export function peopleMetOf({ waitsForNew, onlyNew }: SlotSettings): PeopleMet {
  if (onlyNew) return 'onlyNew';
  return waitsForNew ? 'newFirst' : 'anyone';
}

/** In a small company there is nobody new to wait for. */
export function defaultSettings(
  member: Preferences,
  isSmallCompany: boolean,
  kind: Kind = 'lunch',
): SlotSettings {
  return {
    kind,
    ...USUAL_WINDOWS[kind],
    ...PEOPLE_MET[isSmallCompany ? 'anyone' : 'newFirst'],
    groupSize: 2,
    smallestGroup: null,
    radiusM: member.defaultRadiusM,
    target: member.defaultTarget,
    perWeek: null,
    placeId: null,
  };
}

/** Without the settings that the editor hides for this group size and these weekdays. */
export function dropHiddenSettings(settings: SlotSettings, weekdays: number[]): SlotSettings {
  const { smallestGroup, groupSize, perWeek } = settings;
  return {
    ...settings,
    smallestGroup: smallestGroup !== null && smallestGroup < groupSize ? smallestGroup : null,
    perWeek: perWeek !== null && perWeek < weekdays.length ? perWeek : null,
  };
}

type Window = Pick<SlotSettings, 'startTime' | 'endTime'>;

/** The phone's estimate. The server compares instants, which also holds across time zones. */
export function overlapOnTheClock(a: Window, b: Window): boolean {
  return a.startTime < b.endTime && b.startTime < a.endTime;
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
