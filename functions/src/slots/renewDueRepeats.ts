import { filterAsync, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { Repeat } from '@/core/model/slot';
import { canHaveSlots } from '@/core/model/user';
import { renew } from '@/core/slots/renewal';
import type { Instant } from '@/core/time/types';
import { readCurrentSlots } from '@/functions/src/matches/currentSlots';
import type { Backend } from '@/functions/src/platform/backend';
import { companiesIn, usersIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';
import { forEachPage } from '@/functions/src/platform/paging';

import { repeatsIn, writeRepeats, writeSlots } from './ownSlots';
import { pauseIfUnattended } from './pauseRepeat';

const REPEATS_A_TRANSACTION = 60;

async function renewTogether(tx: Transaction, backend: Backend, due: Repeat[]): Promise<void> {
  const { db, now } = backend;
  const userIds = uniq(due.map(({ userId }) => userId));
  const repeatRefs = due.map(({ id }) => repeatsIn(db).doc(id));
  const userRefs = userIds.map((id) => usersIn(db).doc(id));
  const [allRepeats, users, allSlots] = await Promise.all([
    readAll(tx, repeatRefs),
    readAll(tx, userRefs),
    readCurrentSlots(backend, userIds, tx),
  ]);
  const companyIds = uniq(users.map(({ companyId }) => companyId));
  const companyRefs = companyIds.map((id) => companiesIn(db).doc(id));
  const companies = await readAll(db, companyRefs);

  for (const userId of userIds) {
    const repeats = allRepeats.filter((repeat) => repeat.userId === userId);
    const slots = allSlots.filter((slot) => slot.userId === userId);
    const owner = users.find(({ id }) => id === userId);
    const company = companies.find(({ id }) => id === owner?.companyId);

    if (canHaveSlots(owner) && company) {
      const renewed = renew(repeats, { owner, slots, company }, now());
      writeRepeats(tx, backend, renewed.repeats);
      writeSlots(tx, backend, renewed.slots, slots);
    } else {
      for (const { id } of repeats) tx.delete(repeatsIn(db).doc(id));
    }
  }
}

/** The sweep's job. It only posts: the matcher runs after it, and sees the renewals all at once. */
export function renewDueRepeats(backend: Backend, deadline: Instant): Promise<void> {
  const { db, now } = backend;
  const query = repeatsIn(db).where('renewsAt', '<=', now()).orderBy('renewsAt');
  const goesOn = async (repeat: Repeat) => !(await pauseIfUnattended(backend, repeat));

  return forEachPage(backend, { query, pageSize: REPEATS_A_TRANSACTION, deadline }, async (due) => {
    const running = await filterAsync(due, goesOn);
    await db.runTransaction((tx) => renewTogether(tx, backend, running));
  });
}
