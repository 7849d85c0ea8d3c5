import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { openingMessage } from '@/core/matches/lifecycle/book';
import { createMatch, postMessage } from '@/core/matches/lifecycle/effects';
import type { Company } from '@/core/model/company';
import type { Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import type { User } from '@/core/model/user';
import { commitEffects } from '@/functions/src/matches/applyEffects';
import { companiesIn, slotsIn, usersIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';
import { writeInBatches } from '@/functions/src/platform/writeInBatches';
import { domainsIn } from '@/functions/src/signIn/companies';

import { aCompany, aMatch, aSlot, aUser } from './fixtures';

export async function storeAll<Doc extends { id: string }>(
  collection: CollectionReference<Doc>,
  docs: Doc[],
): Promise<void> {
  await writeInBatches(collection.firestore, docs, (batch, doc) =>
    batch.set(collection.doc(doc.id), doc),
  );
}

/** Puts fixtures straight into Firestore, and reads back what is there. */
export function recordsIn(db: Firestore) {
  async function addCompany(fields?: Partial<Company>) {
    const company = aCompany(fields);
    await storeAll(companiesIn(db), [company]);
    await domainsIn(db).doc(company.emailDomain).set({ companyId: company.id });
    return company;
  }

  return {
    addCompany,

    addMember: async (fields?: Partial<User>) => {
      const user = aUser(fields);
      const company = await companiesIn(db).doc(user.companyId).get();
      if (!company.exists) await addCompany({ id: user.companyId });
      await storeAll(usersIn(db), [user]);
      return user;
    },

    addSlot: async (owner: User, fields?: Partial<Slot>) => {
      const slot = aSlot(owner, fields);
      await storeAll(slotsIn(db), [slot]);
      return slot;
    },

    addMatch: async (members: User[], slotFields?: Partial<Slot>, fields?: Partial<Match>) => {
      const booked = aMatch(members, slotFields);
      const match = { ...booked.match, ...fields };
      await storeAll(slotsIn(db), booked.slots);
      await commitEffects(db, [createMatch(match), postMessage(openingMessage(match))]);
      return match;
    },

    read: async (path: string) => (await db.doc(path).get()).data(),

    list: async (path: string) => dataOf(await db.collection(path).get()),
  };
}
