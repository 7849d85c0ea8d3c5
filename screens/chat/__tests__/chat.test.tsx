import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { FieldValue } from 'firebase-admin/firestore';

import { expectGone, expectToSee, tap, type } from '@/__tests__/support/gestures';
import { openApp, restartApp, setAirplaneMode, stage } from '@/__tests__/support/phone';
import { addTexts } from '@/dev/testing/messages';
import { startSession } from '@/services/repositories/auth';

// The SDK warns when a write is cut off or refused, and here those are the point.
setLogLevel('error');

let kim, lee, match, services;

beforeEach(async () => {
  kim = await stage.addMember();
  lee = await stage.addMember({ displayName: 'Lee' });
  match = await stage.addMatch([kim, lee]);
  await addTexts(stage.backend.db, match, [[lee, 'Ramen?']]);
  services = await openApp(kim);
});

const changeMatch = (fields) => stage.backend.db.doc(`matches/${match.id}`).update(fields);

async function openChat(partner = /Lee/) {
  await tap(/^Matches/);
  await tap(partner);
  await expectToSee('First time meeting');
}

async function send(text) {
  await type('Message', text);
  await tap('Send');
  await expectToSee(text);
}

test('a chat is unread, in the list and on the tab, until it is opened', async () => {
  await tap('Matches, 1 unread');
  expect(await screen.findByLabelText('Unread')).toBeOnTheScreen();

  await openChat();
  await tap('Back');

  expect(await screen.findByLabelText('Matches')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen();
});

test('a message that arrives while the thread is scrolled up stays unread', async () => {
  await openChat();
  let thread = await screen.findByLabelText('Lee: Ramen?');
  while (thread.type !== 'RCTScrollView') thread = thread.parent;
  const sizes = { contentSize: { height: 3000 }, layoutMeasurement: { height: 500 } };
  for (const y of [2500, 100]) {
    await fireEvent.scroll(thread, { nativeEvent: { ...sizes, contentOffset: { x: 0, y } } });
  }
  await screen.findByLabelText('Go to the latest message');

  await addTexts(stage.backend.db, match, [[lee, 'Or tacos?']]);
  await expectToSee('Or tacos?');
  await tap('Back');

  await expectToSee('Or tacos?');
  expect(await screen.findByLabelText('Unread')).toBeOnTheScreen();
});

describe('after a restart offline, the chat has', () => {
  beforeEach(async () => {
    await openChat();
    await setAirplaneMode(true);
    await send('Yes!');
    await type('Message', 'Or maybe');

    await restartApp();
    await openChat();
  });

  test('its history', () => {
    expect(screen.getByLabelText('Lee: Ramen?')).toBeOnTheScreen();
  });

  test('its unsent message', () => {
    expect(screen.getByText('Yes!')).toBeOnTheScreen();
  });

  test('its draft', () => {
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Or maybe');
  });
});

test('a waiting message goes out on reconnecting, with its chat closed', async () => {
  await openChat();
  await setAirplaneMode(true);
  await send('Yes!');
  await restartApp();
  await tap(/^Matches/);

  await setAirplaneMode(false);

  await expectToSee('You: Yes!');
});

test('a refused message stays, and can be retried only in an open chat', async () => {
  await openChat();
  await setAirplaneMode(true);
  await send('Yes!');
  await changeMatch({ state: 'cancelled' });
  await setAirplaneMode(false);
  await expectToSee(/· Not sent$/);
  await expectGone('Retry');

  await changeMatch({ state: 'proposed' });
  await tap('Retry');

  await expectToSee(/· Sent$/);
});

test('the next account on the phone gets nothing of the last one', async () => {
  await openChat();
  await type('Message', 'For Kim’s eyes');

  await startSession(services.firebase, await stage.backend.auth.createCustomToken(lee.id));
  await openChat(/Kim/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(
      expect.stringContaining(`${kim.id}/cache/`),
    ),
  );
});

test('a long press offers to copy the partner’s message', async () => {
  const copyText = jest.spyOn(services, 'copyText').mockResolvedValue(true);
  await openChat();

  await fireEvent(screen.getByLabelText('Lee: Ramen?'), 'longPress');
  await tap(/Copy this message/);

  await expectToSee('Message copied');
  expect(copyText).toHaveBeenCalledWith('Ramen?');
});

test('blocking from a long press hides the partner’s messages', async () => {
  await openChat();

  await fireEvent(screen.getByLabelText('Lee: Ramen?'), 'longPress');
  await tap(/Never be matched/);
  await tap('Block');

  await expectToSee('Blocked. Their messages are hidden from you.');
  await expectGone('Ramen?');
});

test('a deleted account’s messages stay under "Former member", in a closed chat', async () => {
  await openChat();

  await changeMatch({ [`cards.${lee.id}`]: FieldValue.delete() });

  expect(await screen.findByLabelText('Former member: Ramen?')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
