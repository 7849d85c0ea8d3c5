import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useColors } from '@/constants/theme';
import { space } from '@/constants/tokens';
import type { OlderItems } from '@/core/pages';

/** Shown where a list has more to load: a spinner, or a way to try again. */
export function MoreToLoad({ what, load, hasFailed }: OlderItems & { what: string }) {
  const colors = useColors();
  if (!hasFailed) {
    return (
      <ActivityIndicator aria-label={`Loading ${what}`} color={colors.muted} style={styles.room} />
    );
  }
  return (
    <Column style={styles.room}>
      <Text variant="small" tone="muted" centered>
        {`Couldn’t load ${what}.`}
      </Text>
      <Button label="Try again" variant="plain" compact onPress={load} />
    </Column>
  );
}

const styles = StyleSheet.create({ room: { padding: space.lg } });
