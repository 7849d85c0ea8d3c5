import { useLayoutEffect } from 'react';

import { LoadedScreen } from '@/components/ui/loaded-screen';
import { useSlot } from '@/domains/slots/useSlots';
import { useLeaveSaved } from '@/navigation/leave-guard';
import type { ScreenProps } from '@/navigation/routes';

import { EditForm } from './edit-form';
import { PostForm } from './post-form';
import { SLOT_IS_GONE } from './slotIsGone';

export function SlotEditorScreen({ navigation, route }: ScreenProps<'SlotEditor'>) {
  const { editId, copyId } = route.params ?? {};
  const slot = useSlot(editId ?? copyId);
  const leave = useLeaveSaved();

  useLayoutEffect(() => {
    if (editId) navigation.setOptions({ title: 'Edit slot' });
  }, [editId, navigation]);

  if (!editId) return <PostForm original={slot.data ?? null} onSaved={leave} />;
  return (
    <LoadedScreen from={slot} ifGone={SLOT_IS_GONE}>
      {(slot) => <EditForm slot={slot} onSaved={leave} />}
    </LoadedScreen>
  );
}
