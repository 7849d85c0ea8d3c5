import { useQuery } from '@tanstack/react-query';

import { clockAtOffset, type LocalClock } from '@/core/slots/dates';
import { MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import { useServices } from '@/domains/app/services';
import { useMember } from '@/domains/session/member';
import { call } from '@/services/firebase/requests';

/** Reads an instant on the wall clock at the location: the phone's own, until the server has said. */
export function useLocalClock(instant: Instant, placeId: string | null = null): LocalClock {
  const { firebase } = useServices();
  const { data } = useQuery({
    queryKey: ['readSpotClock', useMember().timeZone, placeId],
    queryFn: () => call(firebase, 'readSpotClock', { placeId }),
    staleTime: 10 * MINUTE,
  });
  return clockAtOffset(instant, data?.utcOffsetMinutes ?? -new Date(instant).getTimezoneOffset());
}
