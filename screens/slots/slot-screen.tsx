import { LoadedScreen } from '@/components/ui/loaded-screen';
import { useSlot } from '@/domains/slots/useSlots';
import type { ScreenProps } from '@/navigation/routes';
import { useFrozenWhenLeft } from '@/navigation/useFrozenWhenLeft';

import { SlotPage } from './slot-page';
import { SLOT_IS_GONE } from './slotIsGone';

export function SlotScreen({ navigation, route }: ScreenProps<'Slot'>) {
  return (
    <LoadedScreen from={useFrozenWhenLeft(useSlot(route.params.slotId))} ifGone={SLOT_IS_GONE}>
      {(slot) => <SlotPage slot={slot} navigation={navigation} />}
    </LoadedScreen>
  );
}
