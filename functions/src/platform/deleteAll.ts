import type { Query } from 'firebase-admin/firestore';

import { writeInBatches, WRITES_A_BATCH } from './writeInBatches';

export async function deleteAll<Doc>(query: Query<Doc>): Promise<void> {
  const { docs } = await query.select().limit(WRITES_A_BATCH).get();
  await writeInBatches(query.firestore, docs, (batch, { ref }) => batch.delete(ref));
  if (docs.length === WRITES_A_BATCH) await deleteAll(query);
}
