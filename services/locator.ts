import { TimeoutError, withTimeout } from 'es-toolkit';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import type { Access, Fix, LocationProblem } from '@/core/location/fix';
import { SECOND } from '@/core/time/durations';

export type Locator = {
  /** Never shows a prompt. */
  checkAccess: () => Promise<Access>;
  /** Shows the system's prompt, where the system still allows one. */
  requestAccess: () => Promise<Access>;
  /** Null when the phone finds no position in time. */
  readFix: () => Promise<Fix | null>;
  /** Opens the page of the system's settings where the problem can be fixed. */
  openSettings: (problem: LocationProblem) => Promise<void>;
};

const REQUEST_TIMEOUT_MS = 15 * SECOND;

/** How both systems say that they have no position to give. */
const noPosition = z.object({ code: z.string().regex(/^ERR_(CURRENT_)?LOCATION_/) });

async function accessBy(permission: () => Promise<LocationPermissionResponse>): Promise<Access> {
  // This comes first, as iOS calls every app denied while location services are off.
  if (!(await hasServicesEnabledAsync())) return 'servicesOff';
  const { granted, canAskAgain, ios, android } = await permission();
  if (!granted) return canAskAgain ? 'denied' : 'blocked';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export const locator: Locator = {
  checkAccess: () => accessBy(getForegroundPermissionsAsync),
  requestAccess: () => accessBy(requestForegroundPermissionsAsync),

  async readFix() {
    const options = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false };
    try {
      const { coords } = await withTimeout(
        () => getCurrentPositionAsync(options),
        REQUEST_TIMEOUT_MS,
      );
      const position = { lat: coords.latitude, lng: coords.longitude };
      return { position, accuracyM: coords.accuracy };
    } catch (error) {
      if (error instanceof TimeoutError || noPosition.safeParse(error).success) return null;
      throw error;
    }
  },

  openSettings: (problem) =>
    problem === 'servicesOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
