import { useMutation } from '@tanstack/react-query';

import { Refusal } from '@/core/refusal';
import { reportError } from '@/domains/diagnostics/reportError';
import { Unreachable } from '@/services/firebase/requests';

import { showFailure } from './toasts';

export type ActionOptions<Input, Result> = {
  onDone?: (result: Result, input: Input) => void;
  /** Shows a refusal in its place, such as beside a field. Otherwise it is a toast. */
  onRefused?: (refusal: Refusal, input: Input) => void;
};

/**
 * The one way to run what a member asked for: `isPending` drives the spinner, and a failure
 * brings a toast whose Retry runs the action again with the same input.
 */
export function useAction<Input = void, Result = void>(
  perform: (input: Input) => Promise<Result>,
  { onDone, onRefused = ({ message }) => showFailure(message) }: ActionOptions<Input, Result> = {},
) {
  const { mutate, isPending } = useMutation({
    mutationFn: perform,
    onSuccess: (result, input) => onDone?.(result, input),
    onError(error, input) {
      const retry = () => run(input);
      if (error instanceof Refusal) {
        onRefused(error, input);
      } else if (error instanceof Unreachable) {
        showFailure('Couldn’t reach Noonish.', retry);
      } else {
        reportError(error);
        showFailure('That didn’t work.', retry);
      }
    },
  });
  const run: (input: Input) => void = mutate;

  return { run, isPending };
}
