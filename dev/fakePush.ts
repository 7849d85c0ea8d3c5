import type { PushPayload, PushReceiver, PushSender } from '@/core/model/push';

/** Both halves of the push service, in memory. */
export class FakePush implements PushReceiver, PushSender {
  isAllowed = true;
  readonly sent: { userId: string; payload: PushPayload }[] = [];
  private readonly listeners = new Set<(payload: PushPayload) => void>();

  register = () => Promise.resolve(this.isAllowed ? 'fake-token' : null);

  onMessage = (listener: (payload: PushPayload) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  send = (userId: string, payload: PushPayload) => {
    const isRetry = this.sent.some(
      (sent) => sent.userId === userId && sent.payload.id === payload.id,
    );
    if (!isRetry) this.sent.push({ userId, payload });
    return Promise.resolve();
  };

  /** Delivers a message to the app, as if the server had sent it. */
  trigger(payload: PushPayload): void {
    this.listeners.forEach((listener) => listener(payload));
  }
}
