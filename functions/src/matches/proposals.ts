import * as agree from '@/core/matches/lifecycle/agree';
import type { Effect } from '@/core/matches/lifecycle/effects';
import type { ProposalAction } from '@/core/matches/proposals';
import type { Match } from '@/core/model/match';
import type { User } from '@/core/model/user';
import { MINUTE } from '@/core/time/durations';
import { messagesIn } from '@/functions/src/chat/messages';
import type { Backend } from '@/functions/src/platform/backend';
import { memberCall } from '@/functions/src/platform/calls';
import { claimId } from '@/functions/src/platform/claimId';
import { enforceRateLimit, type RateLimit } from '@/functions/src/platform/rateLimit';

import { applyEffects } from './applyEffects';
import { readOwnMatch } from './readOwnMatch';
import { readPlace } from './readPlace';

type ProposalIds = { matchId: string; proposalId: string };

const PROPOSAL_LIMIT: RateLimit = {
  name: 'proposals',
  uses: 40,
  windowMs: 10 * MINUTE,
  message: 'That is a lot of proposals. Try again in a few minutes.',
};

async function propose(
  backend: Backend,
  userId: string,
  { matchId, proposalId: pickedId }: ProposalIds,
  decide: (match: Match, action: ProposalAction) => Effect[],
): Promise<void> {
  const { db, now } = backend;
  await enforceRateLimit(backend, userId, PROPOSAL_LIMIT);

  await db.runTransaction(async (tx) => {
    const [match, { id: proposalId, isRetry }] = await Promise.all([
      readOwnMatch(tx, db, { matchId, userId }),
      claimId(tx, messagesIn(db, matchId), { pickedId, userId, authorField: 'senderId' }),
    ]);
    if (!isRetry) applyEffects(tx, db, decide(match, { userId, proposalId, now: now() }));
  });
}

export const proposeTime = memberCall('proposeTime', (backend, member, input) =>
  propose(backend, member.id, input, (match, action) =>
    agree.proposeTime(match, input.time, action),
  ),
);

export const proposePlace = memberCall('proposePlace', async (backend, member, input) => {
  const place = await readPlace(backend.db, member, input);
  await propose(backend, member.id, input, (match, action) =>
    agree.proposePlace(match, place, action),
  );
});

function answerWith(decide: (match: Match, action: ProposalAction) => Effect[]) {
  return ({ db, now }: Backend, { id: userId }: User, { matchId, proposalId }: ProposalIds) =>
    db.runTransaction(async (tx) => {
      const match = await readOwnMatch(tx, db, { matchId, userId });
      applyEffects(tx, db, decide(match, { userId, proposalId, now: now() }));
    });
}

export const acceptProposal = memberCall('acceptProposal', answerWith(agree.acceptProposal));
export const declineProposal = memberCall('declineProposal', answerWith(agree.declineProposal));
