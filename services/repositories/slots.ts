import { collection, query, where } from 'firebase/firestore';

import { isKnownRepeat, isKnownSlot } from '@/core/model/known';
import { LISTED_AFTER_END_MS, type Repeat, type Slot } from '@/core/model/slot';
import { upgradeRepeat, upgradeSlot } from '@/core/model/upgrade';
import type { Instant } from '@/core/time/types';
import type { Firebase } from '@/services/firebase/connection';
import { queryFeed } from '@/services/firebase/feeds';

export function slotsFeed({ db }: Firebase, userId: string, now: Instant) {
  const own = where('userId', '==', userId);
  const current = where('endsAt', '>', now - LISTED_AFTER_END_MS);
  return queryFeed<Slot>('slots', query(collection(db, 'slots'), own, current), {
    isKnown: isKnownSlot,
    upgrade: upgradeSlot,
  });
}

export function repeatsFeed({ db }: Firebase, userId: string) {
  const own = where('userId', '==', userId);
  return queryFeed<Repeat>('repeats', query(collection(db, 'repeats'), own), {
    isKnown: isKnownRepeat,
    upgrade: upgradeRepeat,
  });
}
