import { useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useColors } from '@/constants/theme';

import { TextScaleContext } from './text';
import { ToastHost } from './toast-host';

const InWindowContext = createContext(false);

type Props = { onClose: () => void; children: ReactNode };

/**
 * Dims the app. A tap outside and Android's back button close it. Sheets and dialogs that lead to
 * each other share one by being rendered inside it, as iOS can't show a modal while another is leaving.
 */
export function OverlayWindow({ onClose, children }: Props) {
  const colors = useColors();
  const navigation = useNavigation();
  // A tap on a notification opens a chat over this screen, and a modal would stay over both.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
  if (use(InWindowContext)) return children;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal lies outside the app’s own root for gestures. */}
      <GestureHandlerRootView>
        <Pressable
          aria-hidden
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <InWindowContext value>
          <TextScaleContext value="usual">{children}</TextScaleContext>
        </InWindowContext>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
