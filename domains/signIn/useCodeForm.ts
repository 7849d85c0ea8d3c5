import { useRef, useState } from 'react';

import type { Refusal } from '@/core/refusal';
import { CODE_LENGTH, digitsOf, RESEND_COOLDOWN_MS } from '@/core/signIn/code';
import { SECOND } from '@/core/time/durations';
import { useServices } from '@/domains/app/services';
import { useNow } from '@/domains/app/useNow';
import { showSuccess } from '@/domains/feedback/toasts';
import { useAction } from '@/domains/feedback/useAction';
import { useCall } from '@/domains/feedback/useCall';
import { call } from '@/services/firebase/requests';
import { startSession } from '@/services/repositories/auth';

export function useCodeForm(email: string) {
  const { firebase } = useServices();
  const now = useNow(SECOND);
  const [sentAt, setSentAt] = useState(now);
  const [{ code, error }, setEntry] = useState<{ code: string; error?: string }>({ code: '' });
  const showRefusal = ({ message }: Refusal) => setEntry({ code: '', error: message });

  // A code works once, so a retry goes on with the token that the first try got.
  const token = useRef<string>(null);
  const verify = useAction(
    async (code: string) => {
      token.current ??= (await call(firebase, 'verifyCode', { email, code })).token;
      await startSession(firebase, token.current);
    },
    { onRefused: showRefusal },
  );

  const resend = useCall('requestCode', {
    onRefused: showRefusal,
    onDone() {
      setSentAt(now);
      setEntry({ code: '' });
      showSuccess('A new code is on its way.');
    },
  });

  function changeCode(typed: string) {
    const digits = digitsOf(typed).slice(0, CODE_LENGTH);
    if (verify.isPending || digits === code) return;
    setEntry({ code: digits });
    if (digits.length === CODE_LENGTH) verify.run(digits);
  }

  return {
    code,
    error,
    changeCode,
    submit: () => verify.run(code),
    isPending: verify.isPending,
    resend: () => resend.run({ email }),
    isResending: resend.isPending,
    secondsToResend: Math.max(0, Math.ceil((sentAt + RESEND_COOLDOWN_MS - now) / SECOND)),
  };
}
