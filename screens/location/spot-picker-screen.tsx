import { spotOf } from '@/core/location/spot';
import { useCompany } from '@/domains/company/useCompany';
import { showSuccess } from '@/domains/feedback/toasts';
import { useSaveSpot } from '@/domains/location/useSpot';
import { useMember } from '@/domains/session/member';
import { useLeaveSaved } from '@/navigation/leave-guard';
import type { ScreenProps } from '@/navigation/routes';

import { PositionPicker } from './position-picker';

export function SpotPickerScreen({ route }: ScreenProps<'SpotPicker'>) {
  const spot = spotOf(useMember());
  const offices = useCompany().data?.offices;
  const leave = useLeaveSaved();
  const save = useSaveSpot(() => {
    showSuccess('Spot pinned');
    // The first spot ends set-up, which closes this screen by itself.
    if (spot) leave();
  });

  return (
    <PositionPicker
      start={route.params?.start ?? spot?.position ?? offices?.[0]}
      problem={route.params?.problem}
      offices={offices}
      confirmLabel="Pin this spot"
      pending={save.isPending}
      onPick={(position) => save.run({ position, source: 'manual' })}
    />
  );
}
