import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { contracts } from '@/core/calls';

import { useCodeRequest, type CodeStep } from './useCodeRequest';

export function useEmailForm(onNext: (step: CodeStep) => void) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(contracts.requestCode.input),
    defaultValues: { email: '' },
  });
  const request = useCodeRequest(onNext, ({ message }) => setError('email', { message }));

  return {
    control,
    isPending: request.isPending,
    submit: () => void handleSubmit((input) => request.run(input))(),
    skipToCode: () => void handleSubmit((input) => onNext(input))(),
  };
}
