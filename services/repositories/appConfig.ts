import { doc } from 'firebase/firestore';

import { APP_CONFIG_PATH, type AppConfig } from '@/core/model/appConfig';
import type { Firebase } from '@/services/firebase/connection';
import { documentFeed } from '@/services/firebase/feeds';

export function appConfigFeed({ db }: Firebase) {
  return documentFeed<AppConfig>(doc(db, APP_CONFIG_PATH));
}
