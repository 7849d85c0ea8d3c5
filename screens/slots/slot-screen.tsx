import { useState } from 'react';

import { MissingSlot } from '@/components/slots/missing-slot';
import { useSlot } from '@/domains/slots/useSlots';
import type { ScreenProps } from '@/navigation/routes';

import { SlotPage } from './slot-page';

export function SlotScreen({ navigation, route }: ScreenProps<'Slot'>) {
  const slot = useSlot(route.params.slotId);
  // A slot that is deleted here stays on its page until the page has slid away.
  const [shown, setShown] = useState(slot.data);
  if (slot.data && slot.data !== shown) setShown(slot.data);

  return shown ? <SlotPage slot={shown} navigation={navigation} /> : <MissingSlot from={slot} />;
}
