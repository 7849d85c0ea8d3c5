import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Slot, SlotSettings } from '@/core/model/slot';
import { Refusal } from '@/core/refusal';
import { settingsOf } from '@/core/slots/draft';
import { ALREADY_TAKEN } from '@/core/slots/wording';
import { useServices } from '@/domains/app/services';
import { showFailure } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';
import { call } from '@/services/firebase/requests';

/** Why a slot is still open, and what its owner can do about it. */
export function useOpenSlot(slot: Slot) {
  const { firebase } = useServices();
  const [wasChanged, setChanged] = useState(false);
  const edit = useCall('editSlot', {
    onDone: ({ outcome }) => (outcome === 'clash' ? showFailure(ALREADY_TAKEN) : setChanged(true)),
  });
  const { data, error, refetch } = useQuery({
    // The whole slot is the key, as any change to it makes the last answer stale.
    queryKey: ['explainSlot', slot],
    queryFn: () => call(firebase, 'explainSlot', { slotId: slot.id }),
    enabled: !edit.isPending,
  });

  return {
    explanation: data,
    wasChanged,
    failure: error && (error instanceof Refusal ? error.message : 'Couldn’t check just now.'),
    askAgain: () => void refetch(),
    isApplying: edit.isPending,
    apply: (change: Partial<SlotSettings>) =>
      edit.run({ slotId: slot.id, scope: 'date', settings: { ...settingsOf(slot), ...change } }),
  };
}
