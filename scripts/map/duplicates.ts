import { groupBy } from 'es-toolkit';

import { distanceM } from '@/core/geo/position';
import { nameKey } from '@/core/text/tidy';

import type { Site } from './survey';

/** Further apart than this, places of one name are branches of a chain. */
const SAME_PLACE_M = 50;
/** A station is mapped once for each line that stops there. */
const SAME_STATION_M = 250;

function isSame(a: Site, b: Site): boolean {
  return (
    distanceM(a.position, b.position) <= (a.kind === 'station' ? SAME_STATION_M : SAME_PLACE_M)
  );
}

function mergeSameNames(namesakes: Site[]): Site[] {
  const kept: Site[] = [];
  for (const site of namesakes) {
    const twin = kept.find((other) => isSame(site, other));
    if (twin) {
      twin.english ||= site.english;
      twin.acrossM = Math.max(twin.acrossM, site.acrossM);
      twin.tags = { ...site.tags, ...twin.tags };
    } else {
      kept.push({ ...site });
    }
  }
  return kept;
}

/** A place is often mapped twice, as a point and as its building. What either knows is kept. */
export function mergeDuplicates(sites: Site[]): Site[] {
  const byName = groupBy(sites, ({ kind, name }) => `${kind} ${nameKey(name)}`);
  return Object.values(byName).flatMap(mergeSameNames);
}
