import type { Firestore } from 'firebase-admin/firestore';

import { companyNameSchema } from '@/core/company/adminRequest';
import type { Company } from '@/core/model/company';
import { Refusal } from '@/core/refusal';
import { addressSchema, domainOf } from '@/core/signIn/address';
import { refreshCards } from '@/functions/src/matches/cards';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import { companiesIn, usersIn } from '@/functions/src/platform/collections';
import { dataOf, required } from '@/functions/src/platform/documents';
import { domainsIn, findOrCreateCompany } from '@/functions/src/signIn/companies';
import { asciiAddress, isWorkDomain } from '@/functions/src/signIn/workAddress';

import { parsedBy } from './operator';

export const parseCompanyName = parsedBy(companyNameSchema, 'a name of 1 to 60 characters');

/** The domain as sign-in would read it from an address. */
export function parseDomain(text: string): string {
  const address = addressSchema.safeParse(`name@${domainOf(text.trim())}`);
  const domain = address.success && domainOf(asciiAddress(address.data));
  if (!domain) throw new Refusal('invalid-argument', `"${text}" is not a domain.`);
  return domain;
}

async function requireWorkDomain(db: Firestore, domain: string): Promise<void> {
  if (await isWorkDomain(db, domain)) return;
  throw new Refusal(
    'invalid-argument',
    `${domain} is not a work domain. If it is one, run "domain allow ${domain}" first.`,
  );
}

export async function findCompany(db: Firestore, domain: string): Promise<Company> {
  const known = (await domainsIn(db).doc(domain).get()).data();
  if (!known) throw new Refusal('not-found', `No company has the domain ${domain}.`);
  return required(await companiesIn(db).doc(known.companyId).get());
}

export const membersOf = (db: Firestore, companyId: string) =>
  usersIn(db).where('companyId', '==', companyId);

export const adminsOf = (db: Firestore, companyId: string) =>
  membersOf(db, companyId).where('isAdmin', '==', true);

export const domainsOf = (db: Firestore, companyId: string) =>
  domainsIn(db).where('companyId', '==', companyId);

/** A company can be verified before its first member signs in. */
export async function verifyCompany(db: Firestore, domain: string, name: string): Promise<void> {
  await requireWorkDomain(db, domain);
  const companyId = await db.runTransaction((tx) => findOrCreateCompany(tx, db, domain));
  await companiesIn(db).doc(companyId).update({ name, verified: true });

  const members = await membersOf(db, companyId).select().get();
  await attemptEach(members.docs, ({ id }) => refreshCards(db, id));
}

/** The admins lose their flag too, so that verifying again gives nobody their rights back. */
export function unverifyCompany(db: Firestore, companyId: string): Promise<void> {
  return db.runTransaction(async (tx) => {
    const admins = await tx.get(adminsOf(db, companyId));
    for (const { ref } of admins.docs) tx.update(ref, { isAdmin: false });
    tx.update(companiesIn(db).doc(companyId), { verified: false });
  });
}

/** Moves a domain to a company with the members that it has, and returns how many those are. */
export async function joinDomain(db: Firestore, domain: string, { id: companyId }: Company) {
  await requireWorkDomain(db, domain);
  const domainRef = domainsIn(db).doc(domain);

  return db.runTransaction(async (tx) => {
    const formerId = (await tx.get(domainRef)).data()?.companyId;
    if (formerId === undefined || formerId === companyId) {
      tx.set(domainRef, { companyId });
      return 0;
    }

    const former = required(await tx.get(companiesIn(db).doc(formerId)));
    const hasOtherDomains = (await tx.get(domainsOf(db, formerId))).size > 1;
    if (former.verified || hasOtherDomains) {
      const reason = hasOtherDomains ? 'has other domains too' : 'is verified. Unverify it first';
      throw new Refusal(
        'failed-precondition',
        `${domain} belongs to ${former.name}, which ${reason}.`,
      );
    }

    const members = dataOf(await tx.get(membersOf(db, formerId)));
    // Admin rights were given for the former company only.
    for (const { id } of members) tx.update(usersIn(db).doc(id), { companyId, isAdmin: false });
    tx.set(domainRef, { companyId });
    tx.delete(companiesIn(db).doc(formerId));
    return members.length;
  });
}
