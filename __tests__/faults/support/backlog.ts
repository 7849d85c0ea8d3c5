import type { User } from '@/core/model/user';
import { EMAIL_LAPSED, emailConfirmedAt } from '@/core/signIn/confirmation';
import { DAY, MINUTE } from '@/core/time/durations';
import { daysAfter } from '@/core/time/wallClock';
import { metresNorth, MONDAY, MONDAY_MORNING } from '@/dev/testing/fixtures';
import { sendText } from '@/dev/testing/messages';
import { storeAll } from '@/dev/testing/records';
import { aPost, aRepeat } from '@/dev/testing/slots';
import type { TestServer } from '@/dev/testing/testServer';
import { beginDeletion } from '@/functions/src/account/deletions';
import { messagesIn } from '@/functions/src/chat/messages';
import { questionsIn } from '@/functions/src/games/collections';
import { QUESTIONS } from '@/functions/src/games/questions';
import { matchBatchesIn, newBatch } from '@/functions/src/notices/matchBatches';
import { emailOnce } from '@/functions/src/notices/emails';
import { scheduleUnreadCheck } from '@/functions/src/notices/unreadEmails';
import { usersIn } from '@/functions/src/platform/collections';
import { teamMergesIn } from '@/functions/src/profile/mergedTeams';
import { repeatsIn } from '@/functions/src/slots/ownSlots';

import type { Mirror } from './mirror';
import { block, editProfile, unblock } from './phoneWrites';

/** Two members of a company of their own, who already know of their match. */
type Cast = TestServer & { kim: User; lee: User; matchId: string };

/** Its steps are taken one by one, so that each raises events of its own. */
type Story = (cast: Cast) => (() => Promise<unknown>)[];

const onDay = (days: number) => ({ date: daysAfter(MONDAY, days) });

