import type { Repeat } from '@/core/model/slot';
import { Refusal } from '@/core/refusal';
import { DAY } from '@/core/time/durations';
import type { RateLimit } from '@/functions/src/platform/rateLimit';

// Each save tries a radius, which is how somebody would probe a colleague's distance.
export const EDIT_LIMIT: RateLimit = {
  name: 'editSlot',
  uses: 30,
  windowMs: DAY,
  message: 'You’ve changed your slots a lot today. Try again tomorrow.',
};

export const POST_LIMIT: RateLimit = {
  name: 'postSlots',
  uses: 60,
  windowMs: DAY,
  message: 'You’ve posted a lot today. Try again tomorrow.',
};

export const MAX_REPEATS = 10;

export function requireRoomForRepeat(repeats: Repeat[]): void {
  if (repeats.length < MAX_REPEATS) return;
  throw new Refusal('resource-exhausted', `You can have ${MAX_REPEATS} routines. Stop one first.`);
}
