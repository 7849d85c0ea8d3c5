import { union, without } from 'es-toolkit';

import { Refusal } from '@/core/refusal';
import { MAX_AVOIDED_ADDRESSES } from '@/core/safety/avoided';
import { DAY } from '@/core/time/durations';
import { memberCall, requireActive } from '@/functions/src/platform/calls';
import { usersIn } from '@/functions/src/platform/collections';
import { enforceRateLimit, type RateLimit } from '@/functions/src/platform/rateLimit';
import { requireWorkAddress } from '@/functions/src/signIn/workAddress';
import { markOpenSlotsDue } from '@/functions/src/slots/markDue';

const LIMIT: RateLimit = {
  name: 'avoidAddress',
  uses: 60,
  windowMs: DAY,
  message: 'You’ve changed this list a lot today. Try again tomorrow.',
};

export const avoidAddress = memberCall(
  'avoidAddress',
  async (backend, member, { email, isAvoided }) => {
    const { db } = backend;
    await enforceRateLimit(backend, member.id, LIMIT);
    const address = isAvoided ? await requireWorkAddress(db, email) : email;
    if (address === member.email)
      throw new Refusal('invalid-argument', 'That is your own address.');

    const ref = usersIn(db).doc(member.id);
    await db.runTransaction(async (tx) => {
      const stored = requireActive((await tx.get(ref)).data()).avoidedAddresses;
      const avoidedAddresses = isAvoided ? union(stored, [address]) : without(stored, address);
      if (avoidedAddresses.length > MAX_AVOIDED_ADDRESSES) {
        throw new Refusal(
          'resource-exhausted',
          `The list holds ${MAX_AVOIDED_ADDRESSES} addresses. Remove one first.`,
        );
      }
      tx.update(ref, { avoidedAddresses });
    });
    if (!isAvoided) await markOpenSlotsDue(backend, member.id);
  },
);
