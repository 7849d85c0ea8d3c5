import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/constants/theme';
import { space } from '@/constants/tokens';

const EVENTS = {
  confirmed: { icon: 'checkmark-circle', tone: 'success' },
  kept: { icon: 'arrow-undo', tone: 'muted' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
} as const;

export function DaySeparator({ day }: { day: string }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.centered}>
      <View style={styles.rule} />
      <Text variant="eyebrow" tone="muted" role="heading">
        {day}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

type LineProps = { event?: keyof typeof EVENTS; text: string; isOutdated?: boolean };

export function SystemLine({ event, text, isOutdated }: LineProps) {
  const styles = useStyles();
  return (
    <Row style={styles.centered}>
      <Pill label={text} {...(event && !isOutdated && EVENTS[event])} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  centered: { justifyContent: 'center', paddingVertical: space.xs },
  rule: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
