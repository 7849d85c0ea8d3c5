import ical, {
  ICalAlarmType,
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventStatus,
} from 'ical-generator';

import { linkToApp } from '@/core/links';
import { calendarEventOf } from '@/core/matches/calendarEvent';
import type { Match } from '@/core/model/match';
import { REMINDER_LEAD_MS } from '@/core/notices/reminders';
import { tidyLine } from '@/core/text/tidy';
import { SECOND } from '@/core/time/durations';
import type { CalendarPart } from '@/functions/src/platform/mailer';

import type { Recipient } from './emailWords';

/** The invitation to a confirmed plan, or its withdrawal once the match is cancelled. */
export function calendarPartOf(
  match: Match,
  { user, webUrl, now }: Recipient,
  organizer: string,
): CalendarPart {
  const isCancelled = match.state === 'cancelled';
  const method = isCancelled ? 'CANCEL' : 'REQUEST';
  const { title, location, startsAt, endsAt } = calendarEventOf(match, user.id);
  const url = linkToApp(webUrl, match.id);

  const calendar = ical({ method: ICalCalendarMethod[method], prodId: '//Noonish//Noonish//EN' });
  calendar.createEvent({
    id: `noonish-${match.id}-${user.id}`,
    sequence: match.planRevision + (isCancelled ? 1 : 0),
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    stamp: new Date(now),
    start: new Date(startsAt),
    end: new Date(endsAt),
    summary: tidyLine(title),
    location: tidyLine(location),
    description: `To change or cancel this ${match.kind}, use Noonish. Declining here tells nobody.\n${url}`,
    url,
    organizer: { name: 'Noonish', email: organizer },
    // Partners never learn each other's address, so each gets an invitation for one.
    attendees: [{ email: user.email, status: ICalAttendeeStatus.ACCEPTED, rsvp: false }],
    alarms: isCancelled
      ? []
      : [{ type: ICalAlarmType.display, trigger: REMINDER_LEAD_MS / SECOND }],
  });
  return { method, content: calendar.toString() };
}
