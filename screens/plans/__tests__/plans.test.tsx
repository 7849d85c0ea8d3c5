import { screen, waitFor } from '@testing-library/react-native';

import { expectGone, expectToSee, tap, tapEach, type } from '@/__tests__/support/gestures';
import { openApp, setAirplaneMode, stage } from '@/__tests__/support/phone';
import { HELSINKI } from '@/dev/testing/fixtures';
import { confirmedAt, KITCHEN, NOKKA } from '@/dev/testing/plans';
import { addVenues } from '@/dev/testing/venues';

// All screen tests share one list of venues, so these are in a town of their own.
const TURKU = { lat: 60.45, lng: 22.27 };

let kim, lee, match;

beforeEach(async () => {
  [kim, lee] = [await stage.addMember(), await stage.addMember({ displayName: 'Lee' })];
  match = await stage.addMatch([kim, lee], {}, { midpoint: TURKU });
  await addVenues(stage.backend.db, [
    { id: 'kaskis', name: 'Kaskis', ...TURKU },
    { id: 'paaposti', name: 'Pääposti', category: 'cafe', ...TURKU },
  ]);
});

async function openChat(standIns = {}) {
  await openApp(kim, standIns);
  await tap(/^Matches/);
  await tap(/Lee/);
}

const readMatch = () => stage.read(`matches/${match.id}`);
const confirm = (place) =>
  stage.backend.db.doc(`matches/${match.id}`).set(confirmedAt(place, match));
const leeSuggests = (place) =>
  stage.call(lee, 'proposePlace', { matchId: match.id, proposalId: 'lees-place', place });

test('another time is proposed from the sheet', async () => {
  await openChat();

  await tap('Propose a time');
  await tap(/^12:30/);
  await tap(/^Propose 12:30/);

  await expectToSee('You proposed a time');
  expect((await readMatch()).timeProposal.choice).toBe('12:30');
});

test('a venue that search finds is previewed, and then proposed in the chat', async () => {
  await openChat();

  await tap('Suggest a place');
  await type('Search or type a place', 'PAAPOSTI');
  await tap(/Pääposti.*Café/);
  await expectToSee('Opening hours not known');
  await tap('Suggest this place');

  await expectToSee('You suggested a place');
  expect((await readMatch()).placeProposal.choice.venueId).toBe('paaposti');
});

test('whoever opens the chat first does their part in two taps', async () => {
  await openChat();

  await tap(/^Accept.*12:00/);
  await tap(/Kaskis/);

  await waitFor(async () =>
    expect(await readMatch()).toMatchObject({
      timeProposal: { acceptedBy: [kim.id] },
      placeProposal: { acceptedBy: [kim.id], choice: { name: 'Kaskis' } },
    }),
  );
});

test('free text is the way on when search fails', async () => {
  await openChat();
  await tap('Suggest a place');
  await setAirplaneMode(true);
  await type('Search or type a place', ' The  roof ');
  await expectToSee(/Search isn’t working/);
  await setAirplaneMode(false);

  await tap('Suggest it as typed');

  await expectToSee('You suggested a place');
  expect((await readMatch()).placeProposal.choice.name).toBe('The roof');
});

test('a confirmed plan shows until its replacement is accepted', async () => {
  await confirm(NOKKA);
  await leeSuggests({ name: KITCHEN.name });
  await openChat();
  await tap(/Nokka/);
  await screen.findByRole('heading', { name: 'Nokka' });

  await tap(`Accept ${KITCHEN.name}`);

  expect(await screen.findByRole('heading', { name: KITCHEN.name })).toBeOnTheScreen();
  await expectGone('Directions');
});

test('Home shows a change as a change, and declines it', async () => {
  await confirm(NOKKA);
  await leeSuggests({ name: KITCHEN.name });
  await openApp(kim);
  await expectToSee(`Change to ${KITCHEN.name}?`);

  await tap(`Decline ${KITCHEN.name}`);

  await expectToSee('Get directions');
});

test('a proposal has one Accept button, which is off while offline', async () => {
  await stage.call(lee, 'proposeTime', { matchId: match.id, proposalId: 'later', time: '12:30' });
  await openChat();
  await expectToSee('Lee proposed a time');

  await setAirplaneMode(true);

  expect(screen.getByRole('button', { name: /^Accept 12:30/ })).toBeDisabled();
});

test('a plan that came as an invitation is not offered to the calendar again', async () => {
  await confirm(NOKKA);
  const entry = { userId: kim.id, matchId: match.id, plan: { meetTime: '12:00' } };
  await stage.backend.db.collection('calendarEntries').add(entry);
  await openChat();

  await tap(/Nokka/);

  await expectToSee(/calendar invitation/);
  await expectGone('Add to calendar');
});

test('Directions hands the pin to the maps app', async () => {
  const openDirections = jest.fn();
  await confirm(NOKKA);
  await openChat({ openDirections });

  await tap(/Nokka/);
  await tap('Directions');

  await waitFor(() => expect(openDirections).toHaveBeenCalledWith(HELSINKI, 'Nokka'));
});

test('Add to calendar hands the plan to the calendar', async () => {
  const addToCalendar = jest.fn();
  await confirm(NOKKA);
  await openChat({ addToCalendar });

  await tap(/Nokka/);
  await tap('Add to calendar');

  const { startsAt, endsAt } = match.window;
  const event = { title: 'Lunch with Lee', location: 'Nokka', startsAt, endsAt };
  await waitFor(() => expect(addToCalendar).toHaveBeenCalledWith(event));
});

test('a member leaves a silent partner, and goes ahead with the other', async () => {
  const [oli, max] = [
    await stage.addMember({ displayName: 'Oli' }),
    await stage.addMember({ displayName: 'Max' }),
  ];
  await stage.addMatch(
    [kim, oli, max],
    { kind: 'coffee', startTime: '15:00', endTime: '16:00' },
    { waitsUntil: { [kim.id]: 1, [oli.id]: 1 } },
  );
  await openApp(kim);
  await tapEach(/^Matches/, /Oli/, 'Find someone else');
  await expectToSee('Keep waiting');

  await tapEach('Find someone else', 'Go ahead without them');

  await expectToSee('Your slot is looking for a coffee for 2.');
});
