import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { Instant } from '@/core/time/types';

import { createConnectivity, type Connectivity } from './connectivity';
import type { Firebase } from './firebase/connection';
import { locator, type Locator } from './locator';
import { pickPhoto } from './photoPicker';

/** All that the app touches outside itself. The entry point builds it and hands it in. */
export type Services = {
  firebase: Firebase;
  supportEmail: string;
  now: () => Instant;
  newId: () => string;
  connectivity: Connectivity;
  locator: Locator;
  pickPhoto: typeof pickPhoto;
  /** Makes the keyboard and the system's own sheets follow the app's theme. */
  setSystemScheme: typeof Appearance.setColorScheme;
};

export function createPhoneServices(firebase: Firebase, supportEmail: string): Services {
  return {
    firebase,
    supportEmail,
    now: Date.now,
    newId: randomUUID,
    connectivity: createConnectivity(),
    locator,
    pickPhoto,
    setSystemScheme: Appearance.setColorScheme,
  };
}
