import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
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

const FROM_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: NEAR_END };

/** Lifts the thread in step with the keyboard, on the UI thread. */
function ChatScrollView(props: ScrollViewProps) {
  return <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />;
}

export function ThreadList({ rows, renderRow, header, footer, following, onTopReached }: Props) {
  const insets = useSafeAreaInsets();
  const { listRef, isFarFromEnd, goToEnd, onScroll, keepEndInView } = following;
  // A chat without messages opens on its first partner.
  const hasRows = rows.length > 0;

  return (
    <View style={styles.thread} onLayout={hasRows ? keepEndInView : undefined}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
        maintainVisibleContentPosition={hasRows ? FROM_THE_END : undefined}
        onStartReached={onTopReached}
        onScroll={onScroll}
        onContentSizeChange={hasRows ? keepEndInView : undefined}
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
