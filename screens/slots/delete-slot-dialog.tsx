import { useState } from 'react';

import { ScopeControl } from '@/components/slots/scope-control';
import { Dialog } from '@/components/ui/dialog';
import type { Scope } from '@/core/calls/slots';
import type { Slot } from '@/core/model/slot';
import { showFailure, showSuccess } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';
import { useSeries } from '@/domains/slots/useSlots';

type Props = { slot: Slot; onDeleted: () => void; onClose: () => void };

export function DeleteSlotDialog({ slot, onDeleted, onClose }: Props) {
  const series = useSeries(slot);
  const [scope, setScope] = useState<Scope>('date');
  const isOpen = slot.state === 'open';
  const deletion = useCall('deleteSlot', {
    onDone() {
      showSuccess(scope === 'series' ? 'Slots deleted' : 'Slot deleted');
      onDeleted();
    },
    onRefused({ message }) {
      showFailure(message);
      onClose();
    },
  });

  return (
    <Dialog
      title="Delete this slot?"
      message={
        isOpen
          ? 'It has no match yet, so this doesn’t count as a cancellation.'
          : 'This takes it off your list.'
      }
      confirm={{
        label: 'Delete',
        pending: deletion.isPending,
        onPress: () => deletion.run({ slotId: slot.id, scope }),
      }}
      destructive
      closeLabel="Keep it"
      onClose={onClose}
    >
      {isOpen && series.hasMore && (
        <ScopeControl slot={slot} series={series} scope={scope} onChange={setScope} />
      )}
    </Dialog>
  );
}
