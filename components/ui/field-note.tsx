import { Text } from './text';
import { useAnnouncement } from './useAnnouncement';

type Props = { error?: string; hint?: string };

/** What shows beneath an input: its error, or else its hint. */
export function FieldNote({ error, hint }: Props) {
  useAnnouncement(error);
  const note = error ?? hint;
  if (!note) return null;
  return (
    <Text variant="small" tone={error ? 'danger' : 'muted'}>
      {note}
    </Text>
  );
}
