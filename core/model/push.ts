import type { Instant } from '@/core/time/types';

const MATCH_EVENTS = ['matched', 'confirmed', 'cancelled', 'rate'] as const;

export const NOTICE_TYPES = [...MATCH_EVENTS, 'message', 'repeatPaused'] as const;

/** What happened, in ids. The phone finds the words, so that no name is stored. */
export type PushPayload = {
  /** The same for every retry of one event, so that nobody is told twice. */
  id: string;
} & (
  | { type: (typeof MATCH_EVENTS)[number]; matchId: string }
  | { type: 'message'; matchId: string; messageId: string }
  | { type: 'repeatPaused' }
);

export type Notice = { userId: string; payload: PushPayload; read: boolean; createdAt: Instant };

type PushService = {
  /** Asks for permission, and returns an id of this installation, or null when it is refused. */
  register: () => Promise<string | null>;
  /** Listens for the signed-in member, until the returned function is called. */
  onMessage: (
    listener: (payload: PushPayload) => void,
    onError: (error: unknown) => void,
  ) => () => void;
  /** Does nothing when the member has had a payload with this id. */
  send: (userId: string, payload: PushPayload) => Promise<void>;
};

/** The phone's half of the service. */
export type PushReceiver = Pick<PushService, 'register' | 'onMessage'>;

/** The server's half of the service. */
export type PushSender = Pick<PushService, 'send'>;
