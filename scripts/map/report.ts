import { sumBy } from 'es-toolkit';

import type { Venue } from '@/core/model/venue';

import type { BuiltRegion } from './buildRegion';
import { areaKm2 } from './regionBounds';

const row = (count: number, what: string) => `${count.toLocaleString('en').padStart(9)} ${what}`;

function venueRows(venues: Venue[]): string[] {
  const withHours = venues.filter(({ hours }) => hours !== null);
  return [row(venues.length, 'venues'), row(withHours.length, 'of them with weekly opening hours')];
}

export function describeVenueImport(venues: Venue[], folder: string): string {
  return [
    `Wrote to ${folder}:`,
    ...venueRows(venues),
    'Next, seed the venues. The app needs no release. See docs/maps.md.',
  ].join('\n');
}

export function describeImport(
  { bounds, tiles, names, venues, skipped }: BuiltRegion,
  folder: string,
): string {
  const tileCount = sumBy(Object.values(tiles), (ofDetail) => Object.keys(ofDetail).length);
  const addressCount = sumBy(names.addresses, ([, houses]) => houses.length);
  const bundledKb = Math.ceil(Buffer.byteLength(JSON.stringify({ tiles, names })) / 1000);
  return [
    `Wrote ${areaKm2(bounds).toFixed(1)} km² to ${folder}, of which the app bundles ${bundledKb} kB:`,
    row(tileCount, 'tiles'),
    row(names.places.length, 'streets and places to search'),
    row(addressCount, 'addresses'),
    ...venueRows(venues),
    'Skipped:',
    row(skipped.duplicateVenues, 'venues that were mapped twice'),
    row(skipped.namelessVenues, 'venues without a name'),
    row(skipped.outside, 'features outside the bounds'),
    row(skipped.unused, 'features that the map has no use for, such as trees and benches'),
    'Next, seed the venues and release the app. See docs/maps.md.',
  ].join('\n');
}
