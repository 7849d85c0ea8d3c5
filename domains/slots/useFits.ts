import { isEqual } from 'es-toolkit';
import { useDebounce } from 'use-debounce';

import type { CallInput } from '@/core/calls';
import type { SlotSettings } from '@/core/model/slot';
import { problemWith } from '@/core/slots/draft';
import { useAnswer } from '@/domains/feedback/useCall';

// The count is rate-limited, so it waits for a slider or a stepper to come to rest.
const SETTLE_MS = 600;

/** Roughly how many people fit a draft. There is no band while it is counted or if that fails. */
export function useFits(input: CallInput<'countFits'> & { settings: SlotSettings }) {
  const draft = problemWith(input.settings) ? null : input;
  const [asked] = useDebounce(draft, SETTLE_MS, { equalityFn: isEqual });
  const { data, hasFailed, isAsking } = useAnswer('countFits', asked);

  const isCounting = isAsking || !isEqual(asked, draft);
  const demand = draft && !hasFailed ? data : undefined;
  // The marks stay during a count, so that they don't blink at each tap.
  return { isCounting, band: isCounting ? undefined : demand?.band, days: demand?.days ?? {} };
}

export type Fits = ReturnType<typeof useFits>;
