import type { Feature } from '@/functions/src/platform/feature';

import { countMembers, listMembers } from './listMembers';
import { followMembership, removeMember, restoreMember } from './membership';
import { deleteOffice, saveOffice } from './offices';

export const company = {
  calls: { listMembers, countMembers, removeMember, restoreMember, saveOffice, deleteOffice },
  triggers: { followMembership },
} satisfies Feature;
