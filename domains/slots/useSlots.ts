import { useMemo } from 'react';

import type { Repeat, Slot } from '@/core/model/slot';
import type { Remote } from '@/core/remote';
import { listedSlots, openInSeries } from '@/core/slots/listing';
import { useServices } from '@/domains/app/services';
import { useNow } from '@/domains/app/useNow';
import { useLive } from '@/domains/live/useLive';
import { useAccount } from '@/domains/session/account';
import { repeatsFeed, slotsFeed } from '@/services/repositories/slots';

export function useSlots(): Remote<Slot[]> {
  const now = useNow();
  const stored = useLive(slotsFeed(useServices().firebase, useAccount().userId, now));
  const data = useMemo(() => stored.data && listedSlots(stored.data, now), [stored.data, now]);
  return { ...stored, data };
}

/** One of the member's slots, or null once it is no longer listed. */
export function useSlot(slotId: string | undefined): Remote<Slot | null> {
  const slots = useSlots();
  return { ...slots, data: slots.data && (slots.data.find(({ id }) => id === slotId) ?? null) };
}

export function useRepeats() {
  return useLive(repeatsFeed(useServices().firebase, useAccount().userId));
}

/** One of the member's repeats, or null once it is stopped. */
export function useRepeat(repeatId: string): Remote<Repeat | null> {
  const repeats = useRepeats();
  return {
    ...repeats,
    data: repeats.data && (repeats.data.find(({ id }) => id === repeatId) ?? null),
  };
}

/** What else a change to a slot's whole series would reach. */
export function useSeries(slot: Slot) {
  const openSlots = openInSeries(useSlots().data ?? [], slot);
  const repeat = useRepeats().data?.find(({ id }) => id === slot.seriesId);
  return { openSlots, repeat, hasMore: openSlots.length > 1 || repeat !== undefined };
}
