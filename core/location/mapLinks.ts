import type { Position } from '@/core/geo/position';

// Only numbers with a fraction count, as "q=12,+5th+Avenue" and "geo:0,0" stand for addresses.
const LAT = String.raw`(?<lat>-?\d+\.\d+)`;
const LNG = String.raw`(?<lng>-?\d+\.\d+)`;
const COMMA = String.raw`(?:,|%2C)(?:[+ ]|%20)*`;

/** A link can hold both a marked place and the middle of the view, so the places come first. */
const PATTERNS = [
  // Yandex alone puts the longitude first.
  `yandex\\..*[?&]pt=${LNG}${COMMA}${LAT}`,
  `yandex\\..*[?&]ll=${LNG}${COMMA}${LAT}`,
  // Google lists the places that were opened before, and the chosen one last.
  `^.*!3d${LAT}!4d${LNG}`,
  `[?&]mlat=${LAT}&mlon=${LNG}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${LAT}${COMMA}${LNG}`,
  `/(?:place|search)/${LAT}${COMMA}${LNG}`,
  // Kakao may put the place's name first, and Naver gives the two in either order.
  `/link/(?:map|to|roadview)/(?:[^/]*(?:,|%2C))?${LAT}${COMMA}${LNG}`,
  `^(?=.*[?&]lat=${LAT})(?=.*[?&](?:lng|lon)=${LNG})`,
  `geo:${LAT},${LNG}`,
  `[?&](?:ll|center)=${LAT}${COMMA}${LNG}`,
  `/@${LAT},${LNG}`,
  `#map=[\\d.]+/${LAT}/${LNG}`,
  `[?&]cp=${LAT}(?:~|%7E)${LNG}`,
].map((pattern) => new RegExp(pattern, 'i'));

export function isLink(text: string): boolean {
  return /https?:\/\/|geo:|\w\.(com|org|gl)\//i.test(text);
}

export function positionInLink(link: string): Position | null {
  const found = PATTERNS.map((pattern) => pattern.exec(link)?.groups).find(Boolean);
  return found ? { lat: Number(found.lat), lng: Number(found.lng) } : null;
}
