import type { User } from '@/core/model/user';
import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

export const BAN = { cancellations: 3, withinDays: 30, lastsDays: 7 } as const;

type BanRecord = Pick<User, 'cancellations' | 'bannedUntil'>;

export function recentCancellations({ cancellations }: BanRecord, now: Instant): Instant[] {
  return cancellations.filter((cancelledAt) => now - cancelledAt < BAN.withinDays * DAY);
}

/** When the member can post slots again, or null if they can now. */
export function banEndsAt({ bannedUntil }: BanRecord, now: Instant): Instant | null {
  return bannedUntil !== null && now < bannedUntil ? bannedUntil : null;
}

export function nextCancellationBans(member: BanRecord, now: Instant): boolean {
  return recentCancellations(member, now).length + 1 >= BAN.cancellations;
}

/** The fields to store on a member who cancels now. */
export function afterCancellation(member: BanRecord, now: Instant): BanRecord {
  return {
    cancellations: [...recentCancellations(member, now), now],
    bannedUntil: nextCancellationBans(member, now) ? now + BAN.lastsDays * DAY : member.bannedUntil,
  };
}
