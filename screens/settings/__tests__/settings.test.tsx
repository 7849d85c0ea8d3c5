import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { expectGone, expectToSee, tap, tapEach, type } from '@/__tests__/support/gestures';
import { openApp, restartApp, setAirplaneMode, stage } from '@/__tests__/support/phone';
import { addListed } from '@/dev/testing/directory';
import { reportError } from '@/domains/diagnostics/reportError';

async function openSettings(fields = {}) {
  const member = await stage.addMember(fields);
  await openApp(member);
  await tap('Settings');
  return member;
}

async function openChatWithLee() {
  const [kim, lee] = [await stage.addMember(), await stage.addMember({ displayName: 'Lee' })];
  const match = await stage.addMatch([kim, lee]);
  await openApp(kim);
  await tap(/^Matches/);
  await tap(/Lee/);
  return { kim, lee, match };
}

async function deleteAccount() {
  await tapEach(/Delete account/, 'Delete my account');
  await type('Type delete to confirm', 'Delete ');
  await tap('Delete forever');
}

const expectStored = (path, fields) =>
  waitFor(async () => expect(await stage.read(path)).toMatchObject(fields));

async function storedOnPhone() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('saves a notification toggle and leaves the others', async () => {
  const { id } = await openSettings();

  await tap(/Notifications/);
  await tap('Messages');

  await expectStored(`users/${id}`, { notifications: { messages: false, matches: true } });
});

test('saves the default target', async () => {
  const { id } = await openSettings();

  await tap(/Slot defaults/);
  await tap('Any company');
  await tap('Save');

  await expectStored(`users/${id}`, { defaultTarget: 'open' });
});

test('signing out warns of an unsent message', async () => {
  const { kim, match } = await openChatWithLee();
  await expectStored(`readMarks/${kim.id}_${match.id}`, { userId: kim.id });
  await type('Message', 'On my way');
  await setAirplaneMode(true);
  await tap('Send');

  await tapEach('Back', 'Settings', 'Sign out');

  await expectToSee(/1 message has not been sent yet/);
});

test('a report can block too, which ends the match', async () => {
  const { lee, match } = await openChatWithLee();

  await tapEach('Chat options', /Block or report/);
  await tapEach(/Tell Noonish/, 'Didn’t come', 'Also block them', 'Send report');

  await expectStored(`matches/${match.id}`, { state: 'cancelled' });
  expect(await stage.list('reports')).toContainEqual(
    expect.objectContaining({ aboutId: lee.id, reason: 'noShow' }),
  );
});

test('a block made in a chat is lifted in Settings, after a warning', async () => {
  const { match } = await openChatWithLee();
  await tapEach('Chat options', /Block or report/, /Never be matched/, 'Block');
  await expectToSee('Lee is blocked.');
  await expectStored(`matches/${match.id}`, { state: 'cancelled' });

  await tapEach('Back', 'Settings', /Blocked users/, 'Unblock Lee');
  await expectToSee(/will count as 1 cancellation/);
  await tap('Unblock');

  await expectToSee('Lee is unblocked.');
  await expectToSee('Nobody is blocked');
});

test.each(['active', 'removed'])(
  'deleting an account that is %s leaves nothing on the phone',
  async (status) => {
    const { id } = await openSettings();
    await stage.backend.db.doc(`users/${id}`).update({ status });
    await expectToSee(status === 'active' ? 'Edit profile' : 'Your access has ended');

    await deleteAccount();

    await expectToSee('Email me a code');
    await expectToSee('Your account is deleted.');
    expect(await stage.read(`users/${id}`)).toBeUndefined();
    expect(await storedOnPhone()).not.toContain(id);
  },
);

describe.each([
  ['has no profile yet', { displayName: '' }],
  ['has no location yet', { lat: null, lng: null }],
])('a newcomer who %s', (_, fields) => {
  beforeEach(async () => {
    await openApp(await stage.addMember(fields));
    await tap('Account options');
  });

  test('can sign out', async () => {
    await tap(/Sign out/);

    await expectToSee('Email me a code');
  });

  test('can delete their account', async () => {
    await deleteAccount();

    await expectToSee('Your account is deleted.');
  });
});

test('an admin finds a member and removes them', async () => {
  const { companyId, backend } = stage;
  await stage.addCompany({ verified: true });
  const [zoe] = await addListed(backend.db, [
    { companyId, displayName: 'Zoë' },
    { companyId, displayName: 'Lee' },
  ]);
  await openSettings({ isAdmin: true });
  await tapEach(/Company admin/, /Find, remove or restore/);
  await expectToSee('Lee');

  await type('Search members', 'zoe');
  await expectGone('Lee');
  await tap('Remove Zoë');
  await tap('Remove');

  await expectToSee('Nobody found');
  await expectStored(`users/${zoe.id}`, { status: 'removed' });
});

test('Company admin is not offered while the company is unverified', async () => {
  await stage.addCompany({ name: 'Acme' });

  await openSettings({ isAdmin: true, team: 'Design' });

  await expectToSee('Design · Acme');
  expect(screen.queryByText('Company admin')).toBeNull();
});

test('an error is reported when the app next opens', async () => {
  await openSettings();
  const logged = jest.spyOn(console, 'error').mockImplementation();
  reportError(Object.assign(new Error(), { code: stage.companyId }));
  logged.mockRestore();
  await waitFor(async () => expect(await storedOnPhone()).toContain('frames'));

  await restartApp();

  await waitFor(async () => {
    const codes = (await stage.list('errorReports')).map(({ code }) => code);
    expect(codes).toContain(stage.companyId);
  });
});
