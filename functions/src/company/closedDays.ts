import { compact, sortBy, uniq } from 'es-toolkit';

import type { ClosedDay } from '@/core/model/company';
import type { User } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import { DAY } from '@/core/time/durations';
import { dateAt } from '@/core/time/zones';
import type { Backend } from '@/functions/src/platform/backend';
import { companiesIn } from '@/functions/src/platform/collections';
import { required } from '@/functions/src/platform/documents';
import { enforceRateLimit, type RateLimit } from '@/functions/src/platform/rateLimit';
import { readSlotsClosedBy } from '@/functions/src/slots/closedDays';

import { adminCall } from './adminCall';
import { changeCompany } from './changeCompany';

const MAX_CLOSED_DAYS = 200;

const PREVIEW_LIMIT: RateLimit = {
  name: 'previewClosedDay',
  uses: 60,
  windowMs: DAY,
  message: 'You’ve checked a lot of days today. Try again tomorrow.',
};

type Day = Omit<ClosedDay, 'addedAt'>;

const isSameDay = (a: Day, b: Day) => a.date === b.date && a.officeId === b.officeId;

/** Yesterday in UTC, which no time zone is behind. */
const earliestDate = ({ now }: Backend) => dateAt(now() - DAY, 'UTC');

function changeClosedDays(
  backend: Backend,
  admin: User,
  change: (days: ClosedDay[]) => ClosedDay[],
) {
  return changeCompany(backend.db, admin.companyId, ({ closedDays }) => {
    const coming = closedDays.filter(({ date }) => date >= earliestDate(backend));
    return { closedDays: sortBy(change(coming), ['date']) };
  });
}

export const previewClosedDay = adminCall('previewClosedDay', async (backend, admin, day) => {
  const { db, now } = backend;
  await enforceRateLimit(backend, admin.id, PREVIEW_LIMIT);
  const company = required(await companiesIn(db).doc(admin.companyId).get());
  const slots = await readSlotsClosedBy(db, { ...day, addedAt: now() }, company);
  return {
    matches: uniq(compact(slots.map(({ matchId }) => matchId))).length,
    openSlots: slots.filter(({ state }) => state === 'open').length,
  };
});

/** `slotsFollowCompany` then ends that day's slots and matches. */
export const addClosedDay = adminCall('addClosedDay', (backend, admin, day) =>
  changeClosedDays(backend, admin, (days) => {
    if (days.some((other) => isSameDay(other, day))) return days;
    if (day.date < earliestDate(backend)) {
      throw new Refusal('failed-precondition', 'That day has passed.');
    }
    if (days.length >= MAX_CLOSED_DAYS) {
      throw new Refusal('resource-exhausted', `A company can have ${MAX_CLOSED_DAYS} closed days.`);
    }
    return [...days, { ...day, addedAt: backend.now() }];
  }),
);

export const removeClosedDay = adminCall('removeClosedDay', (backend, admin, day) =>
  changeClosedDays(backend, admin, (days) => days.filter((other) => !isSameDay(other, day))),
);
