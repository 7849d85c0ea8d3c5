import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useColors } from '@/constants/theme';
import { radius } from '@/constants/tokens';
import type { FitBand } from '@/core/matching/hints';

const BARS_LIT: Record<FitBand, number> = { none: 0, maybe: 0, few: 1, several: 2, many: 3 };

/** Signal bars for how many people fit, beside a sentence. */
export function FitMeter({ band = 'none', text }: { band?: FitBand; text: string }) {
  const colors = useColors();

  return (
    <Row style={styles.meter}>
      <View aria-hidden style={styles.bars}>
        {[1, 2, 3].map((bar) => {
          const backgroundColor = bar <= BARS_LIT[band] ? colors.success : colors.border;
          return <View key={bar} style={[styles.bar, { height: 4 + 4 * bar, backgroundColor }]} />;
        })}
      </View>
      <Text variant="smallStrong" tone={BARS_LIT[band] === 0 ? 'muted' : 'success'}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  meter: { justifyContent: 'center' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: radius.pill },
});
