import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { createNotifier } from '@/services/notifier';
import { createPushReceiver } from '@/services/pushReceiver';
import { createPhoneServices, type Services } from '@/services/services';

import { connectToEmulators, SUPPORT_EMAIL } from './emulatorConnection';

/** The phone's real services, on the emulators of the machine that serves the bundle. */
export function createDevPhoneServices(): Services {
  const firebase = connectToEmulators({
    persistence: getReactNativePersistence(AsyncStorage),
    host: Constants.expoConfig?.hostUri?.split(':')[0],
  });
  return createPhoneServices({
    firebase,
    supportEmail: SUPPORT_EMAIL,
    push: createPushReceiver(firebase),
    notifier: createNotifier(),
  });
}
