import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { collection, companiesIn } from '@/functions/src/platform/collections';

/** By domain, which keeps each domain to one company and lets a company have several. */
export const domainsIn = collection<{ companyId: string }>('domains');

/** A new company goes by its domain until an operator names it. Returns the company's id. */
export async function findOrCreateCompany(
  tx: Transaction,
  db: Firestore,
  domain: string,
): Promise<string> {
  const domainRef = domainsIn(db).doc(domain);
  const known = (await tx.get(domainRef)).data();
  if (known) return known.companyId;

  const ref = companiesIn(db).doc();
  tx.create(ref, {
    id: ref.id,
    emailDomain: domain,
    name: domain,
    verified: false,
    offices: [],
    places: [],
    closedDays: [],
  });
  tx.create(domainRef, { companyId: ref.id });
  return ref.id;
}
