import { format, parseISO } from 'date-fns';
import { compact, upperFirst } from 'es-toolkit';

import { describeDistance, walkingMinutes } from '@/core/geo/wording';
import type { Diet } from '@/core/model/diet';
import type { NearbyVenue, Venue } from '@/core/model/venue';
import { weekdayOf } from '@/core/slots/dates';
import { formatTime } from '@/core/time/format';
import type { CalendarDate, ClockTime } from '@/core/time/types';

import { CATEGORIES } from './categories';
import { spansOn } from './hours';
import type { PlaceOption } from './options';

export const DIET_NAMES: Record<Diet, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  halal: 'Halal',
  kosher: 'Kosher',
  gluten_free: 'Gluten-free',
};

/** Such as "Café" or "Restaurant · Sushi, Japanese". */
export function describeCategory({ category, cuisines }: Venue): string {
  const { name } = CATEGORIES[category];
  const served = cuisines.slice(0, 2).map(upperFirst).join(', ');
  return served ? `${name} · ${served}` : name;
}

export function titleOf(place: PlaceOption): string {
  const englishName = place.source === 'map' && place.englishName;
  return englishName ? `${place.name} (${englishName})` : place.name;
}

/** The second line of a place's row. */
export function describeOption(place: PlaceOption): string {
  if (place.source === 'typed') return 'Recent';
  if (place.source === 'company') return compact([place.office.name, place.note]).join(' · ');
  const parts = [
    place.isRecent && 'Recent',
    describeDistance(place.distanceM),
    describeCategory(place),
  ];
  return compact(parts).join(' · ');
}

export function describeWalk(metres: number): string {
  return `About ${walkingMinutes(metres)} min on foot · ${describeDistance(metres)}`;
}

/** The hours on the day of the meal, such as "Open on Mondays 17:00–23:00". */
export function describeHours(
  { hours, isClosed }: NearbyVenue,
  meal: { date: CalendarDate; time: ClockTime },
  is24Hour: boolean,
): string {
  if (!hours) return 'Opening hours not known';
  const days = `${format(parseISO(meal.date), 'EEEE')}s`;
  const written = (time: ClockTime) => formatTime(time, is24Hour);
  const spans = spansOn(hours, weekdayOf(meal.date)).map(({ startTime, endTime }) =>
    startTime === endTime ? 'all day' : `${written(startTime)}–${written(endTime)}`,
  );
  if (spans.length === 0) return `Closed on ${days}`;
  const open = `Open on ${days} ${spans.join(', ')}`;
  return isClosed ? `Closed at ${written(meal.time)}\n${open}` : open;
}

export function describeDataAge({ dataDate }: Venue): string {
  const date = dataDate ? format(parseISO(dataDate), 'MMMM yyyy') : 'date not known';
  return `From OpenStreetMap, ${date}. It may have changed.`;
}
