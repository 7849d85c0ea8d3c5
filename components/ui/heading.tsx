import { Column } from './layout';
import { Text } from './text';

type Props = { eyebrow: string; title: string; message?: string };

/** How a screen opens. */
export function Heading({ eyebrow, title, message }: Props) {
  return (
    <Column gap="sm">
      <Text variant="eyebrow" tone="primary">
        {eyebrow}
      </Text>
      <Text variant="display" role="heading">
        {title}
      </Text>
      {message && <Text tone="muted">{message}</Text>}
    </Column>
  );
}
