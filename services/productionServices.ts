import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { requireSettings } from '@/core/settings';

import { connectFirebase } from './firebase/connection';
import { createNotifier } from './notifier';
import { createPushReceiver } from './pushReceiver';
import { createPhoneServices, type Services } from './services';

export function createProductionServices(): Services {
  // Expo writes these into the bundle, and finds them only where they are spelled out.
  const settings = requireSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  });
  const app = initializeApp({
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  const firebase = connectFirebase(app, getReactNativePersistence(AsyncStorage));
  return createPhoneServices({
    firebase,
    supportEmail: settings.EXPO_PUBLIC_SUPPORT_EMAIL,
    push: createPushReceiver(firebase),
    notifier: createNotifier(),
  });
}
