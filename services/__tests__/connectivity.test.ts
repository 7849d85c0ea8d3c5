import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivity } from '@/services/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

test('a connection that is not known yet counts as online', () => {
  const listener = jest.fn();
  createConnectivity().watch(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;

  report({ isConnected: null, type: 'unknown' });

  expect(listener).toHaveBeenCalledWith(true, 'unknown');
});

test('returning from the background reads the connection again', () => {
  createConnectivity().watch(jest.fn());
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;

  changeAppState('background');
  changeAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
