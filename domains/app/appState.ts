import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function isInFront(): boolean {
  return AppState.currentState !== 'background';
}

export function watchAppState(listener: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Runs each time the app returns from the background. */
export function useOnReturn(listener: () => void): void {
  const onChange = useEffectEvent((state: AppStateStatus) => {
    if (state === 'active') listener();
  });
  useEffect(() => watchAppState((state) => onChange(state)), []);
}
