import { RangeCalendar } from '@/components/slots/range-calendar';
import { Button } from '@/components/ui/button';
import { ChoiceRow, type Choice } from '@/components/ui/choice-row';
import { Dialog } from '@/components/ui/dialog';
import { Heading } from '@/components/ui/heading';
import { IconButton } from '@/components/ui/icon-button';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { InfoRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import type { ClosedDay, Company } from '@/core/model/company';
import { describePlans } from '@/core/slots/wording';
import { formatDate } from '@/core/time/format';
import { useNow } from '@/domains/app/useNow';
import { useClosedDayForm } from '@/domains/company/useClosedDayForm';
import { useCompany } from '@/domains/company/useCompany';
import { useCall } from '@/domains/feedback/useCall';
import { useLocalClock } from '@/domains/slots/useLocalClock';

function ClosedDayRow({ day, where = 'A deleted office' }: { day: ClosedDay; where?: string }) {
  const { run, isPending } = useCall('removeClosedDay');
  const date = formatDate(day.date);
  return (
    <InfoRow icon="calendar-clear" label={date} detail={where}>
      <IconButton
        icon="trash-outline"
        label={`Remove ${date}`}
        variant="outline"
        pending={isPending}
        onPress={() => run(day)}
      />
    </InfoRow>
  );
}

function ClosedDays({ company }: { company: Company }) {
  const form = useClosedDayForm();
  const { date: today } = useLocalClock(useNow());
  const { date, preview } = form;
  const plans = preview && describePlans(preview.matches, preview.openSlots);
  const places: Choice<string | null>[] = [
    { value: null, label: 'The whole company', icon: 'earth' },
    ...company.offices.map(({ id, name }) => ({
      value: id,
      label: name,
      icon: 'business' as const,
    })),
  ];

  return (
    <Screen
      footer={
        <Button
          label={date ? `Close ${formatDate(date)}` : 'Choose a day to close'}
          disabled={!date}
          {...form.check}
        />
      }
    >
      <Heading
        eyebrow={company.name}
        title="Holidays"
        message="Routines skip these days. Members can still post on one by choice."
      />
      {company.closedDays.length > 0 && (
        <RowGroup>
          {company.closedDays.map((day) => (
            <ClosedDayRow
              key={[day.date, day.officeId].join()}
              day={day}
              where={places.find(({ value }) => value === day.officeId)?.label}
            />
          ))}
        </RowGroup>
      )}
      <Section title="Add a day">
        {company.offices.length > 0 && (
          <RowGroup>
            <ChoiceRow
              label="Closed for"
              options={places}
              value={form.officeId}
              onChange={form.setOfficeId}
            />
          </RowGroup>
        )}
        <RangeCalendar
          today={today}
          range={date ? { from: date, to: date } : null}
          onPick={form.setDate}
        />
      </Section>
      {preview && (
        <Dialog
          title={`Close ${formatDate(preview.day.date)}?`}
          message={
            plans
              ? `This ends ${plans}. It counts against nobody.`
              : 'Nobody has plans for that day yet.'
          }
          confirm={{ label: 'Close this day', ...form.close }}
          destructive={plans !== ''}
          closeLabel="Keep it open"
          onClose={form.dismissPreview}
        />
      )}
    </Screen>
  );
}

export function ClosedDaysScreen() {
  return (
    <LoadedScreen from={useCompany()}>{(company) => <ClosedDays company={company} />}</LoadedScreen>
  );
}
