import { useRef, useState } from 'react';

import type { Refusal } from '@/core/refusal';
import { CODE_LENGTH, digitsOf, LONG_CODE_LENGTH, RESEND_COOLDOWN_MS } from '@/core/signIn/code';
import { SECOND } from '@/core/time/durations';
import { useServices } from '@/domains/app/services';
import { useNow } from '@/domains/app/useNow';
import { showSuccess } from '@/domains/feedback/toasts';
import { useAction } from '@/domains/feedback/useAction';
import { useCall } from '@/domains/feedback/useCall';
import { call } from '@/services/firebase/requests';
import { startSession } from '@/services/repositories/auth';

import type { CodeStep } from './useCodeRequest';

/** The right code signs in. With `onConfirmed` the member is signed in already, and stays so. */
export function useCodeForm({ email, sentLength }: CodeStep, onConfirmed?: () => void) {
  const { firebase } = useServices();
  const now = useNow(SECOND);
  const [sent, setSent] = useState(sentLength ? { length: sentLength, at: now } : null);
  const [{ code, error }, setEntry] = useState<{ code: string; error?: string }>({ code: '' });
  const showRefusal = ({ message }: Refusal) => setEntry({ code: '', error: message });

  // A code works once, so a retry goes on with the token that the first try got.
  const token = useRef<string>(null);
  const verify = useAction(
    async (code: string) => {
      token.current ??= (await call(firebase, 'verifyCode', { email, code })).token;
      if (!onConfirmed) await startSession(firebase, token.current);
    },
    { onDone: onConfirmed, onRefused: showRefusal },
  );

  const resend = useCall('requestCode', {
    onRefused: showRefusal,
    onDone({ codeLength }) {
      setSent({ length: codeLength, at: now });
      setEntry({ code: '' });
      showSuccess('We sent you a new code.');
    },
  });

  function changeCode(typed: string) {
    const digits = digitsOf(typed).slice(0, sent?.length ?? LONG_CODE_LENGTH);
    if (verify.isPending || digits === code) return;
    setEntry({ code: digits });
    if (digits.length === sent?.length) verify.run(digits);
  }

  return {
    wasSent: sent !== null,
    codeLength: sent?.length ?? (code.length > CODE_LENGTH ? LONG_CODE_LENGTH : CODE_LENGTH),
    code,
    error,
    changeCode,
    submit: () => verify.run(code),
    isPending: verify.isPending,
    resend: () => resend.run({ email }),
    isResending: resend.isPending,
    secondsToResend: sent ? Math.ceil((sent.at + RESEND_COOLDOWN_MS - now) / SECOND) : 0,
  };
}

export type CodeForm = ReturnType<typeof useCodeForm>;
