import { useNavigation } from '@react-navigation/native';

import { DayCard } from '@/components/home/day-card';
import { NoSlots } from '@/components/home/no-slots';
import { SlotLink } from '@/components/home/slot-link';
import { SlotRow } from '@/components/slots/slot-row';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { useIs24Hour } from '@/constants/clock';
import { activeMatches, agendaOf, type AgendaDay } from '@/core/home/agenda';
import { describeSlot } from '@/core/home/wording';
import { partnersOf, type Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import type { Instant } from '@/core/time/types';
import { useAccount } from '@/domains/session/account';
import { useAbsences } from '@/domains/slots/useAvailability';
import { useRepeats } from '@/domains/slots/useSlots';

import { NextMeal } from './next-meal';
import { RoutineChips } from './routine-chips';

type Props = { slots: Slot[]; matches: Match[]; now: Instant };

/** Each meal once: the next match as a card, and then every other slot under its day. */
export function Agenda({ slots, matches, now }: Props) {
  const navigation = useNavigation();
  const reader = { userId: useAccount().userId, now, is24Hour: useIs24Hour() };
  const hasRoutineOrAbsence = (useRepeats().data ?? []).length + useAbsences().length > 0;
  const [nextMatch] = activeMatches(matches, now);
  const nextSlot = slots.find(({ matchId }) => matchId === nextMatch?.id);
  const { upcoming, ended } = agendaOf(
    slots.filter((slot) => slot !== nextSlot),
    now,
  );
  const isEmpty = !nextMatch && upcoming.length + ended.length === 0;
  const open = ({ id: slotId }: Slot) => navigation.navigate('Slot', { slotId });

  function renderSlot(slot: Slot) {
    const match = matches.find(({ id }) => id === slot.matchId);
    return (
      <SlotRow
        key={slot.id}
        slot={slot}
        {...describeSlot(slot, matches, reader)}
        partners={match && partnersOf(match, reader.userId)}
        onPress={() => open(slot)}
      />
    );
  }
  const renderDay = ({ date, slots }: AgendaDay) => (
    <DayCard key={date} date={date} now={now}>
      {slots.map(renderSlot)}
    </DayCard>
  );

  return (
    <>
      {nextMatch && (
        <Column>
          <NextMeal key={nextMatch.id} match={nextMatch} />
          {nextSlot && <SlotLink slot={nextSlot} onPress={() => open(nextSlot)} />}
        </Column>
      )}
      {(!isEmpty || hasRoutineOrAbsence) && (
        <Section title="Your days">
          <RoutineChips />
          {upcoming.map(renderDay)}
        </Section>
      )}
      {ended.length > 0 && <Section title="Ended">{ended.map(renderDay)}</Section>}
      {isEmpty && <NoSlots />}
    </>
  );
}
