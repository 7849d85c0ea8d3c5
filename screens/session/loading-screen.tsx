import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useStoredUser } from '@/domains/session/member';
import { useSignOut } from '@/domains/session/useSignOut';

/** Shown between signing in and the first word on who the member is. */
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
