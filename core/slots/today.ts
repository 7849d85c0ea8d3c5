import { isActive, WEEKDAYS, type Slot, type SlotSettings } from '@/core/model/slot';
import { clockTimeOf, minutesOfDay, STEP_MINUTES } from '@/core/time/wallClock';

import { weekdayOf, type LocalClock } from './dates';
import { overlapOnTheClock, problemWith } from './draft';

/** What is left of a window, from the next quarter-hour on. */
function trimToClock(settings: SlotSettings, { time }: LocalClock): SlotSettings {
  if (time < settings.startTime) return settings;
  const nextStep = (Math.floor(minutesOfDay(time) / STEP_MINUTES) + 1) * STEP_MINUTES;
  return { ...settings, startTime: clockTimeOf(nextStep) };
}

/** The first of a member's usual slots that there is still time and room for today. */
export function offerForToday(
  usual: SlotSettings[],
  slots: Slot[],
  clock: LocalClock,
): SlotSettings | undefined {
  if (!WEEKDAYS.includes(weekdayOf(clock.date))) return undefined;
  const posted = slots.filter((slot) => slot.date === clock.date && isActive(slot));
  const isFree = (offer: SlotSettings) =>
    !posted.some((slot) => slot.kind === offer.kind || overlapOnTheClock(slot, offer));
  return usual
    .map((settings) => trimToClock(settings, clock))
    .find((offer) => !problemWith(offer) && isFree(offer));
}
