import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';

import { matchIdIn } from '@/core/links';
import { reportError } from '@/domains/diagnostics/reportError';

import { useDestinations } from './useDestinations';

// The link waits here and not in the navigation container's `linking`, because signing in
// replaces that container, and the chat's screen doesn't exist until set-up is over.
const useWaitingLink = create<{ matchId?: string }>(() => ({}));

function receive(url?: string | null): void {
  if (url) useWaitingLink.setState({ matchId: matchIdIn(url) });
}

/** Hears the link that started the app and each later one, whether or not anybody is signed in. */
export function useIncomingLinks(): void {
  useEffect(() => {
    Linking.getInitialURL().then(receive).catch(reportError);
    const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  }, []);
}

export function useLinkedChat(): void {
  const { matchId } = useWaitingLink();
  const open = useEffectEvent(useDestinations().open);

  useEffect(() => {
    if (!matchId) return;
    open({ screen: 'Chat', matchId });
    useWaitingLink.setState({ matchId: undefined });
  }, [matchId]);
}
