import { z } from 'zod';

import { adminRequestSchema } from '@/core/company/adminRequest';
import { listedStatusSchema, MAX_QUERY_LENGTH, type ListedMember } from '@/core/company/directory';
import { idSchema } from '@/core/model/id';
import type { Overview } from '@/core/overview/periods';
import { teamSchema } from '@/core/profile/profileSchema';
import type { Team } from '@/core/profile/teams';
import { textSchema } from '@/core/text/characters';

import { takes } from './contract';

const memberListSchema = z.object({
  status: listedStatusSchema,
  query: textSchema(MAX_QUERY_LENGTH, `Search with at most ${MAX_QUERY_LENGTH} characters.`),
  /** The `next` of the page before, or empty for the first. */
  after: textSchema(1000),
});

/** Only for an admin of a verified company, and always about their own. */
export const companyCalls = {
  listMembers: takes(memberListSchema).returns<{ members: ListedMember[]; next: string | null }>(),
  countMembers: takes(z.object({})).returns<{ count: number }>(),
  readOverview: takes(z.object({})).returns<Overview>(),
  exportOverview: takes(z.object({})).returns<{ csv: string }>(),
  countTeams: takes(z.object({})).returns<{ teams: Team[] }>(),
  renameTeam: takes(
    z.object({ from: textSchema(1000).pipe(z.string().min(1)), to: teamSchema }),
  ).returns(),
  removeMember: takes(z.object({ userId: idSchema })).returns(),
  restoreMember: takes(z.object({ userId: idSchema })).returns(),
};

/** For any member, about their own company. */
export const colleagueCalls = {
  readCompanySize: takes(z.object({})).returns<{ atLeast: number }>(),
  readAdminStatus: takes(z.object({})).returns<{
    hasOtherAdmin: boolean;
    hasOpenRequest: boolean;
  }>(),
  requestAdminRights: takes(adminRequestSchema).returns(),
};
