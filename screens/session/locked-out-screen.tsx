import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/domains/app/services';
import { useSignOut } from '@/domains/session/useSignOut';

export function LockedOutScreen() {
  const { supportEmail } = useServices();
  const signOut = useSignOut();

  return (
    <Screen edges={['top', 'bottom']}>
      <EmptyState
        icon="lock-closed"
        title="Your access has ended"
        message={`If this is a mistake, ask your company’s admin or write to ${supportEmail}.`}
        action={{ label: 'Sign out', onPress: signOut.run, pending: signOut.isPending }}
      />
    </Screen>
  );
}
