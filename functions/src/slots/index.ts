import type { Feature } from '@/functions/src/platform/feature';

import { endAbsence, setAway } from './absences';
import { changeRepeat } from './changeRepeat';
import { deleteSlot } from './deleteSlot';
import { editRepeat } from './editRepeat';
import { editSlot } from './editSlot';
import { eraseOldSlots, expireSlots } from './expireSlots';
import { postSlots } from './postSlots';
import { readSpotClock } from './readSpotClock';
import { renewDueRepeats } from './renewDueRepeats';
import { slotsFollowCompany } from './slotsFollowCompany';
import { slotsFollowMember } from './slotsFollowMember';

export const slots = {
  calls: {
    postSlots,
    editSlot,
    deleteSlot,
    changeRepeat,
    editRepeat,
    setAway,
    endAbsence,
    readSpotClock,
  },
  triggers: { slotsFollowMember, slotsFollowCompany },
  jobs: [expireSlots, eraseOldSlots, renewDueRepeats],
} satisfies Feature;
