import { Linking } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';

export function UpdateScreen() {
  const { firebase } = useServices();
  const openStores = useAction(() => Linking.openURL(`${firebase.webUrl}/update`));

  return (
    <Screen edges={['top', 'bottom']}>
      <EmptyState
        icon="arrow-up-circle"
        title="Update Noonish"
        message="This version no longer works. Your slots, matches and messages are safe."
        action={{ label: 'Get the new version', onPress: openStores.run }}
      />
    </Screen>
  );
}
