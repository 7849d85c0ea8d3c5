import { useEffect } from 'react';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { create } from 'zustand';

import { SECOND } from '@/core/time/durations';

const useNextToast = create<{ toast?: ToastShowParams }>(() => ({}));

export function showSuccess(message: string): void {
  useNextToast.setState({ toast: { type: 'success', text1: message, visibilityTime: 3 * SECOND } });
}

export function showFailure(message: string, retry?: () => void): void {
  useNextToast.setState({
    toast: { type: 'error', text1: message, props: { retry }, visibilityTime: 10 * SECOND },
  });
}

/** Shows a toast after the next render, so that a dialog that is closing doesn't take it along. */
export function useToastDelivery(): void {
  const { toast } = useNextToast();
  useEffect(() => {
    if (!toast) return;
    Toast.show(toast);
    useNextToast.setState({ toast: undefined });
  }, [toast]);
}
