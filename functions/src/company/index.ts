import type { Feature } from '@/functions/src/platform/feature';

import { readCompanySize } from './activeMembers';
import { readAdminStatus, requestAdminRights } from './adminRequests';
import { addClosedDay, previewClosedDay, removeClosedDay } from './closedDays';
import { lapseOverdueMembers, remindToConfirmEmail, renewAfterLapse } from './leavers';
import { countMembers, listMembers } from './listMembers';
import { followMembership, removeMember, restoreMember } from './membership';
import { upgradeMembers } from './upgradeMembers';

export const company = {
  calls: {
    previewClosedDay,
    addClosedDay,
    removeClosedDay,
    readCompanySize,
    readAdminStatus,
    requestAdminRights,
    listMembers,
    countMembers,
    removeMember,
    restoreMember,
  },
  triggers: { followMembership, renewAfterLapse },
  jobs: [upgradeMembers, lapseOverdueMembers, remindToConfirmEmail],
} satisfies Feature;
