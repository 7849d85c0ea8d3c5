const ROUND_DISTANCES_M = [5000, 2000, 1000, 500, 200, 100, 50, 20];

/** The longest round distance that fits in so many points, for scale bars and distance rings. */
export function roundDistanceWithin(points: number, metresPerPoint: number): number {
  return ROUND_DISTANCES_M.find((metres) => metres <= points * metresPerPoint) ?? 10;
}
