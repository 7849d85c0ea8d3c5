import { limitAsync } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import {
  destinationSchema,
  type Banner,
  type Destination,
  type Reminder,
} from '@/core/notices/banner';
import { HOUR } from '@/core/time/durations';

/** The phone's own notifications. */
export type Notifier = {
  show: (banner: Banner) => Promise<void>;
  /** How late the system may show a reminder. */
  maxDelayMs: number;
  /** Withdraws every reminder that is not among these. */
  setReminders: (reminders: Reminder[]) => Promise<void>;
  /** Leaves nothing of the account: no reminder, no banner and no tap that waits. */
  clear: () => Promise<void>;
  /** Tells of each tap once, beginning with the one that started the app. */
  onTap: (listener: (destination: Destination) => void) => () => void;
  openSettings: () => Promise<void>;
};

export const CHANNEL_ID = 'default';

async function schedule(
  { id, title, body, destination }: Banner,
  trigger: Notifications.NotificationTriggerInput,
) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: destination, sound: true },
    trigger,
  });
}

async function replaceReminders(reminders: Reminder[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const reminder of reminders) {
    await schedule(reminder, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.showsAt,
      channelId: CHANNEL_ID,
    });
  }
}

function onTap(listener: (destination: Destination) => void) {
  function handle(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { data } = destinationSchema.safeParse(response.notification.request.content.data);
    listener(data ?? { screen: 'Home' });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  handle(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // Without this the phone shows nothing while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  // One at a time, or an older list could be scheduled after a newer one has withdrawn it.
  const setReminders = limitAsync(replaceReminders, 1);

  return {
    show: (banner) => schedule(banner, { channelId: CHANNEL_ID }),
    // Android 14 gives exact alarms only to clocks and calendars, unless the member changes a setting.
    maxDelayMs: Platform.OS === 'android' ? HOUR : 0,
    setReminders,
    async clear() {
      Notifications.clearLastNotificationResponse();
      await setReminders([]);
      await Notifications.dismissAllNotificationsAsync();
    },
    onTap,
    openSettings: () => Linking.openSettings(),
  };
}
