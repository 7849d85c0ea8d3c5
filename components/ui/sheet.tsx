import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/constants/theme';
import { radius, space, SPRING } from '@/constants/tokens';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';

type Props = { title: string; onClose: () => void; children: ReactNode };

const RISE = 120;

/** Rises from the bottom for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(RISE);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withSpring(0, { ...SPRING, overshootClamping: true })), [offset]);

  return (
    <Overlay onClose={onClose} align="flex-end">
      <Animated.View style={[styles.sheet, rising]}>
        <View style={styles.handle} />
        <Row style={styles.header}>
          <Column fill>
            <Text variant="title" role="heading">
              {title}
            </Text>
          </Column>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: {
    paddingVertical: space.xs,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.sm },
}));
