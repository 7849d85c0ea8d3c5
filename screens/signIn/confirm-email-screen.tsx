import { useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { CONFIRM_EVERY_DAYS } from '@/core/signIn/confirmation';
import { showSuccess } from '@/domains/feedback/toasts';
import { useMember } from '@/domains/session/member';
import { useCodeForm } from '@/domains/signIn/useCodeForm';
import { useCodeRequest, type CodeStep } from '@/domains/signIn/useCodeRequest';
import { useLeaveSaved } from '@/navigation/leave-guard';

import { CodePage } from './code-page';

function EnterCode({ step }: { step: CodeStep }) {
  const leave = useLeaveSaved();
  const form = useCodeForm(step, () => {
    leave();
    showSuccess('Your work email is confirmed.');
  });
  return <CodePage email={step.email} form={form} action="Confirm" />;
}

export function ConfirmEmailScreen() {
  const { email } = useMember();
  const [step, setStep] = useState<CodeStep>();
  const [error, setError] = useState<string>();
  const request = useCodeRequest(setStep, ({ message }) => setError(message));
  if (step) return <EnterCode step={step} />;

  const footer = (
    <>
      <Button
        label="Email me a code"
        pending={request.isPending}
        onPress={() => request.run({ email })}
      />
      <Button
        label="I already have a code"
        variant="plain"
        compact
        onPress={() => setStep({ email })}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        icon="mail"
        title="Do you still work here?"
        message={`Noonish checks ${email} every ${CONFIRM_EVERY_DAYS} days, so that people meet only current colleagues.`}
      />
      {error && <Banner tone="danger" icon="warning" message={error} />}
    </Screen>
  );
}
