import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { themedStyles } from '@/constants/theme';
import { radius, space } from '@/constants/tokens';

import { Card } from './card';
import { Column, Row } from './layout';

/** Pulsing cards in the shape of a list that is on its way. */
export function Skeleton({ rows = 3 }: { rows?: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.list, pulse]}>
      {range(rows).map((row) => (
        <Card key={row}>
          <Row gap="md">
            <View style={[styles.block, styles.avatar]} />
            <Column gap="sm" fill>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.line]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: space.md },
  block: { borderRadius: radius.pill, backgroundColor: colors.border },
  avatar: { width: 44, height: 44 },
  title: { width: '55%', height: 14 },
  line: { width: '80%', height: 10 },
}));
