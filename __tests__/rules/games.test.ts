import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { dbOf, kim, lee, oli, rem } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';
import { storeAll } from '@/dev/testing/records';
import { questionsIn } from '@/functions/src/games/collections';

const QUESTION = { id: 'drinks', optionA: 'Tea', optionB: 'Coffee', active: true };

let matchId;

beforeEach(async () => {
  matchId = (await server.addMatch([kim, lee, rem])).id;
  await storeAll(questionsIn(server.backend.db), [QUESTION]);
  await server.call(kim, 'startLadder', { matchId, resultId: 'run', roles: ['a', 'b', 'c'] });
  await server.call(kim, 'startBalanceRound', { matchId, roundId: 'round' });
  await server.call(kim, 'answerBalanceRound', { matchId, roundId: 'round', choice: 'B' });
});

const inMatch = (member, path) => doc(dbOf(member), `matches/${matchId}/${path}`);

describe.each(['ladderResults/run', 'balanceRounds/round'])('%s', (path) => {
  test('is read by the match’s members', () => assertSucceeds(getDoc(inMatch(lee, path))));

  test('is not read by an outsider, a removed member or somebody signed out', async () => {
    for (const other of [oli, rem, null]) await assertFails(getDoc(inMatch(other, path)));
  });

  test('cannot be deleted by its starter', () => assertFails(deleteDoc(inMatch(kim, path))));
});

test('nobody stores a ladder with a seed of their own', () =>
  assertFails(setDoc(inMatch(kim, 'ladderResults/mine'), { seed: 7 })));

test('nobody changes a ladder’s result', () =>
  assertFails(updateDoc(inMatch(kim, 'ladderResults/run'), { assignments: [] })));

test('nobody closes a round by writing to it', () =>
  assertFails(updateDoc(inMatch(kim, 'balanceRounds/round'), { closesAt: 0 })));

describe('an answer in an open round', () => {
  const KIMS = 'balanceRounds/round/answers/kim';

  test('is read by its owner', async () => {
    expect((await getDoc(inMatch(kim, KIMS))).data()).toEqual({ userId: 'kim', choice: 'B' });
  });

  test('is not read by a partner', () => assertFails(getDoc(inMatch(lee, KIMS))));

  test('is not listed for a partner', () =>
    assertFails(getDocs(collection(inMatch(lee, 'balanceRounds/round'), 'answers'))));

  test('cannot be changed by its owner', () =>
    assertFails(updateDoc(inMatch(kim, KIMS), { choice: 'A' })));

  test('cannot be written past the server', () =>
    assertFails(
      setDoc(inMatch(lee, 'balanceRounds/round/answers/lee'), { userId: 'lee', choice: 'A' }),
    ));
});

test('nobody reads the questions ahead', () =>
  assertFails(getDocs(collection(dbOf(kim), 'balanceQuestions'))));

test('nobody adds a question', () =>
  assertFails(setDoc(doc(dbOf(kim), 'balanceQuestions/mine'), QUESTION)));
