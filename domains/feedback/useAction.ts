import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { Refusal } from '@/core/refusal';
import { reportError } from '@/domains/diagnostics/reportError';
import { Unreachable } from '@/services/firebase/requests';

import { countInputs, showFailure, showLastingFailure, withdrawRetry } from './toasts';

export type ActionOptions<Input, Result> = {
  onDone?: (result: Result, input: Input) => void;
  /** Shows a refusal in its place, such as beside a field. Otherwise it is a toast. */
  onRefused?: (refusal: Refusal, input: Input) => void;
};

/**
 * The one way to run what a member asked for. `isPending` drives the spinner, and a failure brings
 * a toast, which offers Retry for as long as this is the last thing that the member did.
 */
export function useAction<Input = void, Result = void>(
  perform: (input: Input) => Promise<Result>,
  { onDone, onRefused }: ActionOptions<Input, Result> = {},
) {
  const { mutate, isPending, isError } = useMutation({
    mutationFn: perform,
    onMutate: countInputs,
    onSuccess: (result, input) => onDone?.(result, input),
    onError(error, input, inputsAtStart) {
      const show = countInputs() === inputsAtStart ? showFailure : showLastingFailure;
      const retry = () => run(input);
      if (error instanceof Refusal) {
        if (onRefused) onRefused(error, input);
        else show(error.message);
      } else if (error instanceof Unreachable) {
        show('Couldn’t reach Noonish.', retry);
      } else {
        reportError(error);
        show('Something went wrong in Noonish.', retry);
      }
    },
  });
  const run: (input: Input) => void = mutate;
  // A sheet or a dialog can close without a tap, and takes its Retry along.
  useEffect(() => (isError ? withdrawRetry : undefined), [isError]);

  return { run, isPending };
}
