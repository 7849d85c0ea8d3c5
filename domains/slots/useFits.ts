import { isEqual } from 'es-toolkit';
import { useDebounce } from 'use-debounce';

import type { CallInput } from '@/core/calls';
import { useAnswer } from '@/domains/feedback/useCall';

// The count is rate-limited, so it waits for a slider or a stepper to come to rest.
const SETTLE_MS = 600;

/** Roughly how many people fit a draft. There is no band while it is counted or if that fails. */
export function useFits(draft: CallInput<'countFits'> | null) {
  const [asked] = useDebounce(draft, SETTLE_MS, { equalityFn: isEqual });
  const { data, hasFailed, isAsking } = useAnswer('countFits', asked);

  const isCounting = isAsking || !isEqual(asked, draft);
  return { isCounting, band: draft && !isCounting && !hasFailed ? data?.band : undefined };
}
