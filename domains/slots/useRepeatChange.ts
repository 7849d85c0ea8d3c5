import { showSuccess } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';

const DONE = { start: 'Routine started', stop: 'Routine stopped', resume: 'Routine resumed' };

/** The props of a button that starts, stops or resumes the repeat of a series. */
export function useRepeatChange(repeatId: string, change: keyof typeof DONE, onDone?: () => void) {
  const { run, isPending } = useCall('changeRepeat', {
    onDone() {
      showSuccess(DONE[change]);
      onDone?.();
    },
  });
  return { pending: isPending, onPress: () => run({ repeatId, change }) };
}
