import { addDays, format, parseISO } from 'date-fns';
import { attempt, isEqual, range } from 'es-toolkit';
import OpeningHours from 'opening_hours';

import type { WeeklyHours } from '@/core/model/venue';
import { DAY_STARTS_AT } from '@/core/venues/hours';

// A rule for holidays can't be read without a country. Any will do, as only these weeks are looked
// at: one in each season, and none with a holiday or a clock change there.
const ANY_COUNTRY = { lat: 52.5, lon: 13.4, address: { country_code: 'de', state: 'Berlin' } };
const MONDAYS = ['2027-01-18', '2027-04-19', '2027-07-12', '2027-11-15'];

/** Null if the venue may or may not be open at some time, as with "by appointment". */
function hoursOfWeek(rules: OpeningHours, monday: string): WeeklyHours | null {
  const start = parseISO(`${monday}T${DAY_STARTS_AT}`);
  const days = range(7).map((day) =>
    rules.getOpenIntervals(addDays(start, day), addDays(start, day + 1)),
  );
  if (days.flat().some(([, , isUnknown]) => isUnknown)) return null;
  return days.map((spans) =>
    spans.map(([from, to]) => `${format(from, 'HH:mm')}-${format(to, 'HH:mm')}`).join(','),
  );
}

/** Hours that can't be read, or that change with the season, count as not known. */
export function weeklyHoursOf(tag: string | undefined): WeeklyHours | null {
  if (!tag) return null;
  const [, weeks] = attempt(() => {
    const rules = new OpeningHours(tag, ANY_COUNTRY);
    return MONDAYS.map((monday) => hoursOfWeek(rules, monday));
  });
  const [week, ...others] = weeks ?? [];
  const isEverOpen = week?.some((day) => day !== '');
  return week && isEverOpen && others.every((other) => isEqual(other, week)) ? week : null;
}
