import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { SECOND } from '@/core/time/durations';
import { locator } from '@/services/locator';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('react-native', () => ({
  Linking: { openSettings: jest.fn(), sendIntent: jest.fn() },
  Platform: {},
}));
jest.useFakeTimers();

const nativeError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

test.each([
  ['granted', { granted: true, ios: { accuracy: 'full' } }],
  ['granted', { granted: true, android: { accuracy: 'fine' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ['denied', { granted: false, canAskAgain: true }],
  ['blocked', { granted: false, canAskAgain: false }],
])('access is %s for the permission %j', async (access, permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await locator.checkAccess()).toBe(access);
});

test('blames location services, not the permission, while they are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await locator.requestAccess()).toBe('servicesOff');
});

test('gives a fix with its accuracy', async () => {
  const coords = { latitude: 60.17, longitude: 24.94, accuracy: 12 };
  Location.getCurrentPositionAsync.mockResolvedValue({ coords });

  expect(await locator.readFix()).toEqual({ position: { lat: 60.17, lng: 24.94 }, accuracyM: 12 });
});

test('gives up on a fix after 15 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const fix = locator.readFix();
  await jest.advanceTimersByTimeAsync(15 * SECOND);

  expect(await fix).toBeNull();
});

test.each(['ERR_LOCATION_UNAVAILABLE', 'ERR_CURRENT_LOCATION_IS_UNAVAILABLE'])(
  'has no fix after %s',
  async (code) => {
    Location.getCurrentPositionAsync.mockRejectedValue(nativeError(code));

    expect(await locator.readFix()).toBeNull();
  },
);

test('doesn’t hide a fault of the build', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(nativeError('ERR_NO_PERMISSION_IN_MANIFEST'));

  await expect(locator.readFix()).rejects.toThrow('ERR_NO_PERMISSION_IN_MANIFEST');
});

test('opens Android’s own page for location services', async () => {
  Platform.OS = 'android';

  await locator.openSettings('servicesOff');

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('opens the app’s settings for a blocked permission', async () => {
  await locator.openSettings('blocked');

  expect(Linking.openSettings).toHaveBeenCalled();
});
