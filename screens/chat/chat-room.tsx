import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { OverlayWindow } from '@/components/ui/overlay-window';
import { TextScaleContext } from '@/components/ui/text';
import { chatTitle } from '@/core/chat/wording';
import type { Match } from '@/core/model/match';
import { useAccount } from '@/domains/session/account';
import { PlanPanel } from '@/screens/plans/plan-panel';

import { ChatFooter } from './chat-footer';
import { ChatOverlay, type Overlay } from './chat-overlay';
import { Thread } from './thread';

export function ChatRoom({ match }: { match: Match }) {
  const navigation = useNavigation();
  const title = chatTitle(match, useAccount().userId);
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const [overlay, setOverlay] = useState<Overlay>();

  const open = useCallback((next: Overlay) => {
    Keyboard.dismiss();
    setOverlay(next);
  }, []);
  const close = () => setOverlay(undefined);

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => (
        <IconButton
          icon="ellipsis-horizontal"
          label="Chat options"
          onPress={() => open({ type: 'menu' })}
        />
      ),
    });
  }, [navigation, open, title]);

  return (
    <Column fill>
      <TextScaleContext value="tight">
        <PlanPanel match={match} isTyping={isTyping} />
      </TextScaleContext>
      <Thread match={match} isTyping={isTyping} onOpen={open} />
      <TextScaleContext value="tight">
        <ChatFooter match={match} isTyping={isTyping} />
      </TextScaleContext>
      {overlay && (
        <OverlayWindow onClose={close}>
          <ChatOverlay match={match} overlay={overlay} onOpen={open} onClose={close} />
        </OverlayWindow>
      )}
    </Column>
  );
}
