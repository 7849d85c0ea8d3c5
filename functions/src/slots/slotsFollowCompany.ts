import { differenceWith, isEqual, uniq } from 'es-toolkit';

import type { Company, Office } from '@/core/model/company';
import { upgradeCompany } from '@/core/model/upgrade';
import { canHaveSlots } from '@/core/model/user';
import { toNamedSite } from '@/functions/src/matching/findPlace';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { companiesIn, slotsIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';
import { onWrite, type Change } from '@/functions/src/platform/feature';

import { enforceClosedDay } from './closedDays';
import { movePlace } from './markDue';
import { readSchedule, repeatsIn } from './ownSlots';

async function followOffice(backend: Backend, office: Office, companyId: string): Promise<void> {
  const { db, now } = backend;
  const [slots, repeats] = await Promise.all([
    slotsIn(db).where('placeId', '==', office.id).get().then(dataOf),
    repeatsIn(db).where('settings.placeId', '==', office.id).get().then(dataOf),
  ]);
  const place = toNamedSite(office);
  // Past slots keep their place, and would make a retry start again from the first member.
  const coming = slots.filter(({ endsAt }) => endsAt > now());
  const outdated = [...coming, ...repeats].filter((stored) => !isEqual(stored.place, place));

  const moveFor = (userId: string) =>
    db.runTransaction(async (tx) => {
      const { user: owner, ...schedule } = await readSchedule(tx, backend, userId);
      if (!canHaveSlots(owner) || owner.companyId !== companyId) return;
      movePlace(tx, backend, { ...schedule, owner }, place);
    });
  await attemptEach(uniq(outdated.map(({ userId }) => userId)), moveFor);
}

async function followCompany(backend: Backend, { before, after }: Change<Company>) {
  if (!before || !after) return;
  const earlier = upgradeCompany(before);
  const company = (await companiesIn(backend.db).doc(after.id).get()).data();
  if (!company) return;

  for (const office of differenceWith(company.offices, earlier.offices, isEqual)) {
    await followOffice(backend, office, company.id);
  }
  for (const day of differenceWith(company.closedDays, earlier.closedDays, isEqual)) {
    await enforceClosedDay(backend, day, company);
  }
}

export const slotsFollowCompany = onWrite('companies/{companyId}', followCompany);
