import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { space } from '@/constants/tokens';
import type { ChatRow } from '@/core/chat/rows';

type Props = {
  rows: ChatRow[];
  renderRow: FlashListProps<ChatRow>['renderItem'];
  header: ReactElement;
  footer: ReactElement;
  onTopReached: (() => void) | undefined;
};

/** Within this share of a screen from the end, the thread follows new messages. */
const NEAR_END = 0.5;
const FROM_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: NEAR_END };

/** Lifts the thread in step with the keyboard, on the UI thread. */
function ChatScrollView(props: ScrollViewProps) {
  return <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />;
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
  return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + NEAR_END);
}

export function ThreadList({ rows, renderRow, header, footer, onTopReached }: Props) {
  const insets = useSafeAreaInsets();
  const list = useRef<FlashListRef<ChatRow>>(null);
  const [isAtEnd, setAtEnd] = useState(true);
  const last = rows.at(-1);
  const justWrittenId = last?.type === 'outgoing' && last.status === 'sending' ? last.id : null;

  useEffect(() => {
    if (justWrittenId) list.current?.scrollToEnd({ animated: true });
  }, [justWrittenId]);

  return (
    <View style={styles.thread}>
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        maintainVisibleContentPosition={FROM_THE_END}
        onStartReached={onTopReached}
        onScroll={({ nativeEvent }) => setAtEnd(isNearEnd(nativeEvent))}
        renderScrollComponent={ChatScrollView}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {!isAtEnd && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.jump}>
          <IconButton
            icon="chevron-down"
            label="Go to the latest message"
            variant="outline"
            onPress={() => list.current?.scrollToEnd({ animated: true })}
          />
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingTop: space.lg },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  jump: { position: 'absolute', right: space.lg, bottom: space.md },
});
