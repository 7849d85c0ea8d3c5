import { CodeCells } from '@/components/signIn/code-cells';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useCodeForm } from '@/domains/signIn/useCodeForm';
import type { ScreenProps } from '@/navigation/routes';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const { email } = route.params;
  const form = useCodeForm(email);

  return (
    <Screen footer={<Button label="Sign in" pending={form.isPending} onPress={form.submit} />}>
      <Heading
        eyebrow="Sign in"
        title="Check your inbox"
        message={`We sent a six-digit code to ${email}.`}
      />
      <CodeCells code={form.code} error={form.error} onChange={form.changeCode} />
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
