import { useNavigation } from '@react-navigation/native';

import { LinkRow, SwitchRow } from '@/components/ui/rows';
import type { Slot } from '@/core/model/slot';
import { describeRepeat } from '@/core/slots/wording';
import { useRepeatChange } from '@/domains/slots/useRepeatChange';
import { useSeries } from '@/domains/slots/useSlots';

/** Leads to a slot's routine, or offers to make one of its series. */
export function RepeatRow({ slot }: { slot: Slot }) {
  const navigation = useNavigation();
  const { repeat } = useSeries(slot);
  const start = useRepeatChange(slot.seriesId, 'start');

  return repeat ? (
    <LinkRow
      icon="repeat"
      tone={slot.kind}
      label={describeRepeat(repeat)}
      detail="Part of a routine."
      onPress={() => navigation.navigate('Routine', { repeatId: repeat.id })}
    />
  ) : (
    <SwitchRow
      icon="repeat"
      tone={slot.kind}
      label="Repeat every week"
      detail={start.pending ? 'Starting…' : 'Keeps the next 14 days filled.'}
      value={false}
      onChange={start.onPress}
    />
  );
}
