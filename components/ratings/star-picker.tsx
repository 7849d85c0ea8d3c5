import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withDelay, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPRING, TOUCH_TARGET } from '@/constants/tokens';
import { MAX_STARS } from '@/core/ratings/ratingSchema';
import { countOf } from '@/core/text/countOf';

const VERDICTS = ['Tap a star', 'Bad', 'Not good', 'OK', 'Good', 'Very good'];
const RIPPLE_MS = 35;

function Star({ number, isLit }: { number: number; isLit: boolean }) {
  const pop = useAnimatedStyle(() => ({
    transform: [{ scale: withDelay(number * RIPPLE_MS, withSpring(isLit ? 1 : 0.82, SPRING)) }],
  }));
  return (
    <Animated.View style={pop}>
      <Icon name={isLit ? 'star' : 'star-outline'} tone={isLit ? 'sun' : 'muted'} size={46} />
    </Animated.View>
  );
}

type Props = { stars: number; onChange: (stars: number) => void };

export function StarPicker({ stars, onChange }: Props) {
  return (
    <Column gap="sm">
      <View role="radiogroup" aria-label="Stars" style={styles.stars}>
        {range(1, MAX_STARS + 1).map((number) => (
          <Touchable
            key={number}
            role="radio"
            aria-label={countOf(number, 'star')}
            aria-checked={number === stars}
            onPress={() => onChange(number)}
            style={styles.star}
          >
            <Star number={number} isLit={number <= stars} />
          </Touchable>
        ))}
      </View>
      <Text variant="label" tone={stars > 0 ? 'text' : 'muted'} centered>
        {VERDICTS[stars]}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  star: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
