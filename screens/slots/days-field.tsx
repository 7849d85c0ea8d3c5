import { ChanceLegend } from '@/components/slots/chance-legend';
import { DateCell } from '@/components/slots/date-cell';
import { HowOften } from '@/components/slots/how-often';
import { WeekdayPicker } from '@/components/slots/weekday-picker';
import { Section } from '@/components/ui/section';
import type { Demand } from '@/core/matching/hints';
import { WEEKDAYS } from '@/core/model/slot';
import { isAwayOn } from '@/core/slots/away';
import { isClosed } from '@/core/slots/closedDays';
import { datesAhead, weekdayOf } from '@/core/slots/dates';
import { toggleDate, toggleWeekday } from '@/core/slots/selection';
import type { CalendarDate } from '@/core/time/types';
import { useCompany } from '@/domains/company/useCompany';
import { useAbsences } from '@/domains/slots/useAvailability';
import { usePlaceChoice } from '@/domains/slots/usePlaceChoice';
import type { PostFormState } from '@/domains/slots/usePostForm';

export function DaysField({ form, demand }: { form: PostFormState; demand: Demand['days'] }) {
  const { settings, selection, clock, change } = form;
  const company = useCompany().data;
  const absences = useAbsences();
  const { position } = usePlaceChoice(settings.placeId);
  const offered = datesAhead(WEEKDAYS, settings.startTime, clock);
  const closedDates = offered.filter((date) => company && isClosed({ ...position, date }, company));

  function noteOn(date: CalendarDate) {
    if (isAwayOn(date, absences)) return 'Away';
    return closedDates.includes(date) ? 'Closed' : undefined;
  }

  const renderDate = (date: CalendarDate) => (
    <DateCell
      key={date}
      date={date}
      kind={settings.kind}
      isToday={date === clock.date}
      isChosen={form.dates.includes(date)}
      note={noteOn(date)}
      chance={demand[date]}
      onPress={() => change(toggleDate(selection, date, offered, clock.date))}
    />
  );

  return (
    <Section title="Days" aside="Next 14 days">
      <WeekdayPicker
        kind={settings.kind}
        weekdays={selection.weekdays}
        onToggle={(weekday) => change(toggleWeekday(selection, weekday, closedDates))}
        renderDates={(weekday) =>
          offered.filter((date) => weekdayOf(date) === weekday).map(renderDate)
        }
      />
      <ChanceLegend shown={Object.values(demand)} />
      <HowOften settings={settings} weekdayCount={selection.weekdays.length} onChange={change} />
    </Section>
  );
}
