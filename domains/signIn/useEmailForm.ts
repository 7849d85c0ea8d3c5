import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { contracts } from '@/core/calls';
import { useCall } from '@/domains/feedback/useCall';

export function useEmailForm(onCodeSent: (email: string) => void) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(contracts.requestCode.input),
    defaultValues: { email: '' },
  });
  const requestCode = useCall('requestCode', {
    onDone: (_, { email }) => onCodeSent(email),
    onRefused({ code, message }, { email }) {
      // A code went out a moment ago and still works, so the member goes on to enter it.
      if (code === 'already-exists') onCodeSent(email);
      else setError('email', { message });
    },
  });

  return {
    control,
    isPending: requestCode.isPending,
    submit: () => void handleSubmit((input) => requestCode.run(input))(),
  };
}
