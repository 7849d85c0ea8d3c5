import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { PushReceiver } from '@/core/model/push';
import { storedValue } from '@/storage/storedValue';

import type { Firebase } from './firebase/connection';
import { CHANNEL_ID } from './notifier';
import { watchInbox } from './repositories/notices';

const installationId = storedValue('installationId', z.string());

/** Runs once for an installation, so that nobody is asked again after saying no. */
async function askPermission(): Promise<string> {
  // Android 13 shows no prompt until the app has a channel.
  if (Platform.OS === 'android') {
    // If this fails, as is reported for Expo Go, the library uses a channel of its own.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Matches, messages and plans',
      importance: Notifications.AndroidImportance.HIGH,
    }).catch(console.error);
  }
  await Notifications.requestPermissionsAsync();
  const id = randomUUID();
  await installationId.write(id);
  return id;
}

/** Push without a vendor: the running app listens to the member's inbox in Firestore. */
export function createPushReceiver(firebase: Firebase): PushReceiver {
  return {
    async register() {
      const id = (await installationId.read()) ?? (await askPermission());
      const { granted } = await Notifications.getPermissionsAsync();
      return granted ? id : null;
    },
    onMessage: (listener, onError) => watchInbox(firebase, listener, onError),
  };
}
