import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/tokens';

import { OverlayWindow } from './overlay-window';

type Props = { onClose: () => void; align: 'center' | 'flex-end'; children: ReactNode };

/** The container of a sheet or a dialog, clear of the status bar and the keyboard. */
export function Overlay({ onClose, align, children }: Props) {
  const insets = useSafeAreaInsets();

  return (
    <OverlayWindow onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.stage, { justifyContent: align, paddingTop: insets.top + space.xl }]}
      >
        {children}
      </KeyboardAvoidingView>
    </OverlayWindow>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, pointerEvents: 'box-none' } });
