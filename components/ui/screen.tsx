import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/constants/theme';
import { space } from '@/constants/tokens';

import { TextScaleContext } from './text';

type Props = {
  children: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The edges that no header or tab bar keeps clear of the system's bars. */
  edges?: ('top' | 'bottom')[];
};

// Enough for a field's note, and the suggestions or the button beneath it.
const ROOM_BELOW_FIELD = 88;

/** A scrolling page that respects safe areas and keeps the focused field above the keyboard. */
export function Screen({ children, footer, edges = ['bottom'] }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const top = edges.includes('top') ? insets.top : 0;
  const bottom = edges.includes('bottom') ? insets.bottom : 0;

  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_BELOW_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom + space.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottom + space.md }]}
        >
          <TextScaleContext value="tight">{footer}</TextScaleContext>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.xl, padding: space.gutter },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
