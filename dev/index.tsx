import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { App } from '@/bootstrap/app';

import { createPreviewServices } from './preview/previewServices';

async function loadServices() {
  if (Platform.OS === 'web') return createPreviewServices();
  // Only now, because expo-notifications warns in a browser as soon as it is imported.
  const { createDevPhoneServices } = await import('./phoneServices');
  return createDevPhoneServices();
}

const DevApp = lazy(async () => {
  const services = await loadServices();
  return { default: () => <App services={services} /> };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
