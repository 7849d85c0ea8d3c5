import type { Repeat } from '@/core/model/slot';
import { showSuccess } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';

const DONE = { stop: 'Repeat stopped', resume: 'Repeat resumed' };

/** The props of a button that stops or resumes a repeat. */
export function useRepeatChange({ id: repeatId }: Repeat, change: keyof typeof DONE) {
  const { run, isPending } = useCall('changeRepeat', { onDone: () => showSuccess(DONE[change]) });
  return { pending: isPending, onPress: () => run({ repeatId, change }) };
}
