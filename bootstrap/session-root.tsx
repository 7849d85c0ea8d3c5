import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { PhotoLoaderContext } from '@/components/ui/avatar';
import { useServices } from '@/domains/app/services';
import { noteInput } from '@/domains/feedback/toasts';
import { useClearedNotifications } from '@/domains/notices/useClearedNotifications';
import { usePhotoLoader } from '@/domains/profile/usePhotoLoader';
import { AccountContext, type Account } from '@/domains/session/account';
import { MemberContext, useStoredUser } from '@/domains/session/member';
import { useIsOutdated } from '@/domains/session/useIsOutdated';
import { flowOf, type Session } from '@/navigation/flow';
import { FlowStack } from '@/navigation/stack';
import { useNavigationTheme } from '@/navigation/useNavigationTheme';

import { MemberTasks } from './member-tasks';
import { createQueryClient } from './queryClient';
import { UpdateScreen } from './update-screen';

function Navigation({ session }: { session: Session }) {
  const theme = useNavigationTheme();
  const flow = flowOf(session);
  useClearedNotifications(useServices().notifier, flow === 'signIn' || flow === 'lockedOut');

  return (
    <NavigationContainer theme={theme} onStateChange={noteInput}>
      <FlowStack flow={flow} />
      {flow === 'main' && <MemberTasks />}
    </NavigationContainer>
  );
}

function SignedIn() {
  const { data: user } = useStoredUser();
  const loadPhoto = usePhotoLoader();
  if (useIsOutdated()) return <UpdateScreen />;

  return (
    <MemberContext value={user ?? null}>
      <PhotoLoaderContext value={loadPhoto}>
        <Navigation session={{ isSignedIn: true, user }} />
      </PhotoLoaderContext>
    </MemberContext>
  );
}

export function SessionRoot({ account }: { account: Account | null }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={account}>
        {account ? <SignedIn /> : <Navigation session={{ isSignedIn: false }} />}
      </AccountContext>
    </QueryClientProvider>
  );
}
