import type { Firestore } from 'firebase-admin/firestore';

import type { Company } from '@/core/model/company';
import { companiesIn } from '@/functions/src/platform/collections';
import { required } from '@/functions/src/platform/documents';

export function changeCompany(
  db: Firestore,
  id: string,
  change: (company: Company) => Partial<Company>,
): Promise<void> {
  const ref = companiesIn(db).doc(id);
  return db.runTransaction(async (tx) => {
    tx.update(ref, change(required(await tx.get(ref))));
  });
}
