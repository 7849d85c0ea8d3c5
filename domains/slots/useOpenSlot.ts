import { useQuery } from '@tanstack/react-query';

import type { Slot, SlotSettings } from '@/core/model/slot';
import { Refusal } from '@/core/refusal';
import { settingsOf } from '@/core/slots/draft';
import { ALREADY_TAKEN, INVITATION } from '@/core/slots/wording';
import { useServices } from '@/domains/app/services';
import { showFailure, showSuccess } from '@/domains/feedback/toasts';
import { useAction } from '@/domains/feedback/useAction';
import { useCall } from '@/domains/feedback/useCall';
import { call } from '@/services/firebase/requests';

/** Why a slot is still open, and what its owner can do about it. */
export function useOpenSlot(slot: Slot) {
  const { firebase, shareText } = useServices();
  const edit = useCall('editSlot', {
    onDone: ({ outcome }) =>
      outcome === 'clash' ? showFailure(ALREADY_TAKEN) : showSuccess('Slot changed'),
  });
  const { data, error, refetch } = useQuery({
    // The whole slot is the key, as any change to it makes the last answer stale.
    queryKey: ['explainSlot', slot],
    queryFn: () => call(firebase, 'explainSlot', { slotId: slot.id }),
    enabled: !edit.isPending,
  });
  const invite = useAction(() => shareText(INVITATION));

  return {
    explanation: data,
    failure: error && (error instanceof Refusal ? error.message : 'Couldn’t check just now.'),
    askAgain: () => void refetch(),
    isApplying: edit.isPending,
    apply: (change: Partial<SlotSettings>) =>
      edit.run({ slotId: slot.id, scope: 'date', settings: { ...settingsOf(slot), ...change } }),
    invite: () => invite.run(),
  };
}
