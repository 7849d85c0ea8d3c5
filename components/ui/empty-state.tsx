import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/palette';
import { space } from '@/constants/tokens';

import { Button, type Action } from './button';
import { Drawing } from './drawing';
import type { IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

type Props = { icon: IconName; tone?: Tone; title: string; message: string; action?: Action };

export function EmptyState({ icon, tone, title, message, action }: Props) {
  return (
    <Column gap="gutter" style={styles.state}>
      <Drawing icon={icon} tone={tone} />
      <Column gap="sm">
        <Text variant="title" role="heading" centered>
          {title}
        </Text>
        <Text variant="callout" tone="muted" centered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} variant="tinted" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
});
