import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { projectID } from 'firebase-functions/params';

import { APP_URL, webUrlOf } from '@/core/links';
import { requireSettings } from '@/core/settings';

import { createInboxPush } from './notices/inboxPush';
import type { Backend } from './platform/backend';
import { createSmtpMailer } from './platform/mailer';

/** The settings that live in Secret Manager. Firebase puts them into the environment. */
export const SECRETS = ['SMTP_URL', 'HASH_KEY'];

export function createProductionBackend(): Backend {
  const settings = requireSettings({
    SMTP_URL: process.env.SMTP_URL,
    MAIL_FROM: process.env.MAIL_FROM,
    HASH_KEY: process.env.HASH_KEY,
  });
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const app = initializeApp();
  const db = getFirestore(app);

  return {
    db,
    auth: getAuth(app),
    mailer,
    links: {
      webUrl: webUrlOf(projectID.value()),
      appUrl: APP_URL,
      appStoreUrl: process.env.APP_STORE_URL,
      playStoreUrl: process.env.PLAY_STORE_URL,
      supportEmail: process.env.SUPPORT_EMAIL,
    },
    push: createInboxPush(db, Date.now),
    hashKey: settings.HASH_KEY,
    now: Date.now,
  };
}
