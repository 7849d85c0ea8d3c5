import { LinkRow } from '@/components/ui/rows';
import { useServices } from '@/domains/app/services';
import { showSuccess } from '@/domains/feedback/toasts';
import { useAction } from '@/domains/feedback/useAction';

export function CopyRow({ text, onCopied }: { text: string; onCopied: () => void }) {
  const { copyText } = useServices();
  const copy = useAction(() => copyText(text), {
    onDone() {
      onCopied();
      showSuccess('Message copied');
    },
  });
  return <LinkRow icon="copy" label="Copy this message" onPress={copy.run} />;
}
