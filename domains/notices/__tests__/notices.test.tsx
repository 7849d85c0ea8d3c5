import { act, screen, waitFor } from '@testing-library/react-native';

import { expectToSee, tap, tapEach } from '@/__tests__/support/gestures';
import { openApp, stage } from '@/__tests__/support/phone';
import { FakeNotifier } from '@/dev/fakeNotifier';
import { FakePush } from '@/dev/fakePush';
import { confirmedAt, NOKKA } from '@/dev/testing/plans';
import { endSession } from '@/services/repositories/auth';
import { watchInbox } from '@/services/repositories/notices';

let kim, lee, notifier, push;

beforeEach(async () => {
  kim = await stage.addMember({ pushToken: null });
  lee = await stage.addMember({ displayName: 'Lee' });
  notifier = new FakeNotifier();
  push = new FakePush();
});

const open = () => openApp(kim, { notifier, push });

const expectToken = (token) =>
  waitFor(async () => expect((await stage.read(`users/${kim.id}`)).pushToken).toBe(token));
const expectBanners = (banners) => waitFor(() => expect(notifier.shown).toMatchObject(banners));
const expectReminders = (count) => waitFor(() => expect(notifier.reminders).toHaveLength(count));

test('permission is not asked until the member has a slot', async () => {
  const register = jest.spyOn(push, 'register');
  await open();
  await expectToSee(/No slots yet/);
  expect(register).not.toHaveBeenCalled();

  await stage.addSlot(kim);

  await expectToken('fake-token');
});

test('with permission refused the token goes, and Home shows the match', async () => {
  await stage.addMember({ ...kim, pushToken: 'old-token' });
  await stage.addMatch([kim, lee]);
  push.isAllowed = false;

  await open();

  await expectToken(null);
  await expectToSee(/Lee/);
});

test('what waited in the inbox makes one banner, and is marked read', async () => {
  const matches = [
    await stage.addMatch([kim, lee]),
    await stage.addMatch([kim, lee], { kind: 'coffee' }),
  ];
  const readNotices = () =>
    Promise.all(matches.map(({ id }) => stage.read(`notices/${kim.id}_${id}_matched`)));
  for (const { id } of matches) {
    await stage.backend.push.send(kim.id, { id: `${id}_matched`, type: 'matched', matchId: id });
  }
  push.onMessage = (...listeners) => watchInbox(firebase, ...listeners);

  const { firebase } = await open();

  await expectBanners([{ body: '2 new matches.' }]);
  await waitFor(async () =>
    expect(await readNotices()).toMatchObject([{ read: true }, { read: true }]),
  );
});

test('a chat makes no banner on its own game screen, and another chat does', async () => {
  const withLee = await stage.addMatch([kim, lee]);
  const oli = await stage.addMember({ displayName: 'Oli' });
  const withOli = await stage.addMatch([kim, oli]);
  await stage.call(oli, 'proposeTime', { matchId: withOli.id, proposalId: 'hi', time: '12:30' });
  await open();
  await expectToken('fake-token');
  await act(() => notifier.tap({ screen: 'Chat', matchId: withLee.id }));
  await tap('Ladder game');
  await expectToSee('Set the roles');

  push.trigger({ id: '1', type: 'confirmed', matchId: withLee.id });
  push.trigger({ id: '2', type: 'message', matchId: withOli.id, messageId: 'hi' });

  await expectBanners([{ title: 'Oli', body: 'Proposed a time' }]);
});

test('a tap that starts the app opens the chat, with Home behind it', async () => {
  const match = await stage.addMatch([kim, lee]);
  notifier.tap({ screen: 'Chat', matchId: match.id });

  await open();

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  await tap('Back');
  await expectToSee('New slot');
});

test('a sheet that was open does not cover the chat that a tap opens', async () => {
  const match = await stage.addMatch([kim, lee]);
  await open();
  await tapEach('New slot', /^Start time/);

  await act(() => notifier.tap({ screen: 'Chat', matchId: match.id }));

  await screen.findByLabelText('Message');
  expect(screen.queryByText(/^Set to/, { includeHiddenElements: true })).toBeNull();
});

test('a tap on a summary asks about a changed form, also one beneath another screen', async () => {
  await open();
  await tapEach('New slot', 'Monday', /Your location/);

  await act(() => notifier.tap({ screen: 'Matches' }));

  expect(
    screen.getByText('Discard your changes?', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('a tap on a summary opens Matches', async () => {
  await open();
  await expectToSee('New slot');

  await act(() => notifier.tap({ screen: 'Matches' }));

  expect(
    await screen.findByRole(/tab|button/, { name: /^Matches/, selected: true }),
  ).toBeOnTheScreen();
});

test.each([
  ['a cancellation', ({ id }) => stage.call(lee, 'cancelMatch', { matchId: id })],
  [
    'its toggle',
    () => stage.backend.db.doc(`users/${kim.id}`).update('notifications.reminders', false),
  ],
  ['signing out', (_, firebase) => endSession(firebase)],
])('a reminder is withdrawn by %s', async (_, withdraw) => {
  const match = await stage.addMatch([kim, lee]);
  await stage.backend.db.doc(`matches/${match.id}`).set(confirmedAt(NOKKA, match));
  const { firebase } = await open();
  await expectReminders(1);

  await withdraw(match, firebase);

  await expectReminders(0);
});
