import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { space } from '@/constants/tokens';
import type { ChatRow } from '@/core/chat/rows';

import { NEAR_END, type useFollowEnd } from './useFollowEnd';

type Props = {
  rows: ChatRow[];
  renderRow: FlashListProps<ChatRow>['renderItem'];
  header: ReactElement;
  footer: ReactNode;
  following: ReturnType<typeof useFollowEnd>;
  onTopReached: (() => void) | undefined;
};

const FEW_ROWS = 6;

/** Lifts the thread in step with the keyboard, on the UI thread. */
function ChatScrollView(props: ScrollViewProps) {
  return <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />;
}

export function ThreadList({ rows, renderRow, header, footer, following, onTopReached }: Props) {
  const insets = useSafeAreaInsets();
  const { listRef, isFarFromEnd, goToEnd, onScroll, keepEndInView } = following;
  // Starting from the bottom would leave a gap between the header and a few rows.
  const [startRenderingFromBottom] = useState(rows.length > FEW_ROWS);

  return (
    <View style={styles.thread} onLayout={keepEndInView}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
        maintainVisibleContentPosition={{
          startRenderingFromBottom,
          autoscrollToBottomThreshold: rows.length > 0 ? NEAR_END : undefined,
        }}
        onStartReached={onTopReached}
        onScroll={onScroll}
        onContentSizeChange={keepEndInView}
        renderScrollComponent={ChatScrollView}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {isFarFromEnd && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.jump}>
          <IconButton
            icon="chevron-down"
            label="Go to the latest message"
            variant="outline"
            onPress={goToEnd}
          />
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingTop: space.lg },
  footer: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  jump: { position: 'absolute', right: space.lg, bottom: space.md },
});
