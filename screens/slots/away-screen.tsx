import { sortBy } from 'es-toolkit';

import { RangeCalendar } from '@/components/slots/range-calendar';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FieldNote } from '@/components/ui/field-note';
import { Heading } from '@/components/ui/heading';
import { InfoRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { describeMeal } from '@/core/matches/wording';
import { describeAway, describePlans } from '@/core/slots/wording';
import { formatDate } from '@/core/time/format';
import { useAccount } from '@/domains/session/account';
import { useAbsences, useBanNotice } from '@/domains/slots/useAvailability';
import { useAwayForm } from '@/domains/slots/useAwayForm';
import { LeaveGuard, useLeaveSaved } from '@/navigation/leave-guard';

import { AbsenceRow } from './absence-row';
import { CancellationWarning } from './cancellation-warning';

function Absences() {
  const absences = useAbsences();
  const isBanned = useBanNotice() !== null;
  if (absences.length === 0) return null;

  return (
    <Section title="You’re away">
      <RowGroup>
        {absences.map((absence) => (
          <AbsenceRow key={`${absence.from} ${absence.to}`} absence={absence} />
        ))}
      </RowGroup>
      <FieldNote
        hint={
          isBanned
            ? 'While posting is paused, removing one gives no slots back.'
            : 'Removing one gives you its slots back.'
        }
      />
    </Section>
  );
}

export function AwayScreen() {
  const { userId } = useAccount();
  const form = useAwayForm(useLeaveSaved());
  const { away, shownMatches, isSaving } = form;
  const plans = describePlans(form.cancelledMatches, form.clearedSlots);
  const effect = plans ? `This clears ${plans}.` : 'You have nothing planned then.';

  const footer = (
    <>
      <Text variant="small" tone="muted" centered>
        {away ? `${describeAway(away)}. ${effect}` : 'Tap your first day away, then your last.'}
      </Text>
      <Button label="Mark as away" disabled={!away} pending={isSaving} onPress={form.submit} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Heading
        eyebrow="Time off"
        title="Days away"
        message="Nobody is matched with you on these days. Routines continue after them."
      />
      <Absences />
      <RangeCalendar today={form.today} range={away} onPick={form.pick} />
      {shownMatches.length > 0 && (
        <Dialog
          title="You have plans then"
          message="These are cancelled, and the people you were to meet will be told."
          confirm={{ label: 'Cancel and mark as away', pending: isSaving, onPress: form.save }}
          destructive
          closeLabel="Keep my plans"
          onClose={form.keepPlans}
        >
          <RowGroup>
            {sortBy(shownMatches, ['meetsAt']).map((match) => (
              <InfoRow
                key={match.id}
                label={describeMeal(match, userId)}
                detail={formatDate(match.date)}
              />
            ))}
          </RowGroup>
          <CancellationWarning />
        </Dialog>
      )}
      <LeaveGuard hasChanges={away !== null} />
    </Screen>
  );
}
