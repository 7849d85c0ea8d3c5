import { screen } from '@testing-library/react-native';

import { expectGone, expectToSee, tap, type } from '@/__tests__/support/gestures';
import { openApp, restartApp, setAirplaneMode, stage } from '@/__tests__/support/phone';
import { HOUR, SECOND } from '@/core/time/durations';
import { inDays } from '@/dev/testing/stage';
import { roundsIn } from '@/functions/src/games/collections';
import { seedQuestions } from '@/functions/src/games/seedQuestions';
import { listHeldRatings } from '@/functions/src/ratings/moderation';

let kim, lee, max, matchId;

beforeEach(async () => {
  [kim, lee, max] = await Promise.all(
    ['Kim', 'Lee', 'Max'].map((displayName) => stage.addMember({ displayName })),
  );
  matchId = (await stage.addMatch([kim, lee, max], { date: inDays(-2) })).id;
});

async function openChat(standIns = {}) {
  await openApp(kim, standIns);
  await tap(/^Matches/);
  await tap(/Lee/);
}

describe('a ladder that a partner ran', () => {
  const roles = ['Pays', 'Books', 'Leads'];

  beforeEach(() => stage.call(lee, 'startLadder', { matchId, resultId: 'run', roles }));

  test('keeps its result covered in the chat', async () => {
    await openChat();

    await expectToSee('Watch the run');
    expect(screen.queryByLabelText(/: Pays$/)).toBeNull();
  });

  test('gives a screen reader its result at once', async () => {
    await openChat({ isScreenReaderOn: () => Promise.resolve(true) });

    expect(await screen.findByLabelText(/: Pays$/)).toBeOnTheScreen();
  });
});

describe('a balance round', () => {
  let round;

  beforeEach(async () => {
    await seedQuestions(stage.backend.db);
    await stage.call(lee, 'startBalanceRound', { matchId, roundId: 'round' });
    await stage.call(lee, 'answerBalanceRound', { matchId, roundId: 'round', choice: 'A' });
    round = await stage.read(`matches/${matchId}/balanceRounds/round`);
  });

  test('shows who chose what after the last answer', async () => {
    await stage.call(max, 'answerBalanceRound', { matchId, roundId: 'round', choice: 'A' });
    await openChat();

    await tap('Balance game');
    await tap(round.optionB);

    expect(await screen.findByLabelText(`${round.optionB}: Kim`)).toBeOnTheScreen();
  });

  test('shows a member their own pick when they come back to it', async () => {
    await stage.call(kim, 'answerBalanceRound', { matchId, roundId: 'round', choice: 'B' });
    await openChat();

    await tap('See your pick');

    expect(
      await screen.findByRole('radio', { name: round.optionB, checked: true }),
    ).toBeOnTheScreen();
  });

  test('closes on time for a watcher whose phone is an hour behind', async () => {
    await roundsIn(stage.backend.db, matchId)
      .doc('round')
      .update({ closesAt: Date.now() + 5 * SECOND });

    await openChat({ now: () => Date.now() - HOUR });

    expect(await screen.findByLabelText(`${round.optionA}: Lee`)).toBeOnTheScreen();
  });
});

test('Home’s question about a meal stays away once it is dismissed', async () => {
  await stage.addMatch([kim, lee], { date: inDays(-3), kind: 'coffee' });
  await openApp(kim);
  await tap('Don’t ask about this lunch');
  await expectGone('How was lunch?');

  await restartApp();

  await expectToSee('How was coffee?');
  expect(screen.queryByText('How was lunch?')).toBeNull();
});

describe('a rating', () => {
  beforeEach(async () => {
    await openChat();
    await tap(/How was lunch/);
  });

  test('that fails offline arrives whole on Retry', async () => {
    await tap('2 stars');
    await tap('Max');
    await type('Note (optional)', 'Never came');
    await setAirplaneMode(true);
    await tap('Send rating');
    await expectToSee('Couldn’t reach Noonish.');

    await setAirplaneMode(false);
    await tap('Retry');

    await expectToSee('Thanks, your rating is saved.');
    const held = await listHeldRatings(stage.backend.db);
    expect(held.filter((rating) => rating.matchId === matchId)).toMatchObject([
      { stars: 2, note: 'Never came', subject: { userId: max.id } },
    ]);
  });

  test('from another phone closes the form', async () => {
    const rating = { stars: 5, meetAgain: true, note: '', aboutId: null };

    await stage.call(kim, 'rateMatch', { ...rating, matchId, clientId: 'other-phone' });

    await expectToSee('You gave this lunch 5 stars.');
  });
});
