import { useState } from 'react';

import { RangeCalendar } from '@/components/slots/range-calendar';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Heading } from '@/components/ui/heading';
import { InfoRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { describeAway, describePlans } from '@/core/slots/wording';
import { useAwayForm } from '@/domains/slots/useAwayForm';
import { LeaveGuard, useLeaveSaved } from '@/navigation/leave-guard';

import { CancellationWarning } from './cancellation-warning';

export function AwayScreen() {
  const [isConfirming, setConfirming] = useState(false);
  const form = useAwayForm(useLeaveSaved());
  const { away, cancelledMatches, isSaving } = form;
  const plans = describePlans(cancelledMatches, form.clearedSlots);
  const effect = plans ? `This clears ${plans}.` : 'You have nothing planned then.';

  const footer =
    away && !form.hasChanges ? (
      <Button label="I’m back" variant="tinted" pending={isSaving} onPress={form.comeBack} />
    ) : (
      <Button
        label="Mark as away"
        disabled={!away}
        pending={isSaving}
        onPress={cancelledMatches > 0 ? () => setConfirming(true) : form.save}
      />
    );

  return (
    <Screen footer={footer}>
      <Heading
        eyebrow="Time off"
        title="Days away"
        message="Nobody is matched with you on these days. Repeats resume by themselves."
      />
      <RangeCalendar today={form.today} range={away} onPick={form.pick} />
      <RowGroup>
        <InfoRow
          icon="airplane"
          label={away ? describeAway(away) : 'No days chosen'}
          detail={away ? effect : 'Tap your first day away, then your last.'}
        />
      </RowGroup>
      {isConfirming && (
        <Dialog
          title="You have plans then"
          message={`${effect} The people you were to meet will be told.`}
          confirm={{ label: 'Cancel and mark as away', pending: isSaving, onPress: form.save }}
          destructive
          closeLabel="Keep my plans"
          onClose={() => setConfirming(false)}
        >
          <CancellationWarning />
        </Dialog>
      )}
      <LeaveGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}
