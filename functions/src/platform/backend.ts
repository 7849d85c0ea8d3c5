import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '@/core/model/push';
import type { Instant } from '@/core/time/types';

import type { Mailer } from './mailer';

/** Where emails and web pages lead. */
export type Links = {
  /** The address of the `web` function. */
  webUrl: string;
  /** What opens the app, with a path after it. */
  appUrl: string;
  appStoreUrl?: string;
  playStoreUrl?: string;
  supportEmail?: string;
};

/** All that a handler touches outside itself. The entry point builds it and hands it in. */
export type Backend = {
  db: Firestore;
  auth: Auth;
  mailer: Mailer;
  links: Links;
  push: PushSender;
  /** The secret behind the keyed hashes of codes and addresses. */
  hashKey: string;
  now: () => Instant;
};
