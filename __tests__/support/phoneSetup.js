require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

// Native modules, each through the mock that its own package ships.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// jest-expo's mock of it lacks Android's call.
jest.mock('expo-haptics');

// Firestore's transactions go over XMLHttpRequest, which Node lacks.
globalThis.XMLHttpRequest = require('xhr2');

// The preset makes this a spy, which would keep a record of React's every look at the clock.
performance.now = () => Date.now();
