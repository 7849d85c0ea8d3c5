import type { Position } from '@/core/geo/position';
import type { CalendarEvent } from '@/core/matches/calendarEvent';
import { showSuccess } from '@/domains/feedback/toasts';

function say(message: string) {
  showSuccess(message);
  return Promise.resolve();
}

/** A browser has no maps or calendar app, so the preview says what a phone would open. */
export const otherApps = {
  openDirections: (_: Position, name: string) => say(`A phone opens its maps app at ${name}.`),
  addToCalendar: ({ title }: CalendarEvent) => say(`A phone opens its calendar with “${title}”.`),
};
