import { locationOf } from '@/core/location/ownLocation';
import { useCompany } from '@/domains/company/useCompany';
import { showSuccess } from '@/domains/feedback/toasts';
import { useSaveLocation } from '@/domains/location/useOwnLocation';
import { useMember } from '@/domains/session/member';
import { useLeaveSaved } from '@/navigation/leave-guard';
import type { ScreenProps } from '@/navigation/routes';

import { PositionPicker } from './position-picker';

export function LocationPickerScreen({ route }: ScreenProps<'LocationPicker'>) {
  const location = locationOf(useMember());
  const { start, problem } = route.params ?? {};
  const offices = useCompany().data?.offices;
  const leave = useLeaveSaved();
  const save = useSaveLocation(() => {
    showSuccess('Location pinned');
    // The first location ends set-up, which closes this screen by itself.
    if (location) leave();
  });

  return (
    <PositionPicker
      start={start ?? location?.position}
      isRough={start ? problem !== undefined : location?.isRough}
      problem={problem}
      offices={offices}
      confirmLabel="Pin this location"
      pending={save.isPending}
      onPick={(position, { isRough }) => save.run({ position, source: 'manual', isRough })}
    />
  );
}
