import { Linking } from 'react-native';

import { useServices } from '@/domains/app/services';
import { showFailure } from '@/domains/feedback/toasts';

export function useSupport() {
  const { supportEmail } = useServices();

  function write() {
    Linking.openURL(`mailto:${supportEmail}`).catch(() =>
      showFailure(`This phone has no mail app. Write to ${supportEmail}.`),
    );
  }

  return { email: supportEmail, write };
}
