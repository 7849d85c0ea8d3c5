import { useState } from 'react';

import { LoadedScreen } from '@/components/ui/loaded-screen';
import { useSlot } from '@/domains/slots/useSlots';
import type { ScreenProps } from '@/navigation/routes';

import { SlotPage } from './slot-page';
import { SLOT_IS_GONE } from './slotIsGone';

export function SlotScreen({ navigation, route }: ScreenProps<'Slot'>) {
  const slot = useSlot(route.params.slotId);
  // A slot that is deleted here stays on its page until the page has slid away.
  const [shown, setShown] = useState(slot.data);
  if (slot.data && slot.data !== shown) setShown(slot.data);

  return (
    <LoadedScreen from={{ ...slot, data: shown ?? slot.data }} ifGone={SLOT_IS_GONE}>
      {(slot) => <SlotPage slot={slot} navigation={navigation} />}
    </LoadedScreen>
  );
}
