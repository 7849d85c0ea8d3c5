import { randomUUID } from 'node:crypto';

import type { Company } from '@/core/model/company';
import type { Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import type { User } from '@/core/model/user';
import { daysAfter } from '@/core/time/wallClock';
import { dateAt } from '@/core/time/zones';
import type { Backend } from '@/functions/src/platform/backend';

import { HELSINKI_ZONE } from './fixtures';
import { callsTo } from './directCalls';
import { recordsIn } from './records';

/** A date in Helsinki by the real clock, which the functions emulator runs on. */
export function inDays(days: number) {
  return daysAfter(dateAt(Date.now(), HELSINKI_ZONE), days);
}

/**
 * Sets the scene for the real app, in the project that the functions emulator serves. Each stage
 * has a company of its own, so that scenes don't meet. Its slots and matches are for tomorrow.
 */
export function createStage(backend: Backend) {
  const records = recordsIn(backend.db);
  const companyId = `acme-${randomUUID().slice(0, 8)}`;
  const upcoming = () => ({ date: inDays(1), createdAt: Date.now() });

  return {
    ...records,
    backend,
    companyId,
    call: callsTo(backend),
    addCompany: (fields?: Partial<Company>) => records.addCompany({ id: companyId, ...fields }),
    addMember: (fields?: Partial<User>) =>
      records.addMember({ companyId, createdAt: Date.now(), locatedAt: Date.now(), ...fields }),
    addSlot: (owner: User, fields?: Partial<Slot>) =>
      records.addSlot(owner, { ...upcoming(), ...fields }),
    addMatch: (members: User[], slotFields?: Partial<Slot>, fields?: Partial<Match>) =>
      records.addMatch(members, { ...upcoming(), ...slotFields }, fields),
  };
}

export type Stage = ReturnType<typeof createStage>;
