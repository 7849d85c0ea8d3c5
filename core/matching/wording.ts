import { describeDistance } from '@/core/geo/wording';
import type { Match } from '@/core/model/match';
import type { SlotSettings } from '@/core/model/slot';
import { COMMON_TAGS } from '@/core/profile/tags';
import { minutesOfDay } from '@/core/time/wallClock';

import type { FitBand, OpenReason } from './hints';

const FIT_SENTENCES: Record<FitBand, string> = {
  none: 'No fitting slots so far',
  maybe: 'Someone nearby may fit',
  few: 'About 1 to 4 people fit',
  several: 'About 5 to 14 people fit',
  many: 'About 15 or more people fit',
};

const OPEN_SENTENCES: Record<OpenReason, string> = {
  searching: 'Looking for a match. This takes a few minutes at most.',
  tooLate: 'This slot has too little time left to meet.',
  nobody: 'No other team seems to have a slot like this near you yet.',
  tooFew: 'Someone probably fits, but the group isn’t full yet.',
  noFit: 'There are slots near you that day, but none fits yours yet.',
  resting:
    'This week has all the matches that you asked for. If someone else cancels, this slot can be matched again.',
  cutOff: 'Someone probably fits, but is waiting for new people or a full group first.',
  unknown:
    'There are too many slots near you to check here. You’ll be matched as soon as one fits.',
  distance: 'Someone a little farther away may fit.',
  time: 'Someone nearby may fit at a slightly different time.',
  groupSize: 'Someone nearby may fit with another group size.',
  target: 'Someone from another company nearby may fit.',
  waiting: 'You’re looking for someone new. Someone you know may fit.',
};

const GROUP_NAMES: Record<number, string> = {
  2: 'a pair',
  3: 'a group of three',
  4: 'a group of four',
};

export function describeFits(band: FitBand): string {
  return FIT_SENTENCES[band];
}

export function describeOpenReason(reason: OpenReason): string {
  return OPEN_SENTENCES[reason];
}

/** The label of the button that applies a suggested change to a slot. */
export function describeChange(slot: SlotSettings, change: Partial<SlotSettings>): string {
  const { radiusM, startTime, endTime, groupSize, target } = change;
  if (radiusM) return `Widen to ${describeDistance(radiusM)}`;
  if (startTime) {
    return `Start ${minutesOfDay(slot.startTime) - minutesOfDay(startTime)} minutes earlier`;
  }
  if (endTime) return `End ${minutesOfDay(endTime) - minutesOfDay(slot.endTime)} minutes later`;
  if (groupSize) return `Try ${GROUP_NAMES[groupSize] ?? `a group of ${groupSize}`}`;
  if (target) return 'Open to other companies';
  return 'Match with anyone';
}

/** Why a match came about, as "First time meeting · you both like climbing". */
export function describeReason(reason: Match['reason'], memberCount = 2): string {
  const opening = reason.firstMeeting ? 'First time meeting' : 'Meeting again';
  if (reason.sharedTags.length === 0) return opening;
  const who = memberCount > 2 ? 'you all' : 'you both';
  // A tag that a member typed may be a name, so it keeps its capitals.
  const likes = reason.sharedTags.map((tag) =>
    COMMON_TAGS.includes(tag) ? tag.toLowerCase() : tag,
  );
  return `${opening} · ${who} like ${likes.slice(0, 2).join(' and ')}`;
}
