import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { expectToSee, tap } from '@/__tests__/support/gestures';
import { openApp, setAirplaneMode, setPhoneClock, signIn, stage } from '@/__tests__/support/phone';

import { CAPTURED_AT, loadDocuments, matchOn, memberNamed } from '.';
import storedValues from './phone.json';

async function openChat() {
  await tap(/^Matches/);
  await tap(/fish counter/);
}

// The updated app starts offline, so all that it shows comes from what the old one stored.
beforeEach(async () => {
  setPhoneClock(CAPTURED_AT);
  await signIn(memberNamed('Kim'));
  await AsyncStorage.multiSet(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await setAirplaneMode(true);
  await openApp();
});

test('Home shows the plan', async () => {
  await expectToSee(/Kauppahalli/);
});

test('Home asks about the meal that is not rated', async () => {
  await expectToSee('How was lunch?');
});

test('Home shows the cancelled slot and hides the deleted one', async () => {
  expect(await screen.findAllByRole('button', { name: /Thu 14 Jan/ })).not.toHaveLength(0);
  expect(screen.queryAllByRole('button', { name: /Wed 13 Jan/ })).toHaveLength(0);
});

test('the chat shows its messages', async () => {
  await openChat();

  await expectToSee('Plan confirmed');
});

test('the chat keeps its draft', async () => {
  await openChat();

  expect(await screen.findByDisplayValue('Do they take')).toBeOnTheScreen();
});

test('the outbox sends its message once the phone is online', async () => {
  await loadDocuments(stage.backend.db);
  await openChat();

  await setAirplaneMode(false);

  await expectToSee(/· Sent$/);
  expect(await stage.list(`matches/${matchOn('2027-01-12').id}/messages`)).toContainEqual(
    expect.objectContaining({ body: 'I may be five minutes late' }),
  );
});
