import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Mark } from '@/components/ui/mark';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';

export function Welcome() {
  return (
    <Column gap="gutter" style={styles.welcome}>
      <Mark size={96} />
      <Column gap="sm">
        <Text variant="display" role="heading" centered>
          Noonish
        </Text>
        <Text tone="muted" centered>
          Lunch or coffee with the colleagues you haven’t met yet.
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
});
