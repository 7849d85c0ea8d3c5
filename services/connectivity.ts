import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export type Connectivity = { watch: (listener: (isOnline: boolean) => void) => () => void };

export function createConnectivity(): Connectivity {
  // NetInfo would otherwise poll a server of Google's to see whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch(listener) {
      const stop = NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true));
      // iOS reports no change that happens while the app is in the background.
      const returns = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        stop();
        returns.remove();
      };
    },
  };
}
