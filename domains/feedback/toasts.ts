import { useEffect, useMemo } from 'react';
import type { ToastShowParams } from 'react-native-toast-message';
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

function hideToast(): void {
  useToasts.setState({ toast: undefined });
}

function hideIfCurrent(toast: Note | undefined): void {
  if (useToasts.getState().toast === toast) hideToast();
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

export function useCurrentToast(): ToastShowParams | undefined {
  const toast = useToasts((state) => state.toast);
  // Otherwise the next account to sign in would be shown it again.
  useEffect(() => () => hideIfCurrent(toast), [toast]);

  return useMemo(
    () =>
      toast && {
        type: toast.type,
        text1: toast.message,
        props: { retry: toast.retry },
        visibilityTime: VISIBLE_MS[toast.type],
        onHide: () => hideIfCurrent(toast),
      },
    [toast],
  );
}
