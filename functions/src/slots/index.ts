import type { Feature } from '@/functions/src/platform/feature';

import { changeRepeat } from './changeRepeat';
import { deleteSlot } from './deleteSlot';
import { editSlot } from './editSlot';
import { eraseOldSlots, expireSlots } from './expireSlots';
import { postSlots } from './postSlots';
import { readSpotClock } from './readSpotClock';
import { renewDueRepeats } from './renewDueRepeats';
import { setAway } from './setAway';
import { slotsFollowMember } from './slotsFollowMember';

export const slots = {
  calls: { postSlots, editSlot, deleteSlot, changeRepeat, setAway, readSpotClock },
  triggers: { slotsFollowMember },
  jobs: [expireSlots, eraseOldSlots, renewDueRepeats],
} satisfies Feature;
