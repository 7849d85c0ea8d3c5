import { doc, getDoc, type UpdateData } from 'firebase/firestore';

import { upgradeUser } from '@/core/model/upgrade';
import type { Preferences, Profile, User } from '@/core/model/user';
import type { Photo } from '@/core/profile/photo';
import type { Firebase } from '@/services/firebase/connection';
import { documentFeed } from '@/services/firebase/feeds';
import { commit } from '@/services/firebase/requests';

export function userFeed({ db }: Firebase, userId: string) {
  return documentFeed<User>(doc(db, 'users', userId), upgradeUser);
}

export function savePreferences(
  firebase: Firebase,
  userId: string,
  change: UpdateData<Preferences>,
) {
  return commit(firebase, (tx) => tx.update(doc(firebase.db, 'users', userId), change));
}

/** Saves a profile together with its new photo, if it has one, and deletes the photo it had. */
export function saveProfile(
  firebase: Firebase,
  userId: string,
  changes: Partial<Profile>,
  jpegBase64: string | null,
) {
  const { db } = firebase;
  const userRef = doc(db, 'users', userId);

  return commit(firebase, async (tx) => {
    const { photoUrl: storedUrl } = (await tx.get(userRef)).data() as User;
    tx.update(userRef, changes);
    const { photoUrl = storedUrl } = changes;
    if (photoUrl === storedUrl) return;
    if (storedUrl) tx.delete(doc(db, storedUrl));
    if (photoUrl && jpegBase64) {
      tx.set(doc(db, photoUrl), { ownerId: userId, jpegBase64 } satisfies Photo);
    }
  });
}

export async function loadPhoto({ db }: Firebase, photoUrl: string): Promise<Photo | undefined> {
  return (await getDoc(doc(db, photoUrl))).data() as Photo | undefined;
}
