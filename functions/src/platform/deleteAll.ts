import type { Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 250;

export async function deleteAll<Doc>(query: Query<Doc>): Promise<void> {
  const { docs } = await query.select().limit(PAGE_SIZE).get();
  if (docs.length === 0) return;

  const batch = query.firestore.batch();
  docs.forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
  if (docs.length === PAGE_SIZE) await deleteAll(query);
}
