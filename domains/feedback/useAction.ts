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

const UNREACHABLE = 'Couldn’t reach Noonish.';
const FAULT = 'Something went wrong in Noonish.';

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
      if (error instanceof Refusal)
        return onRefused ? onRefused(error, input) : show(error.message);

      if (!(error instanceof Unreachable)) reportError(error);
      show(error instanceof Unreachable ? UNREACHABLE : FAULT, () => run(input));
    },
  });
  const run: (input: Input) => void = mutate;
  // A sheet or a dialog can close without a tap, and takes its Retry along.
  useEffect(() => (isError ? withdrawRetry : undefined), [isError]);

  return { run, isPending };
}
