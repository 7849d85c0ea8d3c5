import { screen, waitFor } from '@testing-library/react-native';

import { expectGone, expectToSee, tap, tapEach } from '@/__tests__/support/gestures';
import {
  openApp,
  restartApp,
  setAirplaneMode,
  stage,
  withRepliesHeld,
} from '@/__tests__/support/phone';
import { weekdayOf } from '@/core/slots/dates';
import { DAY } from '@/core/time/durations';
import { formatDate } from '@/core/time/format';
import { instantAt } from '@/core/time/zones';
import { HELSINKI_ZONE, metresNorth } from '@/dev/testing/fixtures';
import { aPost, SEOUL } from '@/dev/testing/slots';
import { inDays } from '@/dev/testing/stage';

const post = (member, fields?, settings?) =>
  stage.call(member, 'postSlots', aPost(fields, settings));

/** Opens Home for a member who has posted lunch on Mondays. */
async function openWithMondays({ member = {}, fields = {}, standIns = {} } = {}) {
  const kim = await stage.addMember(member);
  const { dates } = await post(kim, fields);
  await openApp(kim, standIns);
  return { kim, dates };
}

describe('the editor', () => {
  test('says roughly how many people fit', async () => {
    await post(await stage.addMember());
    await openApp(await stage.addMember());

    await tapEach('New slot', 'Monday');

    await expectToSee('About 1 to 4 people fit');
  });

  test('previews the dates at the location, whatever zone the phone is in', async () => {
    const mondayAtOneInSeoul = Date.parse('2027-01-11T04:00Z');
    await openApp(await stage.addMember(SEOUL), { now: () => mondayAtOneInSeoul });

    await tap('New slot');

    await expectToSee('25 Jan');
  });

  test('refuses a window that is too short, with the reason', async () => {
    await openApp(await stage.addMember());

    await tapEach('New slot', 'Monday', /^End time/, /^12(\sPM)?$/, ':15', /^Set to/);

    await expectToSee('A lunch needs at least 30 minutes.');
    expect(screen.getByRole('button', { name: 'Post 2 slots' })).toBeDisabled();
  });

  test('names clashing dates and offers to skip them', async () => {
    const { dates } = await openWithMondays();

    await tapEach('New slot', 'Monday', 'Tuesday', 'Post 4 slots');
    await expectToSee('You already have a slot then.');
    await expectToSee(formatDate(dates[1]));

    await tap('Skip these dates');
    await expectToSee('2 slots posted');
  });

  test('posts through Retry once the phone is back online', async () => {
    await openApp(await stage.addMember());
    await tapEach('New slot', 'Monday');
    await setAirplaneMode(true);
    await tap('Post 2 slots');
    await expectToSee('Couldn’t reach Noonish.');

    await setAirplaneMode(false);
    await tap('Retry');

    await expectToSee('You have 2 open slots.');
  });

  test('closes no other screen when its save ends after the member has left', async () => {
    await openApp(await stage.addMember());
    await tapEach('New slot', 'Monday');

    await withRepliesHeld(() =>
      tapEach('Post 2 slots', 'Back', 'Discard', 'Settings', /Slot defaults/),
    );

    await expectToSee('2 slots posted');
    expect(screen.getByText('Your defaults')).toBeOnTheScreen();
  });

  test('posts a single date', async () => {
    const date = [8, 9, 10].map(inDays).find((day) => weekdayOf(day) <= 5);
    await openApp(await stage.addMember());
    await tap('New slot');
    // This default comes with the company's size, which may arrive after the editor opens.
    await expectToSee('Anyone');

    await tapEach(formatDate(date), 'Post 1 slot');

    await expectToSee('1 date is looking for a match.');
  });

  test('remembers an explicit choice about people met', async () => {
    await openApp(await stage.addMember());
    await tapEach('New slot', 'Monday', /People you’ve met/, 'Only new people', 'Post 2 slots');
    await expectToSee('2 slots posted');

    await restartApp();
    await tap('New slot');

    await expectToSee('Only new people');
  });

  test('shows a banned member the end date, and posts nothing', async () => {
    await openApp(await stage.addMember({ bannedUntil: Date.now() + DAY }));

    await tapEach('New slot', 'Monday');

    await expectToSee(/You can post again on \w{3} \d+ \w{3}/);
    expect(screen.getByRole('button', { name: 'Post 2 slots' })).toBeDisabled();
  });

  test('changes all the open dates of a slot and returns to Home', async () => {
    await openWithMondays();

    await tapEach(/^Open lunch/, 'Edit slot', 'All open dates', '3 people', 'Save changes');

    expect(await screen.findAllByText('Lunch for 3 · within 500 m')).toHaveLength(2);
  });
});

