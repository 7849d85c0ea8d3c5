import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { PlaceChoice } from '@/core/calls/matches';
import {
  afterAccepting,
  afterProposingPlace,
  afterProposingTime,
  hasNewPlan,
} from '@/core/matches/proposals';
import type { Match, Place } from '@/core/model/match';
import { SYSTEM_SENDER, type MessageContent } from '@/core/model/message';
import { Refusal } from '@/core/refusal';
import { MINUTE } from '@/core/time/durations';
import { messagesIn, postMessage } from '@/functions/src/chat/messages';
import type { Backend } from '@/functions/src/platform/backend';
import { memberCall, memberTransaction } from '@/functions/src/platform/calls';
import { matchesIn } from '@/functions/src/platform/collections';
import { enforceRateLimit, type RateLimit } from '@/functions/src/platform/rateLimit';
import { venuesIn } from '@/functions/src/venues/venues';

import { readOwnMatch } from './readOwnMatch';

const PROPOSALS: RateLimit = {
  name: 'proposals',
  uses: 40,
  per: 10 * MINUTE,
  message: 'That is a lot of proposals. Try again in a few minutes.',
};

function savePlan(tx: Transaction, db: Firestore, before: Match, after: Match): void {
  tx.set(matchesIn(db).doc(after.id), after);
  if (!hasNewPlan(before, after)) return;
  postMessage(tx, db, {
    id: messagesIn(db, after.id).doc().id,
    matchId: after.id,
    senderId: SYSTEM_SENDER,
    type: 'system',
    body: before.state === 'confirmed' ? 'New plan confirmed' : 'Plan confirmed',
    payload: { event: 'confirmed' },
  });
}

async function propose(
  backend: Backend,
  { matchId, userId, proposalId }: { matchId: string; userId: string; proposalId: string },
  content: Extract<MessageContent, { type: 'time' | 'place' }>,
): Promise<void> {
  const { db } = backend;
  await enforceRateLimit(backend, userId, PROPOSALS);

  await db.runTransaction(async (tx) => {
    const before = await readOwnMatch(tx, db, { matchId, userId });
    const isRetry = (await tx.get(messagesIn(db, matchId).doc(proposalId))).exists;
    if (isRetry) return;

    const move = { userId, proposalId, now: backend.now() };
    const after =
      content.type === 'time'
        ? afterProposingTime(before, content.payload.time, move)
        : afterProposingPlace(before, content.payload.place, move);
    const isNewProposal = [after.timeProposal.id, after.placeProposal?.id].includes(proposalId);
    if (isNewProposal) {
      postMessage(tx, db, { ...content, id: proposalId, matchId, senderId: userId });
    }
    savePlan(tx, db, before, after);
  });
}

async function readPlace(db: Firestore, choice: PlaceChoice): Promise<Place> {
  if ('name' in choice) return { venueId: null, name: choice.name, position: null };
  const venue = (await venuesIn(db).doc(choice.venueId).get()).data();
  if (!venue) {
    throw new Refusal('not-found', 'That place is no longer listed. Type its name instead.');
  }
  return { venueId: venue.id, name: venue.name, position: { lat: venue.lat, lng: venue.lng } };
}

export const proposeTime = memberCall('proposeTime', (backend, member, { time, ...ids }) =>
  propose(
    backend,
    { ...ids, userId: member.id },
    { type: 'time', body: 'Proposed a time', payload: { time } },
  ),
);

export const proposePlace = memberCall('proposePlace', async (backend, member, input) => {
  const place = await readPlace(backend.db, input.place);
  await propose(
    backend,
    { ...input, userId: member.id },
    { type: 'place', body: `Suggested ${place.name}`, payload: { place } },
  );
});

export const acceptProposal = memberTransaction(
  'acceptProposal',
  async (tx, { db, now }, { userId, matchId, proposalId }) => {
    const match = await readOwnMatch(tx, db, { matchId, userId });
    savePlan(tx, db, match, afterAccepting(match, { userId, proposalId, now: now() }));
  },
);
