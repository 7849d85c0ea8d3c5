import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** `networkType` tells Wi-Fi from mobile data. */
type Listener = (isOnline: boolean, networkType?: string) => void;

export type Connectivity = { watch: (listener: Listener) => () => void };

export function createConnectivity(): Connectivity {
  // NetInfo would otherwise poll a server of Google's to see whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch(listener) {
      const stop = NetInfo.addEventListener(({ isConnected, type }) =>
        listener(isConnected ?? true, type),
      );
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
