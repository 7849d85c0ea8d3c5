import { useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { showSuccess } from '@/domains/feedback/toasts';
import { useStoredUser } from '@/domains/session/member';
import { useSignOut } from '@/domains/session/useSignOut';
import { useSupport } from '@/domains/settings/useSupport';
import type { ScreenProps } from '@/navigation/routes';

const SUSPENDED = {
  title: 'Your account is suspended',
  message: 'Noonish has paused your access. If this is a mistake, write to us.',
};

const REMOVED = {
  title: 'Your access has ended',
  message: 'Your company’s admin has removed you from Noonish, and can also restore you.',
};

export function LockedOutScreen({ navigation }: ScreenProps<'LockedOut'>) {
  const { data: user } = useStoredUser();
  const support = useSupport();
  const { run: signOut, isPending } = useSignOut();

  useEffect(() => {
    if (user !== null) return;
    signOut();
    // Shown once this screen has gone, or it would go with the session.
    return () => showSuccess('Your account is deleted.');
  }, [signOut, user]);

  const signOutButton = (
    <Button label="Sign out" variant="outline" pending={isPending} onPress={signOut} />
  );

  if (!user || user.status === 'deleting') {
    return (
      <Screen edges={['top', 'bottom']}>
        <EmptyState
          icon="hourglass"
          title="Deleting your account"
          message="This takes a moment, and finishes even if you close the app."
        />
        {signOutButton}
      </Screen>
    );
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <EmptyState
        icon="lock-closed"
        {...(user.status === 'suspended' ? SUSPENDED : REMOVED)}
        action={{ label: 'Contact support', onPress: support.write }}
      />
      <Column gap="md">
        {signOutButton}
        <Button
          label="Delete account"
          variant="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Column>
    </Screen>
  );
}