describe('a slot', () => {
  test('is matched by the one change that it offers', async () => {
    await post(await stage.addMember(metresNorth(700)), {}, { radiusM: 2000 });
    await openWithMondays();

    await tapEach(/^Open lunch/, 'Widen to 800 m');

    await expectToSee('Matched slot');
  });

  test('with nobody around offers to invite colleagues', async () => {
    const shareText = jest.fn(async () => {});
    await openWithMondays({ member: metresNorth(50_000), standIns: { shareText } });

    await tapEach(/^Open lunch/, 'Invite colleagues');

    await waitFor(() => expect(shareText).toHaveBeenCalledWith(expect.stringContaining('Noonish')));
  });

  test('can be deleted', async () => {
    await openWithMondays();

    await tapEach(/^Open lunch/, 'Delete slot', 'Delete');

    await expectToSee('You have 1 open slot.');
  });

  test('that is deleted on another phone offers no edit', async () => {
    const { kim, dates } = await openWithMondays({ fields: { seriesId: 'mondays' } });
    await tap(/^Open lunch/);
    await expectToSee('Edit slot');

    await stage.call(kim, 'deleteSlot', {
      slotId: `${kim.id}_mondays_${dates[0]}`,
      scope: 'series',
    });

    await expectToSee('This slot is gone');
  });

  test('that is matched warns before the third cancellation', async () => {
    await post(await stage.addMember());
    await openWithMondays({ member: { cancellations: [Date.now(), Date.now()] } });

    await tapEach(/^Matched lunch/, 'Delete slot');

    await expectToSee(/you won’t be able to post slots for 7 days/);
  });

  test('that gets a new partner does not ask again about cancelling', async () => {
    const [kim, lee] = [await stage.addMember(), await stage.addMember()];
    const { dates } = await post(lee);
    await post(kim, { seriesId: 'mondays' });
    await openApp(kim);
    await tapEach(/^Matched lunch/, 'Delete slot');
    const { matchId } = await stage.read(`slots/${kim.id}_mondays_${dates.at(-1)}`);

    await stage.call(lee, 'cancelMatch', { matchId });
    await post(await stage.addMember({ displayName: 'Max' }));

    await expectToSee('Max');
    expect(screen.queryByText('Cancel the match')).toBeNull();
  });

  test('that was cancelled can be posted again', async () => {
    await post(await stage.addMember());
    await openWithMondays();
    await tapEach(/^Matched lunch/, 'Delete slot', 'Cancel the match');
    await expectToSee('Match cancelled');

    await tapEach('Post again', 'Post 1 slot');

    await expectToSee('1 slot posted');
  });
});

describe('Home', () => {
  test('shows a match as it is made, and takes the acceptance of its time', async () => {
    await openWithMondays();
    await expectToSee('You have 2 open slots.');

    await post(await stage.addMember());
    await expectToSee(/You have (a match|2 new matches)/);
    await expectToSee('You have 2 matches.');
    await tapEach('Later', /^Accept 12:00/);

    await expectToSee('Pick a place');
  });

  test('opens offline with the slots that it last had', async () => {
    await openWithMondays();
    await expectToSee('You have 2 open slots.');

    await setAirplaneMode(true);
    await restartApp();

    await expectToSee('You have 2 open slots.');
  });

  test('paints from the cache before any reply', async () => {
    await openWithMondays();
    await expectToSee('You have 2 open slots.');

    await withRepliesHeld(async () => {
      await restartApp();

      await expectToSee('You have 2 open slots.');
    });
  });

  test('posts only today in two taps', async () => {
    const date = [2, 3, 4].map(inDays).find((day) => weekdayOf(day) <= 5);
    await openApp(await stage.addMember(), { now: () => instantAt(date, '09:00', HELSINKI_ZONE) });

    await tapEach('Lunch today', 'Post for today');

    await expectToSee('You have 1 open slot.');
  });

  test('stops a repeat', async () => {
    await openWithMondays({ fields: { repeats: true } });

    await tapEach(/Lunch every Mon/, 'Stop this routine', 'Stop repeating');

    await expectToSee('Routine stopped');
    await expectGone('Lunch every Mon');
  });

  test('leads to a routine, whose days can be changed', async () => {
    await openWithMondays({ fields: { repeats: true } });

    await tapEach(/Lunch every Mon/, 'Thursday', 'Save routine');

    await expectToSee('You have 4 open slots.');
  });

  test('resumes a paused repeat', async () => {
    const { kim } = await openWithMondays({ fields: { seriesId: 'weekly', repeats: true } });
    await stage.backend.db.doc(`repeats/${kim.id}_weekly`).update({ renewsAt: null });

    await tap('Resume');

    await expectGone(/is paused/);
  });

  test('loses the slot of a day away', async () => {
    const { dates } = await openWithMondays();
    const day = formatDate(dates[1]);
    await tap(/I’m away/);
    await expectToSee('Days away');
    if (!screen.queryByLabelText(day)) await tap('Next month');

    await tapEach(day, 'Mark as away');

    await expectToSee(`Away ${day}`);
    await expectToSee('You have 1 open slot.');
  });
});
