import { sortBy, without } from 'es-toolkit';

import type { Random } from '@/core/random';
import { isUpcoming } from '@/core/model/match';
import type { Repeat } from '@/core/model/slot';
import type { User } from '@/core/model/user';
import { settingsOf } from '@/core/slots/draft';
import { daysAfter } from '@/core/time/wallClock';
import type { TestServer } from '@/dev/testing/testServer';

import { block, editProfile, unblock } from '../support/phoneWrites';
import type { World } from './referee';
import { adminOf, someSettings, someWeekdays, somewhere, TEAMS } from './town';

type Scene = World & { repeats: Repeat[] };

export type Action<Subject = never> = {
  /** How often it happens, against the others. */
  weight: number;
  /** All that it could be done to, in an order that is the same in every run. */
  among: (scene: Scene) => Subject[];
  act: (subject: Subject, server: TestServer, random: Random) => Promise<unknown>;
};

const STOCKHOLM = { lat: 59.33, lng: 18.06 };
const SCOPES = ['date', 'series'] as const;

const membersWho = (are: (user: User) => boolean) => (scene: Scene) =>
  Object.values(scene.users).filter(are);
const members = membersWho(({ status, isAdmin }) => status === 'active' && !isAdmin);
const ownerOf = ({ userId }: { userId: string }) => ({ id: userId });

function openSlots({ slots }: Scene) {
  const open = slots.filter(({ state }) => state === 'open');
  return sortBy(open, ['id']);
}

function seats({ matches, now }: Scene) {
  const taken = matches
    .filter((match) => isUpcoming(match, now))
    .flatMap((match) =>
      match.memberIds.map((userId, index) => ({ match, userId, slotId: match.slotIds[index] })),
    );
  return sortBy(taken, ['slotId']);
}

function action<Subject>(
  weight: number,
  among: Action<Subject>['among'],
  act: Action<Subject>['act'],
): Action<Subject> {
  return { weight, among, act };
}

export const ACTIONS = {
  post: action(2, members, (member, { call }, random) =>
    call(member, 'postSlots', {
      seriesId: `series${random.below(1_000_000)}`,
      settings: someSettings(random),
      weekdays: someWeekdays(random),
      repeats: random.below(9) === 0,
      matchesFirstDateAtOnce: true,
    }),
  ),

  edit: action(3, openSlots, async (slot, { call }, random) => {
    const { change } = await call(ownerOf(slot), 'explainSlot', { slotId: slot.id });
    return call(ownerOf(slot), 'editSlot', {
      slotId: slot.id,
      settings: change ? { ...settingsOf(slot), ...change } : someSettings(random),
      scope: random.pick(SCOPES),
    });
  }),

  deleteSlot: action(1, openSlots, (slot, { call }, random) =>
    call(ownerOf(slot), 'deleteSlot', { slotId: slot.id, scope: random.pick(SCOPES) }),
  ),

  changeRepeat: action(
    1,
    ({ repeats }) => repeats,
    (repeat, { call }) =>
      call(ownerOf(repeat), 'changeRepeat', {
        repeatId: repeat.id,
        change: repeat.renewsAt ? 'stop' : 'resume',
      }),
  ),

  editRepeat: action(
    1,
    ({ repeats }) => repeats,
    (repeat, { call }, random) =>
      call(ownerOf(repeat), 'editRepeat', {
        repeatId: repeat.id,
        settings: someSettings(random),
        weekdays: someWeekdays(random),
      }),
  ),

  move: action(3, openSlots, (slot, { call }, random) => {
    const position = random.below(8) === 0 ? STOCKHOLM : somewhere(random);
    return call(ownerOf(slot), 'setSpot', { ...position, source: 'manual' });
  }),

  changeTeam: action(2, openSlots, ({ userId }, { backend }, random) =>
    editProfile(backend, userId, { team: random.pick(TEAMS) }),
  ),

  goAway: action(2, seats, (seat, { call }, random) => {
    const from = seat.match.date;
    return call(ownerOf(seat), 'setAway', {
      away: { from, to: daysAfter(from, random.below(10)) },
    });
  }),

  comeBack: action(
    1,
    membersWho(({ absences }) => absences.length > 0),
    (member, { call }) => call(member, 'endAbsence', { absence: member.absences[0] }),
  ),

  agreeOnPlan: action(2, seats, async ({ match, userId }, { call }) => {
    const time = { matchId: match.id, proposalId: match.timeProposal.id };
    const place = { matchId: match.id, proposalId: 'kitchen' };
    await call({ id: userId }, 'proposePlace', { ...place, place: { name: 'The kitchen' } });
    for (const id of match.memberIds) {
      await call({ id }, 'acceptProposal', time);
      await call({ id }, 'acceptProposal', place);
    }
  }),

  cancel: action(3, seats, (seat, { call }) =>
    call(ownerOf(seat), 'cancelMatch', { matchId: seat.match.id }),
  ),

  block: action(2, seats, ({ match, userId }, { backend }, random) => {
    const blockedId = random.pick(without(match.memberIds, userId).sort());
    return block(backend, { blockerId: userId, blockedId }, match.id);
  }),

  unblock: action(
    1,
    ({ blocks }) => blocks,
    (pair, { backend }) => unblock(backend, pair),
  ),

  remove: action(1, members, (member, { call }) =>
    call(adminOf(member), 'removeMember', { userId: member.id }),
  ),

  restore: action(
    1,
    membersWho(({ status }) => status === 'removed'),
    async (member, { call }, random) => {
      await call(adminOf(member), 'restoreMember', { userId: member.id });
      await call(member, 'setSpot', { ...somewhere(random), source: 'manual' });
    },
  ),

  deleteAccount: action(1, members, (member, { call }) =>
    call(member, 'deleteAccount', { erasesMessages: false }),
  ),
};
