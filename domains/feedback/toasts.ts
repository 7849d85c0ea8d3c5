import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

import { SECOND } from '@/core/time/durations';

const VISIBLE_MS = { success: 3 * SECOND, error: 10 * SECOND };

type Note = {
  type: keyof typeof VISIBLE_MS;
  message: string;
  retry?: () => void;
  endsOnInput?: boolean;
};

const useToasts = create<{ toast?: Note; inputCount: number }>(() => ({ inputCount: 0 }));

export function showSuccess(message: string): void {
  useToasts.setState({ toast: { type: 'success', message } });
}

/** It goes as soon as the member does anything else, so its Retry never sends what is outdated. */
export function showFailure(message: string, retry?: () => void): void {
  useToasts.setState({ toast: { type: 'error', message, retry, endsOnInput: true } });
}

/** It stays its full time, for a member who is already on their way to something else. */
export function showLastingFailure(message: string): void {
  useToasts.setState({ toast: { type: 'error', message } });
}

/** At once, because after the next render a sheet may have opened, and only its toast would go. */
function hideToast(): void {
  Toast.hide();
  useToasts.setState({ toast: undefined });
}

export function withdrawRetry(): void {
  if (useToasts.getState().toast?.retry) hideToast();
}

/** For each tap, key, drag and change of screen. */
export function noteInput(): void {
  const { toast, inputCount } = useToasts.getState();
  useToasts.setState({ inputCount: inputCount + 1 });
  if (toast?.endsOnInput) hideToast();
}

export function countInputs(): number {
  return useToasts.getState().inputCount;
}

/** Shows a toast after the next render, so that a dialog that is closing doesn't take it along. */
export function useToastDelivery(): void {
  const toast = useToasts((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    const { type, message, retry } = toast;
    Toast.show({ type, text1: message, props: { retry }, visibilityTime: VISIBLE_MS[type] });
    return () => {
      // Otherwise the next account to sign in would be shown it again.
      if (useToasts.getState().toast === toast) hideToast();
    };
  }, [toast]);
}
