import { CodeCells } from '@/components/signIn/code-cells';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { CODE_LENGTH } from '@/core/signIn/code';
import type { CodeForm } from '@/domains/signIn/useCodeForm';

type Props = { email: string; form: CodeForm; action: string };

function describeCode({ wasSent, codeLength }: CodeForm, email: string): string {
  if (!wasSent) return `Enter the newest code that you got at ${email}.`;
  if (codeLength === CODE_LENGTH) return `We sent a six-digit code to ${email}.`;
  return `We sent a code to ${email}. It has ${codeLength} digits, because many wrong codes were tried today.`;
}

export function CodePage({ email, form, action }: Props) {
  return (
    <Screen footer={<Button label={action} pending={form.isPending} onPress={form.submit} />}>
      <Heading eyebrow={action} title="Check your inbox" message={describeCode(form, email)} />
      <CodeCells
        code={form.code}
        length={form.codeLength}
        error={form.error}
        onChange={form.changeCode}
      />
      {form.secondsToResend > 0 ? (
        <Text variant="callout" tone="muted" centered>
          You can ask for a new code in {form.secondsToResend} s.
        </Text>
      ) : (
        <Button
          label="Send a new code"
          variant="tinted"
          compact
          pending={form.isResending}
          onPress={form.resend}
        />
      )}
    </Screen>
  );
}
