import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo, Appearance } from 'react-native';

import type { PushReceiver } from '@/core/model/push';
import type { Instant } from '@/core/time/types';

import { addToCalendar } from './calendar';
import { createConnectivity, type Connectivity } from './connectivity';
import type { Firebase } from './firebase/connection';
import { locator, type Locator } from './locator';
import { openDirections } from './mapsApp';
import type { Notifier } from './notifier';
import { pickPhoto } from './photoPicker';
import { shareCsv } from './shareCsv';
import { shareText } from './shareText';

/** All that the app touches outside itself. The entry point builds it and hands it in. */
export type Services = {
  firebase: Firebase;
  supportEmail: string;
  now: () => Instant;
  newId: () => string;
  connectivity: Connectivity;
  locator: Locator;
  push: PushReceiver;
  notifier: Notifier;
  pickPhoto: typeof pickPhoto;
  copyText: (text: string) => Promise<unknown>;
  shareText: typeof shareText;
  shareCsv: typeof shareCsv;
  openDirections: typeof openDirections;
  addToCalendar: typeof addToCalendar;
  isScreenReaderOn: () => Promise<boolean>;
  /** Makes the keyboard and the system's own sheets follow the app's theme. */
  setSystemScheme: typeof Appearance.setColorScheme;
};

type Chosen = Pick<Services, 'firebase' | 'supportEmail' | 'push' | 'notifier'>;

export function createPhoneServices(chosen: Chosen): Services {
  return {
    ...chosen,
    now: Date.now,
    newId: randomUUID,
    connectivity: createConnectivity(),
    locator,
    pickPhoto,
    copyText: setStringAsync,
    shareText,
    shareCsv,
    openDirections,
    addToCalendar,
    isScreenReaderOn: () => AccessibilityInfo.isScreenReaderEnabled(),
    setSystemScheme: Appearance.setColorScheme,
  };
}
