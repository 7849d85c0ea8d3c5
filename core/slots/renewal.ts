import { unionBy } from 'es-toolkit';

import type { Company } from '@/core/model/company';
import type { Repeat, Slot } from '@/core/model/slot';
import { hasLapsed } from '@/core/model/user';
import type { Instant } from '@/core/time/types';

import { banEndsAt } from './ban';
import { isClosed } from './closedDays';
import { clashingDates } from './overlap';
import { clockAt, nextRenewalAt, slotsAhead, type Owner } from './placement';
import { siteOf } from './site';
import { isRefillable, restoreSlot } from './transitions';

type Context = { owner: Owner; slots: Slot[]; company: Company };

function findMissingSlots(
  repeat: Repeat,
  { owner, slots, company }: Context,
  now: Instant,
): Slot[] {
  if (banEndsAt(owner, now) || hasLapsed(owner)) return [];
  return slotsAhead(repeat, owner, now)
    .flatMap((fresh) => {
      const stored = slots.find(({ id }) => id === fresh.id);
      if (!stored) return fresh;
      return isRefillable(stored) ? restoreSlot(stored, owner, now) : [];
    })
    .filter((slot) => !isClosed(slot, company));
}

/** Fills the next 14 days of the running repeats. It returns those, and all the member's slots. */
export function renew(
  repeats: Repeat[],
  context: Context,
  now: Instant,
): { slots: Slot[]; repeats: Repeat[] } {
  let { slots } = context;
  const renewed: Repeat[] = [];

  for (const repeat of repeats.filter(({ renewsAt }) => renewsAt !== null)) {
    const missing = findMissingSlots(repeat, context, now);
    const clashes = clashingDates(missing, slots);
    const posted = missing.filter(({ date }) => !clashes.includes(date));
    slots = unionBy(posted, slots, ({ id }) => id);

    const site = siteOf(repeat, context.owner);
    const stillSkipped = repeat.skippedDates.filter((date) => date >= clockAt(site, now).date);
    renewed.push({
      ...repeat,
      skippedDates: [...stillSkipped, ...clashes],
      renewsAt: nextRenewalAt(site, now),
    });
  }
  return { slots, repeats: renewed };
}
