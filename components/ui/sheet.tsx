import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/constants/theme';
import { maxTextScale, radius, space } from '@/constants/tokens';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';
import { useSheetMotion } from './useSheetMotion';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** Rises from the bottom for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { motion, drag } = useSheetMotion(onClose);

  return (
    <Overlay onClose={onClose} align="flex-end">
      <Animated.View style={[styles.sheet, motion]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <Row style={styles.header}>
              <Column fill>
                <Text variant="title" role="heading" maxFontSizeMultiplier={maxTextScale.tight}>
                  {title}
                </Text>
              </Column>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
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
