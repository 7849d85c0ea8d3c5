import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { DIETS, type Diet } from '@/core/model/diet';
import type { Venue } from '@/core/model/venue';
import { tidyLine } from '@/core/text/tidy';
import type { CalendarDate } from '@/core/time/types';

import { venueCategoryOf } from './classify';
import type { Tags } from './feature';
import { rounded } from './listings';
import { weeklyHoursOf } from './openingHours';
import type { Site } from './survey';

function cuisinesOf({ cuisine = '' }: Tags): string[] {
  const cuisines = cuisine.toLowerCase().replaceAll('_', ' ').split(/[;,]/).map(tidyLine);
  return uniq(cuisines).filter((name) => name !== '');
}

function dietsOf(tags: Tags): Diet[] {
  const serves = (diet: Diet) =>
    ['yes', 'only'].includes(tags[`diet:${diet}`] ?? '') || cuisinesOf(tags).includes(diet);
  return DIETS.filter((diet) => serves(diet) || (diet === 'vegetarian' && serves('vegan')));
}

function addressOf({ 'addr:street': street, 'addr:housenumber': number = '' }: Tags) {
  return street ? tidyLine(`${street} ${number}`) : null;
}

const webAddressSchema = z.httpUrl();

/** Anybody can edit the map and a phone opens this link, so only a web address is kept. */
function websiteOf(tags: Tags): string | null {
  const [written = ''] = (tags.website ?? tags['contact:website'] ?? '').trim().split(/[;\s]/);
  const link = written.includes(':') ? written : `https://${written}`;
  return webAddressSchema.safeParse(link).data ?? null;
}

export function listVenues(sites: Site[], dataDate: CalendarDate | null): Venue[] {
  return sites.flatMap(({ id, name, english, position, tags }) => {
    const category = venueCategoryOf(tags);
    if (!category) return [];
    const [lat, lng] = rounded(position);
    return {
      id,
      name,
      englishName: english || null,
      category,
      cuisines: cuisinesOf(tags),
      diets: dietsOf(tags),
      hours: weeklyHoursOf(tags.opening_hours),
      address: addressOf(tags),
      website: websiteOf(tags),
      dataDate,
      lat,
      lng,
    };
  });
}
