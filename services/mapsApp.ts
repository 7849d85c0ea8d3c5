import { Linking, Platform } from 'react-native';

import type { Position } from '@/core/geo/position';
import { appleMapsLink, geoLink } from '@/core/matches/directions';

/** Hands a place to the phone's own maps app. */
export async function openDirections(position: Position, name: string): Promise<void> {
  await Linking.openURL(Platform.OS === 'ios' ? appleMapsLink(position) : geoLink(position, name));
}
