import { format } from 'date-fns';

import { useTimeFormat } from '@/components/ui/useTimeFormat';
import type { Instant } from '@/core/time/types';

/** An instant as the phone's own clock showed it. */
export function useClockTime(instant: Instant): string {
  return useTimeFormat().time(format(instant, 'HH:mm'));
}
