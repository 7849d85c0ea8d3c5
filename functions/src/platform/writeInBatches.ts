import { chunk } from 'es-toolkit';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

export const WRITES_A_BATCH = 250;

/** Makes one write for each item, however many there are. */
export async function writeInBatches<Item>(
  db: Firestore,
  items: Item[],
  write: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  for (const part of chunk(items, WRITES_A_BATCH)) {
    const batch = db.batch();
    for (const item of part) write(batch, item);
    await batch.commit();
  }
}
