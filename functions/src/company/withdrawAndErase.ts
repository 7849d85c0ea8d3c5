import type { Photo } from '@/core/profile/photo';
import type { Backend } from '@/functions/src/platform/backend';
import { collection, slotsIn } from '@/functions/src/platform/collections';
import { deleteAll } from '@/functions/src/platform/deleteAll';
import { withdrawMember } from '@/functions/src/slots/withdrawMember';

const photosIn = collection<Photo>('photos');

/** Ends a member's matches, then erases their photos and their slots, which hold positions. */
export async function withdrawAndErase(backend: Backend, userId: string): Promise<void> {
  await withdrawMember(backend, userId);
  await Promise.all([
    deleteAll(slotsIn(backend.db).where('userId', '==', userId)),
    deleteAll(photosIn(backend.db).where('ownerId', '==', userId)),
  ]);
}
