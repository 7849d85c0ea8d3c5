import { sortBy } from 'es-toolkit';

import { walkingMinutes } from '@/core/geo/wording';
import { GROUP_SIZES, type Slot, type SlotSettings } from '@/core/model/slot';
import { clockTimeOf, minutesOfDay } from '@/core/time/wallClock';
import { instantsOfWindow } from '@/core/time/zones';

import type { OpenReason } from './hints';

/** `effort` ranks what a change asks of the member, in about the minutes that it costs them. */
type Suggestion = { reason: OpenReason; change: Partial<SlotSettings>; effort: number };

// Fixed steps: a radius or a time that was fitted exactly would describe one colleague.
const SUGGESTED_RADII_M = [500, 800, 1250, 2000, 3000];
const TIME_STEPS_MINUTES = [15, 30, 60];

const MINUTES_A_DAY = 24 * 60;

function widerRadii({ radiusM }: Slot): Suggestion[] {
  return SUGGESTED_RADII_M.filter((step) => step > radiusM).map((step) => ({
    reason: 'distance',
    change: { radiusM: step },
    effort: walkingMinutes(step - radiusM),
  }));
}

function earlierStarts({ startTime }: Slot): Suggestion[] {
  const start = minutesOfDay(startTime);
  return TIME_STEPS_MINUTES.filter((step) => start - step >= 0).map((step) => ({
    reason: 'time',
    change: { startTime: clockTimeOf(start - step) },
    effort: step,
  }));
}

function laterEnds({ endTime }: Slot): Suggestion[] {
  const end = minutesOfDay(endTime);
  return TIME_STEPS_MINUTES.filter((step) => end + step < MINUTES_A_DAY).map((step) => ({
    reason: 'time',
    change: { endTime: clockTimeOf(end + step) },
    effort: step,
  }));
}

function otherSizes({ groupSize }: Slot): Suggestion[] {
  return GROUP_SIZES.filter((size) => size !== groupSize).map((size) => ({
    reason: 'groupSize',
    change: { groupSize: size },
    effort: 20 + Math.abs(size - groupSize),
  }));
}

const OPEN_UP: Suggestion = { reason: 'target', change: { target: 'open' }, effort: 40 };
const STOP_WAITING: Suggestion = { reason: 'waiting', change: { waitsForNew: false }, effort: 50 };
const ALLOW_PEOPLE_MET: Suggestion = {
  ...STOP_WAITING,
  change: { waitsForNew: false, onlyNew: false },
};

function changed(slot: Slot, change: Partial<SlotSettings>): Slot {
  const next = { ...slot, ...change };
  return { ...next, ...instantsOfWindow(next, next.timeZone) };
}

/** The slot after each change of one setting that may be offered for it, the smallest first. */
export function variantsOf(slot: Slot): (Suggestion & { slot: Slot })[] {
  const suggestions = [
    ...widerRadii(slot),
    ...earlierStarts(slot),
    ...laterEnds(slot),
    ...otherSizes(slot),
    ...(slot.target === 'company' ? [OPEN_UP] : []),
    ...(slot.waitsForNew ? [STOP_WAITING] : []),
    ...(slot.onlyNew ? [ALLOW_PEOPLE_MET] : []),
  ];
  return sortBy(suggestions, ['effort']).map((suggestion) => ({
    ...suggestion,
    slot: changed(slot, suggestion.change),
  }));
}
