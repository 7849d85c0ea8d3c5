import { createContext, use, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';

import { useColors } from '@/constants/theme';

import { ToastHost } from './toast-host';

const InWindowContext = createContext(false);

type Props = { onClose: () => void; children: ReactNode };

/**
 * Dims the app. A tap outside and Android's back button close it. Sheets and dialogs that lead to
 * each other share one by standing inside it, as iOS can't show a modal while another is leaving.
 */
export function OverlayWindow({ onClose, children }: Props) {
  const colors = useColors();
  if (use(InWindowContext)) return children;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <InWindowContext value>{children}</InWindowContext>
      {/* A modal covers the app's own toasts. */}
      <ToastHost />
    </Modal>
  );
}
