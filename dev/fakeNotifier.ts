import type { Banner, Destination, Reminder } from '@/core/notices/banner';
import type { Notifier } from '@/services/notifier';

/** The phone's notifications, in memory. */
export class FakeNotifier implements Notifier {
  shown: Banner[] = [];
  reminders: Reminder[] = [];
  maxDelayMs = 0;
  private listener?: (destination: Destination) => void;
  private waitingTap?: Destination;

  show = (banner: Banner) => {
    this.shown.push(banner);
    return Promise.resolve();
  };

  setReminders = (reminders: Reminder[]) => {
    this.reminders = reminders;
    return Promise.resolve();
  };

  clear = () => {
    this.shown = [];
    this.waitingTap = undefined;
    return this.setReminders([]);
  };

  onTap = (listener: (destination: Destination) => void) => {
    this.listener = listener;
    if (this.waitingTap) listener(this.waitingTap);
    this.waitingTap = undefined;
    return () => {
      this.listener = undefined;
    };
  };

  openSettings = () => Promise.resolve();

  /** Taps a notification. While the app is closed, the tap waits for it to open. */
  tap(destination: Destination): void {
    if (this.listener) this.listener(destination);
    else this.waitingTap = destination;
  }
}
