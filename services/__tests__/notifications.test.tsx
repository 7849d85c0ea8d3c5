import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { HOUR } from '@/core/time/durations';
import { createNotifier } from '@/services/notifier';
import { createPushReceiver } from '@/services/pushReceiver';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'installation' }));

const system = jest.mocked(Notifications);
const destination = { screen: 'Chat', matchId: 'match' };

beforeEach(async () => {
  jest.clearAllMocks();
  system.getPermissionsAsync.mockResolvedValue({ granted: true });
  await AsyncStorage.clear();
});

test('registering returns the id of the installation', async () => {
  expect(await createPushReceiver().register()).toBe('installation');
});

test('Android has its channel by the time of the prompt', async () => {
  let channels;
  system.requestPermissionsAsync.mockImplementationOnce(() => {
    channels = system.setNotificationChannelAsync.mock.calls.length;
  });

  await createPushReceiver().register();

  expect(channels).toBe(Platform.select({ android: 1, ios: 0 }));
});

test('a channel that can’t be made does not stop notifications', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation();
  system.setNotificationChannelAsync.mockRejectedValueOnce(new Error('No channels here.'));

  expect(await createPushReceiver().register()).toBe('installation');
  log.mockRestore();
});

test('somebody who refused gets no token and no second prompt', async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false });
  await createPushReceiver().register();

  expect(await createPushReceiver().register()).toBeNull();
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('only Android may show a reminder late', () => {
  expect(createNotifier().maxDelayMs).toBe(Platform.select({ android: HOUR, ios: 0 }));
});

test('a reminder that is withdrawn while it is being set does not stay', async () => {
  const scheduled = new Set();
  system.scheduleNotificationAsync.mockImplementation(({ identifier }) =>
    scheduled.add(identifier),
  );
  system.cancelAllScheduledNotificationsAsync.mockImplementation(() => scheduled.clear());
  const { setReminders } = createNotifier();

  await Promise.all([setReminders([{ id: 'lunch', destination, showsAt: 1 }]), setReminders([])]);

  expect(system.scheduleNotificationAsync).toHaveBeenCalled();
  expect(scheduled.size).toBe(0);
});

test('the tap that started the app is told and then forgotten', () => {
  const listener = jest.fn();
  system.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: destination } } },
  });

  createNotifier().onTap(listener);

  expect(listener).toHaveBeenCalledWith(destination);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});
