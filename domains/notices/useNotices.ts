import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/domains/app/services';
import { reportUnlessDenied } from '@/domains/diagnostics/reportError';
import { useMatches } from '@/domains/matches/useMatches';
import { useMember } from '@/domains/session/member';
import { useSlots } from '@/domains/slots/useSlots';
import { savePushToken } from '@/services/repositories/notices';

import { useLinkedChat } from './chatLinks';
import { useBanners } from './useBanners';
import { useDestinations } from './useDestinations';
import { usePushToken } from './usePushToken';
import { useReminders } from './useReminders';

function useSavedToken(token: string | null | undefined) {
  const { firebase } = useServices();
  const member = useMember();
  // Only a change on this phone saves it, or two phones would overwrite each other's token for ever.
  const save = useEffectEvent((pushToken: string | null) => {
    if (pushToken === member.pushToken) return;
    savePushToken(firebase, member.id, pushToken).catch(reportUnlessDenied);
  });

  useEffect(() => {
    if (token !== undefined) save(token);
  }, [token]);
}

function useTaps() {
  const { notifier } = useServices();
  const open = useEffectEvent(useDestinations().open);
  useEffect(() => notifier.onTap((destination) => open(destination)), [notifier]);
}

export function useNotices(): void {
  const { data: matches } = useMatches();
  const { data: slots } = useSlots();
  // The phone asks once there is something to notify of, so that the reason is clear.
  const token = usePushToken(Boolean(slots?.length || matches?.length));

  useSavedToken(token);
  useBanners(Boolean(token));
  useReminders(matches, token);
  useTaps();
  useLinkedChat();
}
