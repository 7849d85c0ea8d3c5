import { useNavigation } from '@react-navigation/native';

import { DayCard } from '@/components/home/day-card';
import { NoSlots } from '@/components/home/no-slots';
import { SlotRow } from '@/components/slots/slot-row';
import { Section } from '@/components/ui/section';
import { agendaOf, type AgendaDay } from '@/core/home/agenda';
import { describeSlot } from '@/core/home/wording';
import type { Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import type { Instant } from '@/core/time/types';
import { useRepeats } from '@/domains/slots/useSlots';

import { Routine } from './routine';

type Props = { slots: Slot[]; matches: Match[]; now: Instant };

export function Agenda({ slots, matches, now }: Props) {
  const navigation = useNavigation();
  const repeats = useRepeats().data ?? [];
  const { upcoming, ended } = agendaOf(slots, now);

  const renderDay = ({ date, slots }: AgendaDay) => (
    <DayCard key={date} date={date} now={now}>
      {slots.map((slot) => (
        <SlotRow
          key={slot.id}
          slot={slot}
          detail={describeSlot(slot, matches)}
          onPress={() => navigation.navigate('Slot', { slotId: slot.id })}
        />
      ))}
    </DayCard>
  );

  return (
    <>
      {upcoming.length > 0 && <Section title="Your slots">{upcoming.map(renderDay)}</Section>}
      {ended.length > 0 && <Section title="Ended">{ended.map(renderDay)}</Section>}
      {upcoming.length + ended.length === 0 && <NoSlots />}
      {upcoming.length + repeats.length > 0 && <Routine repeats={repeats} />}
    </>
  );
}
