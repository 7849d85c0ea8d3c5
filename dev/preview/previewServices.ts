import { noop } from 'es-toolkit';
import { browserLocalPersistence } from 'firebase/auth';

import { connectToEmulators, SUPPORT_EMAIL } from '@/dev/emulatorConnection';
import { createPhoneServices, type Services } from '@/services/services';

import { createPreviewLocator } from './locator';

/** The phone's services, with stand-ins for what a browser lacks. */
export function createPreviewServices(): Services {
  const firebase = connectToEmulators({ persistence: browserLocalPersistence });
  return {
    ...createPhoneServices(firebase, SUPPORT_EMAIL),
    locator: createPreviewLocator(),
    setSystemScheme: noop,
  };
}
