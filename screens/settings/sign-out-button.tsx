import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { countOf } from '@/core/text/countOf';
import { useUnsentCount } from '@/domains/chat/useOutbox';
import { useSignOut } from '@/domains/session/useSignOut';

function describeSigningOut(unsentCount: number): string {
  if (unsentCount === 0) {
    return 'This phone forgets your account. Your slots and matches stay, and you can sign in again with a new code.';
  }
  const unsent = countOf(unsentCount, 'message has', 'messages have');
  return `${unsent} not been sent yet, and will be lost if you sign out now.`;
}

export function SignOutButton() {
  const [isAsking, setAsking] = useState(false);
  const unsentCount = useUnsentCount();
  const signOut = useSignOut();

  return (
    <>
      <Button label="Sign out" variant="outline" onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title="Sign out?"
          message={describeSigningOut(unsentCount)}
          confirm={{ label: 'Sign out', onPress: signOut.run, pending: signOut.isPending }}
          destructive={unsentCount > 0}
          closeLabel="Stay signed in"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
