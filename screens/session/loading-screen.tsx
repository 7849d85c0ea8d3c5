import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useStoredUser } from '@/domains/session/member';
import { useSignOut } from '@/domains/session/useSignOut';

/** Shown after signing in, until the member's document has loaded. */
export function LoadingScreen() {
  const user = useStoredUser();
  const signOut = useSignOut();

  return (
    <Screen>
      <Loaded from={user}>{() => null}</Loaded>
      {user.hasFailed && <Button label="Sign out" variant="plain" onPress={signOut.run} />}
    </Screen>
  );
}
