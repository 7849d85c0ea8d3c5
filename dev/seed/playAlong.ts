import { randomUUID } from 'node:crypto';

import { delay, limitAsync, memoize, sample } from 'es-toolkit';

import { nextStep } from '@/core/matches/nextStep';
import { SIDES } from '@/core/model/games';
import type { Match } from '@/core/model/match';
import { textMessageId } from '@/core/model/message';
import { SECOND } from '@/core/time/durations';
import { signedInAs } from '@/dev/testing/signedInAs';
import { messagesIn } from '@/functions/src/chat/messages';
import { roundsIn } from '@/functions/src/games/collections';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn } from '@/functions/src/platform/collections';
import { dataOf, required } from '@/functions/src/platform/documents';
import type { Firebase } from '@/services/firebase/connection';
import { call } from '@/services/firebase/requests';
import { deliverMessage } from '@/services/repositories/messages';

type Turn = { backend: Backend; phone: Firebase; userId: string; match: Match };

const REPLY_DELAY_MS = 1.5 * SECOND;
const REPLIES = ['Sounds good to me!', 'Looking forward to it.', 'Great. Pick any place you like.'];

async function acceptWhatIsProposed({ backend, phone, userId, match }: Turn) {
  const step = nextStep(match, userId, backend.now());
  const accept = (proposalId: string) =>
    call(phone, 'acceptProposal', { matchId: match.id, proposalId });
  if (step === 'acceptTime') await accept(match.timeProposal.id);
  if (step === 'acceptPlace' && match.placeProposal) await accept(match.placeProposal.id);
}

async function answerOpenRound({ backend, phone, userId, match }: Turn) {
  const [round] = dataOf(await roundsIn(backend.db, match.id).where('state', '==', 'open').get());
  if (!round || round.answeredIds.includes(userId)) return;
  await call(phone, 'answerBalanceRound', {
    matchId: match.id,
    roundId: round.id,
    choice: sample(SIDES),
  });
}

async function replyToPerson({ backend, phone, userId, match }: Turn, playedIds: Set<string>) {
  const [last] = dataOf(
    await messagesIn(backend.db, match.id).orderBy('sentAt', 'desc').limit(1).get(),
  );
  if (last?.type !== 'text' || playedIds.has(last.senderId)) return;
  const id = textMessageId(randomUUID());
  await deliverMessage(phone, { id, matchId: match.id, senderId: userId, body: sample(REPLIES) });
}

/** Plays these members in their chats, for as long as their ids stay in the set. */
export function playAlong(backend: Backend, playedIds: Set<string>): void {
  const phoneOf = memoize((userId: string) => signedInAs(backend, userId));

  // One chat at a time, so that no message is answered twice.
  const takeTurns = limitAsync(async (matchId: string) => {
    const match = required(await matchesIn(backend.db).doc(matchId).get());
    if (match.state === 'cancelled') return;
    for (const userId of match.memberIds.filter((id) => playedIds.has(id))) {
      const turn = { backend, phone: await phoneOf(userId), userId, match };
      await acceptWhatIsProposed(turn);
      await answerOpenRound(turn);
      await replyToPerson(turn, playedIds);
    }
  }, 1);

  matchesIn(backend.db).onSnapshot((snapshot) => {
    for (const { doc } of snapshot.docChanges()) {
      delay(REPLY_DELAY_MS)
        .then(() => takeTurns(doc.id))
        .catch(console.error);
    }
  }, console.error);
}
