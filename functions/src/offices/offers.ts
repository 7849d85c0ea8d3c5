import { invariant } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { whyNotOffer } from '@/core/company/officeOffers';
import { withOffice, withoutOffice } from '@/core/company/offices';
import { locationOf } from '@/core/location/ownLocation';
import type { User } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import { DAY } from '@/core/time/durations';
import { memberCall, requireActive, requireSetUp } from '@/functions/src/platform/calls';
import { collection, companiesIn, usersIn } from '@/functions/src/platform/collections';
import { required } from '@/functions/src/platform/documents';
import { enforceRateLimit, type RateLimit } from '@/functions/src/platform/rateLimit';

/** Which offices a member has offered, by user id. No client can read it. */
export const officeOffersIn = collection<{ officeIds: string[] }>('officeOffers');

const OFFERS: RateLimit = {
  name: 'offerOffice',
  uses: 10,
  windowMs: DAY,
  message: 'You have shared a lot of offices today. Try again tomorrow.',
};

/** An office that an admin has removed no longer counts as the member's. */
async function readOffers(tx: Transaction, db: Firestore, { id, companyId }: User) {
  const [company, offers] = await Promise.all([
    tx.get(companiesIn(db).doc(companyId)),
    tx.get(officeOffersIn(db).doc(id)),
  ]);
  const { offices } = required(company);
  const offeredIds = offers.data()?.officeIds ?? [];
  const ownIds = offices.map((office) => office.id).filter((each) => offeredIds.includes(each));
  return { offices, ownIds, companyRef: company.ref, offersRef: offers.ref };
}

export const offerOffice = memberCall('offerOffice', async (backend, member, { id, name }) => {
  const { db } = backend;
  await enforceRateLimit(backend, member.id, OFFERS);

  await db.runTransaction(async (tx) => {
    const [user, { offices, ownIds, companyRef, offersRef }] = await Promise.all([
      tx.get(usersIn(db).doc(member.id)),
      readOffers(tx, db, member),
    ]);
    if (ownIds.includes(id)) return;
    if (offices.some((office) => office.id === id)) {
      throw new Refusal('already-exists', 'That office is already listed.');
    }
    const location = locationOf(requireSetUp(requireActive(user.data())));
    invariant(location, 'A member who is set up has a location.');
    const problem = whyNotOffer(location, offices, ownIds.length);
    if (problem) throw new Refusal('failed-precondition', problem);

    tx.update(companyRef, { offices: withOffice(offices, { id, name, ...location.position }) });
    tx.set(offersRef, { officeIds: [...ownIds, id] });
  });
});

export const withdrawOffice = memberCall('withdrawOffice', ({ db }, member, { officeId }) =>
  db.runTransaction(async (tx) => {
    const { offices, ownIds, companyRef, offersRef } = await readOffers(tx, db, member);
    if (!offices.some(({ id }) => id === officeId)) return;
    if (!ownIds.includes(officeId)) {
      throw new Refusal('permission-denied', 'You can only remove an office that you shared.');
    }
    tx.update(companyRef, { offices: withoutOffice(offices, officeId) });
    tx.set(offersRef, { officeIds: ownIds.filter((id) => id !== officeId) });
  }),
);

export const listOfferedOffices = memberCall(
  'listOfferedOffices',
  async ({ db }, { id }) => (await officeOffersIn(db).doc(id).get()).data() ?? { officeIds: [] },
);
