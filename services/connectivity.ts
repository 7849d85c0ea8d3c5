import NetInfo from '@react-native-community/netinfo';

export type Connectivity = { watch: (listener: (isOnline: boolean) => void) => () => void };

export function createConnectivity(): Connectivity {
  // NetInfo would otherwise poll a server of Google's to see whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true)),
  };
}