const STORIES: Record<string, Story> = {
  posted: ({ call, kim, lee }) =>
    [kim, lee].map((member) => () => call(member, 'postSlots', aPost({ weekdays: [2] }))),

  renamed: ({ backend, kim }) =>
    ['Kimmy', 'Kimberly'].map((displayName) => () => editProfile(backend, kim.id, { displayName })),

  moved: ({ addSlot, call, kim, lee }) => [
    () => call(kim, 'setSpot', { ...metresNorth(5000), source: 'manual' }),
    () => addSlot({ ...kim, ...metresNorth(5000) }, { ...onDay(1), dueAt: null }),
    () => addSlot(lee, { ...onDay(1), dueAt: null, createdAt: 0 }),
    () => call(kim, 'setSpot', { ...metresNorth(100), source: 'manual' }),
  ],

  chatted: ({ backend, kim, lee, matchId }) =>
    [kim, lee].map(
      ({ id: senderId }) =>
        () =>
          sendText(backend.db, matchId, senderId),
    ),

  unread: ({ backend, kim, matchId }) => [
    async () => {
      await sendText(backend.db, matchId, kim.id);
      const texts = await messagesIn(backend.db, matchId).where('type', '==', 'text').get();
      await scheduleUnreadCheck(backend, { ...texts.docs[0].data(), id: 'earlier' });
    },
  ],

  silent: ({ backend, matchId }) => [
    () => backend.db.doc(`matches/${matchId}`).update({ remindsAt: MONDAY_MORNING }),
  ],

  agreed: ({ call, kim, lee, matchId }) =>
    [kim, lee].flatMap((member) => [
      () => call(member, 'proposeTime', { matchId, proposalId: 'time', time: '12:15' }),
      () =>
        call(member, 'proposePlace', { matchId, proposalId: 'place', place: { name: 'Nokka' } }),
    ]),

  played: ({ backend, call, kim, matchId }) => [
    () => storeAll(questionsIn(backend.db), QUESTIONS.slice(0, 1)),
    () => call(kim, 'startBalanceRound', { matchId, roundId: 'round' }),
  ],

  cancelled: ({ call, kim, matchId }) => [() => call(kim, 'cancelMatch', { matchId })],

  blocked: ({ backend, kim, lee, matchId }) =>
    [block, unblock, block].map(
      (write) => () => write(backend, { blockerId: kim.id, blockedId: lee.id }, matchId),
    ),

  suspended: ({ backend, kim }) => [
    () => usersIn(backend.db).doc(kim.id).update({ status: 'suspended' }),
  ],

  unconfirmed: ({ backend, kim, lee }) => [
    () => usersIn(backend.db).doc(kim.id).update({ confirmEmailBy: MONDAY_MORNING }),
    () =>
      usersIn(backend.db)
        .doc(lee.id)
        .update({ confirmEmailBy: MONDAY_MORNING + DAY }),
  ],

  confirmedLate: ({ backend, kim }) => [
    () =>
      storeAll(repeatsIn(backend.db), [
        aRepeat(kim, { id: kim.id, renewsAt: MONDAY_MORNING + DAY }),
      ]),
    () => usersIn(backend.db).doc(kim.id).update(EMAIL_LAPSED),
    () => usersIn(backend.db).doc(kim.id).update(emailConfirmedAt(MONDAY_MORNING)),
  ],

  typedOldTeamName: ({ backend, kim }) => [
    () =>
      teamMergesIn(backend.db)
        .doc(kim.companyId)
        .set({ merges: [{ key: 'dev', name: 'IT' }] }),
    () => editProfile(backend, kim.id, { team: 'Dev' }),
  ],

  closed: ({ addCompany, kim }) => {
    const closedDays = [{ date: MONDAY, officeId: null, addedAt: MONDAY_MORNING }];
    return [() => addCompany({ id: kim.companyId, closedDays })];
  },

  leaving: ({ backend, kim }) => [() => beginDeletion(backend.db, kim.id, true)],

  longGone: ({ call, clock, addMember }) => [
    async () => {
      clock.now -= 40 * DAY;
      await call(await addMember({ id: 'gone' }), 'deleteAccount', { erasesMessages: false });
      clock.now += 40 * DAY;
    },
  ],

  leftOut: ({ addSlot, kim }) => [
    () => addSlot(kim, onDay(-3)),
    () => addSlot(kim, { ...onDay(-40), state: 'expired' }),
  ],

  repeating: ({ backend, kim, lee }) =>
    [kim, lee].map(
      (member) => () => storeAll(repeatsIn(backend.db), [aRepeat(member, { id: member.id })]),
    ),

  unattended: ({ addMatch, backend, kim, lee }) => [
    () => addMatch([kim, lee], onDay(-2)),
    () => addMatch([kim, lee], onDay(-1)),
    () => storeAll(repeatsIn(backend.db), [aRepeat(kim, { startedAt: 0 })]),
  ],

  mailWasDown: ({ backend, kim, matchId }) => {
    const mailer = { send: () => Promise.reject(new Error('The mail server is down.')) };
    const email = { userId: kim.id, event: 'matched', matchIds: [matchId] };
    return [() => Promise.allSettled([emailOnce({ ...backend, mailer }, 'failed', email)])];
  },

  matcherWasKilled: ({ backend, matchId }) => [
    () => storeAll(matchBatchesIn(backend.db), [newBatch(matchId, MONDAY_MORNING)]),
  ],
};

/** Leaves work for every trigger and every job, with the events waiting in the mirror. */
export async function stageBacklog(server: TestServer, mirror: Mirror): Promise<void> {
  const steps = [];
  for (const [companyId, story] of Object.entries(STORIES)) {
    const addMember = (team: string) =>
      server.addMember({ id: `${companyId}-${team}`, companyId, team });
    const [kim, lee] = [await addMember('kim'), await addMember('lee')];
    const { id: matchId } = await server.addMatch([kim, lee]);
    steps.push(...story({ ...server, kim, lee, matchId }));
  }
  await mirror.catchUp();
  mirror.takeEvents();

  for (const step of steps) {
    await step();
    await mirror.catchUp();
  }
  server.clock.now += 10 * MINUTE;
}
