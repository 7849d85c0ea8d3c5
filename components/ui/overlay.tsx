import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/constants/theme';
import { space } from '@/constants/tokens';

import { ToastHost } from './toast-host';

type Props = { onClose: () => void; align: 'center' | 'flex-end'; children: ReactNode };

/** What a sheet or a dialog stands on. A tap outside and Android's back button close it. */
export function Overlay({ onClose, align, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();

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
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.stage, { justifyContent: align, paddingTop: insets.top + space.xl }]}
      >
        {children}
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toasts. */}
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, pointerEvents: 'box-none' } });
