import { noop } from 'es-toolkit';
import { browserLocalPersistence } from 'firebase/auth';

import { connectToEmulators, SUPPORT_EMAIL } from '@/dev/emulatorConnection';
import { FakeNotifier } from '@/dev/fakeNotifier';
import { FakePush } from '@/dev/fakePush';
import { createPhoneServices, type Services } from '@/services/services';

import { createPreviewLocator } from './locator';
import { otherApps } from './otherApps';
import { shareText } from './shareText';

/** The phone's services, with stand-ins for what a browser lacks. */
export function createPreviewServices(): Services {
  const firebase = connectToEmulators({ persistence: browserLocalPersistence });
  return {
    ...createPhoneServices({
      firebase,
      supportEmail: SUPPORT_EMAIL,
      push: new FakePush(),
      notifier: new FakeNotifier(),
    }),
    locator: createPreviewLocator(),
    ...otherApps,
    shareText,
    isScreenReaderOn: () => Promise.resolve(false),
    setSystemScheme: noop,
  };
}
