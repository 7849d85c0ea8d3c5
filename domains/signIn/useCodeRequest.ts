import type { Refusal } from '@/core/refusal';
import { useCall } from '@/domains/feedback/useCall';

/** `sentLength` is the length of the code that has just been sent, if one has. */
export type CodeStep = { email: string; sentLength?: number };

export function useCodeRequest(onNext: (step: CodeStep) => void, show: (refusal: Refusal) => void) {
  return useCall('requestCode', {
    onDone: ({ codeLength }, { email }) => onNext({ email, sentLength: codeLength }),
    onRefused(refusal, { email }) {
      // The code that they asked for a moment ago still works, so they go on to enter it.
      if (refusal.code === 'already-exists') onNext({ email });
      else show(refusal);
    },
  });
}
