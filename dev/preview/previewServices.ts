import { noop } from 'es-toolkit';
import { browserLocalPersistence } from 'firebase/auth';

import { connectToEmulators, SUPPORT_EMAIL } from '@/dev/emulatorConnection';
import { watchInbox } from '@/services/repositories/notices';
import { createPhoneServices, type Services } from '@/services/services';

import { createPreviewLocator } from './locator';
import { otherApps } from './otherApps';
import { PreviewNotifier } from './previewNotifier';
import { shareText } from './shareText';

/** The phone's services, with stand-ins for what a browser lacks. */
export function createPreviewServices(): Services {
  const firebase = connectToEmulators({ persistence: browserLocalPersistence });
  return {
    ...createPhoneServices({
      firebase,
      supportEmail: SUPPORT_EMAIL,
      push: {
        register: () => Promise.resolve('preview'),
        onMessage: (listener, onError) => watchInbox(firebase, listener, onError),
      },
      notifier: new PreviewNotifier(),
    }),
    locator: createPreviewLocator(),
    ...otherApps,
    shareText,
    shareCsv: (_, csv) => shareText(csv),
    isScreenReaderOn: () => Promise.resolve(false),
    setSystemScheme: noop,
  };
}
