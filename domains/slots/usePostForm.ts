import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { scopedId } from '@/core/model/id';
import type { SlotSettings } from '@/core/model/slot';
import { isAwayOn } from '@/core/slots/away';
import { datesAhead } from '@/core/slots/dates';
import { dropHiddenSettings, settingsOf } from '@/core/slots/draft';
import { NO_DAYS, type Selection } from '@/core/slots/selection';
import { countOf } from '@/core/text/countOf';
import { useServices } from '@/domains/app/services';
import { useNow } from '@/domains/app/useNow';
import { showSuccess } from '@/domains/feedback/toasts';
import { useMember } from '@/domains/session/member';

import { useLastPost } from './useLastPost';
import { useLocalClock } from './useLocalClock';
import { useSaveSlots } from './useSaveSlots';
import { useUsualSettings } from './useUsualSettings';

export type PostDraft = SlotSettings & Selection & { repeats: boolean };

/** New slots, which start from the member's defaults and whatever is `preset`. */
export function usePostForm(
  preset: Partial<PostDraft>,
  onPosted: () => void,
  { remembers = true } = {},
) {
  const { newId } = useServices();
  const member = useMember();
  const usual = useUsualSettings();
  const lastPost = useLastPost();
  const [changes, setChanges] = useState<Partial<PostDraft>>({});
  const [seriesId, setSeriesId] = useState(newId);

  const initial: PostDraft = { ...usual.defaults, ...NO_DAYS, repeats: false, ...preset };
  const draft = { ...initial, ...changes };
  const { weekdays, skippedDates, repeats } = draft;
  const settings = dropHiddenSettings(settingsOf(draft), weekdays);
  const clock = useLocalClock(useNow(), settings.placeId);

  const input = {
    seriesId,
    settings,
    weekdays,
    skippedDates,
    repeats,
    matchesFirstDateAtOnce: true,
  };
  const saving = useSaveSlots('postSlots', input, (dates) => {
    if (remembers) usual.remember(settings, changes);
    lastPost.setSeriesId(scopedId(member.id, seriesId));
    showSuccess(`${countOf(dates.length, 'slot')} posted`);
    onPosted();
  });

  return {
    ...saving,
    settings,
    selection: { weekdays, skippedDates },
    repeats,
    clock,
    seriesId,
    dates: datesAhead(weekdays, settings.startTime, clock).filter(
      (date) => !skippedDates.includes(date) && !isAwayOn(date, member.absences),
    ),
    change: (change: Partial<PostDraft>) => {
      setChanges((earlier) => ({ ...earlier, ...change }));
      // Only the very same draft is a retry. Under the old id, a changed one could be reported as saved.
      setSeriesId(newId());
    },
    hasChanges: !isEqual(draft, initial),
  };
}

export type PostFormState = ReturnType<typeof usePostForm>;
