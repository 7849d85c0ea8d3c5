import { IconButton } from '@/components/ui/icon-button';
import { InfoRow } from '@/components/ui/rows';
import type { Absence } from '@/core/model/user';
import { describeAway } from '@/core/slots/wording';
import { showSuccess } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';

export function AbsenceRow({ absence }: { absence: Absence }) {
  const end = useCall('endAbsence', { onDone: () => showSuccess('Absence removed') });
  const days = describeAway(absence);

  return (
    <InfoRow icon="airplane" label={days}>
      <IconButton
        icon="trash-outline"
        label={`Remove ${days}`}
        variant="outline"
        pending={end.isPending}
        onPress={() => end.run({ absence })}
      />
    </InfoRow>
  );
}
