import type { Position } from '@/core/geo/position';

/** Walking directions in Apple Maps. */
export function appleMapsLink({ lat, lng }: Position): string {
  return `maps://?daddr=${lat},${lng}&dirflg=w`;
}

/** A named pin, which every maps app on Android opens. */
export function geoLink({ lat, lng }: Position, name: string): string {
  // Brackets enclose the name, and encodeURIComponent leaves those inside it as they are.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}
