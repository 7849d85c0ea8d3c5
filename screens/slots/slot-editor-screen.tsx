import { useLayoutEffect } from 'react';

import { LoadedScreen } from '@/components/ui/loaded-screen';
import type { Slot } from '@/core/model/slot';
import { datesAhead, weekdayOf } from '@/core/slots/dates';
import { settingsOf } from '@/core/slots/draft';
import { NO_DAYS, withOnlyDate } from '@/core/slots/selection';
import type { CalendarDate } from '@/core/time/types';
import { useNow } from '@/domains/app/useNow';
import { useLocalClock } from '@/domains/slots/useLocalClock';
import { useSlot } from '@/domains/slots/useSlots';
import { useLeaveSaved } from '@/navigation/leave-guard';
import type { ScreenProps } from '@/navigation/routes';

import { EditForm } from './edit-form';
import { PostForm } from './post-form';
import { SLOT_IS_GONE } from './slotIsGone';

type CopyProps = { slot: Slot; date?: CalendarDate; onSaved: () => void };

/** The same slot on one date. If that has passed, it is the same weekday's next date. */
function CopyForm({ slot, date = slot.date, onSaved }: CopyProps) {
  const clock = useLocalClock(useNow(), slot.placeId);
  const next = datesAhead([weekdayOf(date)], slot.startTime, clock).find((other) => other >= date);
  const selection = next ? withOnlyDate(NO_DAYS, next, clock.date) : NO_DAYS;
  return <PostForm preset={{ ...settingsOf(slot), ...selection }} onSaved={onSaved} />;
}

export function SlotEditorScreen({ navigation, route }: ScreenProps<'SlotEditor'>) {
  const { editId, copyId, date } = route.params ?? {};
  const slot = useSlot(editId ?? copyId);
  const leave = useLeaveSaved();

  useLayoutEffect(() => {
    if (editId) navigation.setOptions({ title: 'Edit slot' });
  }, [editId, navigation]);

  if (!editId && !copyId) return <PostForm preset={{}} onSaved={leave} />;
  return (
    <LoadedScreen from={slot} ifGone={SLOT_IS_GONE}>
      {(slot) =>
        editId ? (
          <EditForm slot={slot} onSaved={leave} />
        ) : (
          <CopyForm slot={slot} date={date} onSaved={leave} />
        )
      }
    </LoadedScreen>
  );
}
