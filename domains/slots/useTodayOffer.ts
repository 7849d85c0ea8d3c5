import { kindSchema } from '@/core/model/slot';
import { isAwayOn } from '@/core/slots/away';
import { banEndsAt } from '@/core/slots/ban';
import { NO_DAYS, withOnlyDate } from '@/core/slots/selection';
import { offerForToday } from '@/core/slots/today';
import { useNow } from '@/domains/app/useNow';
import { useMember } from '@/domains/session/member';

import { useLocalClock } from './useLocalClock';
import type { PostDraft } from './usePostForm';
import { useSlots } from './useSlots';
import { useUsualSettings } from './useUsualSettings';

/** A post for today alone, at the member's own location, while there is time for one. */
export function useTodayOffer(): PostDraft | undefined {
  const now = useNow();
  const member = useMember();
  const clock = useLocalClock(now);
  const slots = useSlots().data;
  const { usualFor } = useUsualSettings();
  if (!slots || banEndsAt(member, now) || isAwayOn(clock.date, member.absences)) return undefined;

  const settings = offerForToday(kindSchema.options.map(usualFor), slots, clock);
  const today = withOnlyDate(NO_DAYS, clock.date, clock.date);
  return settings && { ...settings, ...today, placeId: null, repeats: false };
}
