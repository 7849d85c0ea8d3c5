// All that turns a wall clock into instants and back. Only the server does that.

import { geohashForLocation } from 'geofire-common';

import type { Repeat, Slot } from '@/core/model/slot';
import type { MemberLocation, Site, User } from '@/core/model/user';
import type { CalendarDate, Instant } from '@/core/time/types';
import { daysAfter } from '@/core/time/wallClock';
import { dateAt, instantAt, instantsOfWindow, timeAt } from '@/core/time/zones';

import { isAwayOn } from './away';
import { cutOffOf } from './cutOff';
import { datesAhead, type LocalClock } from './dates';
import { siteOf } from './site';

// One time for everybody, so that a day's renewals reach the matcher as one pool.
const RENEWAL_TIME = '07:00';

export type Owner = User & MemberLocation;

type Series = Pick<Repeat, 'id' | 'settings' | 'place'>;

export function clockAt({ timeZone }: Site, now: Instant): LocalClock {
  return { date: dateAt(now, timeZone), time: timeAt(now, timeZone) };
}

export function slotIdOf(seriesId: string, date: CalendarDate): string {
  return `${seriesId}_${date}`;
}

/** The fields of a slot that follow from where it is, and from its owner's company. */
export function placement(
  slot: Pick<Slot, 'date' | 'startTime' | 'endTime' | 'place'>,
  owner: Owner,
) {
  const site = siteOf(slot, owner);
  return {
    ...site,
    ...instantsOfWindow(slot, site.timeZone),
    cutOffAt: cutOffOf(slot.date, site.timeZone),
    geohash: geohashForLocation([site.lat, site.lng]),
    companyId: owner.companyId,
  };
}

export function newSlot(
  { id, settings, place }: Series,
  date: CalendarDate,
  owner: Owner,
  now: Instant,
): Slot {
  return {
    ...settings,
    ...placement({ ...settings, date, place }, owner),
    id: slotIdOf(id, date),
    userId: owner.id,
    seriesId: id,
    date,
    isFirstDate: false,
    place,
    state: 'open',
    endReason: null,
    pendingEndReason: null,
    matchId: null,
    usesWeeklyLimit: false,
    matchesLeft: settings.perWeek,
    hasWaitingPartner: false,
    dueAt: now,
    revision: 0,
    createdAt: now,
  };
}

/** An open slot for each date on which a series asks for one in the next 14 days. */
export function slotsAhead(
  series: Series & Pick<Repeat, 'weekdays' | 'skippedDates'>,
  owner: Owner,
  now: Instant,
): Slot[] {
  const { settings, weekdays, skippedDates } = series;
  return datesAhead(weekdays, settings.startTime, clockAt(siteOf(series, owner), now))
    .filter((date) => !skippedDates.includes(date) && !isAwayOn(date, owner.absences))
    .map((date) => newSlot(series, date, owner, now));
}

export function nextRenewalAt(site: Site, now: Instant): Instant {
  const { date, time } = clockAt(site, now);
  return instantAt(daysAfter(date, time < RENEWAL_TIME ? 0 : 1), RENEWAL_TIME, site.timeZone);
}
