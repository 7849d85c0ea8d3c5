// All that turns a wall clock into instants and back. Only the server does that.

import { geohashForLocation } from 'geofire-common';

import type { Repeat, Slot } from '@/core/model/slot';
import type { MemberLocation, User } from '@/core/model/user';
import type { CalendarDate, Instant } from '@/core/time/types';
import { daysAfter } from '@/core/time/wallClock';
import { dateAt, instantAt, instantsOfWindow, timeAt } from '@/core/time/zones';

import { isAwayOn } from './away';
import { datesAhead, type LocalClock } from './dates';

// One time for everybody, so that a day's renewals reach the matcher as one pool.
const RENEWAL_TIME = '07:00';

type Series = Pick<Repeat, 'id' | 'settings' | 'weekdays' | 'skippedDates'>;

function clockAt({ timeZone }: MemberLocation, now: Instant): LocalClock {
  return { date: dateAt(now, timeZone), time: timeAt(now, timeZone) };
}

/** The fields of a slot that follow from its owner's location and company. */
export function placement(
  window: Pick<Slot, 'date' | 'startTime' | 'endTime'>,
  { companyId, lat, lng, timeZone }: User & MemberLocation,
) {
  return {
    companyId,
    lat,
    lng,
    geohash: geohashForLocation([lat, lng]),
    timeZone,
    ...instantsOfWindow(window, timeZone),
  };
}

/** The dates on which a series asks for a slot in the next 14 days. */
function datesOf(series: Series, owner: User & MemberLocation, now: Instant): CalendarDate[] {
  const { settings, weekdays, skippedDates } = series;
  return datesAhead(weekdays, settings.startTime, clockAt(owner, now)).filter(
    (date) => !skippedDates.includes(date) && !isAwayOn(date, owner.away),
  );
}

/** An open slot for each of those dates. */
export function slotsAhead(series: Series, owner: User & MemberLocation, now: Instant): Slot[] {
  const { id: seriesId, settings } = series;
  return datesOf(series, owner, now).map((date) => ({
    ...settings,
    ...placement({ ...settings, date }, owner),
    id: `${seriesId}_${date}`,
    userId: owner.id,
    seriesId,
    date,
    state: 'open',
    endReason: null,
    pendingEndReason: null,
    matchId: null,
    dueAt: now,
    revision: 0,
    createdAt: now,
  }));
}

export function nextRenewalAt(location: MemberLocation, now: Instant): Instant {
  const { date, time } = clockAt(location, now);
  return instantAt(daysAfter(date, time < RENEWAL_TIME ? 0 : 1), RENEWAL_TIME, location.timeZone);
}
