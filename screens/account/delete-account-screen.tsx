import { useEffect, useState } from 'react';

import { ConfirmDeletion } from '@/components/account/confirm-deletion';
import { DeletionEffects } from '@/components/account/deletion-effects';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { RowGroup, SwitchRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { useCall } from '@/domains/feedback/useCall';
import { useStoredUser } from '@/domains/session/member';
import type { ScreenProps } from '@/navigation/routes';

import { OnlyAdminWarning } from './only-admin-warning';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const [erasesMessages, setErasesMessages] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const deletion = useCall('deleteAccount');
  const { data: user } = useStoredUser();
  const hasBegun = user?.status === 'deleting';

  // From there on the locked-out screen shows the progress, and signs out at the end.
  useEffect(() => {
    if (hasBegun) navigation.goBack();
  }, [hasBegun, navigation]);

  return (
    <Screen
      footer={<Button label="Delete my account" variant="danger" onPress={() => setAsking(true)} />}
    >
      <Heading eyebrow="Your account" title="Leave Noonish" message="This can’t be undone." />
      {user?.isAdmin && user.status === 'active' && <OnlyAdminWarning />}
      <DeletionEffects erasesMessages={erasesMessages} />
      <RowGroup>
        <SwitchRow
          label="Erase my messages too"
          detail="They are removed from every chat, for everyone."
          value={erasesMessages}
          onChange={setErasesMessages}
        />
      </RowGroup>
      {isAsking && (
        <ConfirmDeletion
          isPending={deletion.isPending}
          onConfirm={() => deletion.run({ erasesMessages })}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
