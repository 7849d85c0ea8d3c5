import { screen } from '@testing-library/react-native';

import { expectToSee, tap, tapEach, type } from '@/__tests__/support/gestures';
import { openApp, setAirplaneMode, setPhoneClock, stage } from '@/__tests__/support/phone';
import { HOUR } from '@/core/time/durations';
import { aPost } from '@/dev/testing/slots';
import { call, Unreachable } from '@/services/firebase/requests';

const UNREACHABLE = 'Couldn’t reach Noonish.';

/** Answers the requests whose address matches, and lets all others through. */
function answer(address, reply) {
  const usualFetch = globalThis.fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) =>
      address.test(String(url)) ? reply() : usualFetch(url, init),
    );
}

afterEach(() => jest.restoreAllMocks());

test('a switch that is tapped offline stays as it was', async () => {
  await openApp(await stage.addMember());
  await tapEach('Settings', /Notifications/);
  await setAirplaneMode(true);

  await tap('Messages');

  await expectToSee(UNREACHABLE);
  expect(screen.getByRole('switch', { name: 'Messages' })).toBeChecked();
});

test('Retry goes when the address that failed is corrected', async () => {
  await setAirplaneMode(true);
  await openApp();
  await type('Work email', 'kin@acme.test');
  await tap('Email me a code');
  await expectToSee('Retry');

  await type('Work email', 'kim@acme.test');

  expect(screen.queryByText('Retry')).toBeNull();
});

test('a failure’s toast goes when its screen is left', async () => {
  await openApp(await stage.addMember());
  await tapEach('Settings', /Notifications/);
  await setAirplaneMode(true);
  await tap('Messages');
  await expectToSee(UNREACHABLE);

  await tap('Back');

  expect(screen.queryByText(UNREACHABLE)).toBeNull();
});

test('Retry does not stay behind a sheet', async () => {
  await openApp(await stage.addMember());
  await tapEach('New slot', 'Monday');
  await setAirplaneMode(true);
  await tap('Post 2 slots');
  await expectToSee('Retry');

  await tapEach(/^Start time/, 'Close');

  expect(screen.queryByText('Retry')).toBeNull();
});

test('a question that failed is asked again when the phone is back online', async () => {
  const kim = await stage.addMember();
  await stage.call(kim, 'postSlots', aPost());
  await openApp(kim);
  await expectToSee('You have 2 open slots.');
  await setAirplaneMode(true);
  await tap(/^Open lunch/);
  await expectToSee('Couldn’t check just now.');

  await setAirplaneMode(false);

  await expectToSee('Invite colleagues');
});

test('a fault of the server is reported, and not blamed on the network', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation();
  await openApp();
  answer(/requestCode/, () => Response.json({ error: { status: 'INTERNAL' } }, { status: 500 }));

  await type('Work email', 'kim@acme.test');
  await tap('Email me a code');

  await expectToSee('Something went wrong in Noonish.');
  expect(log).toHaveBeenCalledWith(expect.objectContaining({ code: 'functions/internal' }));
});

test('a token that can’t be refreshed is a network failure, not a reason to sign in', async () => {
  const { firebase } = await openApp(await stage.addMember());
  answer(/securetoken/, () => Promise.reject(new TypeError('Network request failed')));
  setPhoneClock(Date.now() + 2 * HOUR);

  await expect(call(firebase, 'listTeams', {})).rejects.toThrow(Unreachable);
});
