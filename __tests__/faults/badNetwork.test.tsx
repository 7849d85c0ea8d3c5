import { act, screen, waitFor } from '@testing-library/react-native';

import { expectGone, expectToSee, tap, tapEach, type } from '@/__tests__/support/gestures';
import {
  openApp,
  restartApp,
  setAirplaneMode,
  setPhoneClock,
  stage,
} from '@/__tests__/support/phone';
import { HOUR, SECOND } from '@/core/time/durations';
import { storeAll } from '@/dev/testing/records';
import { aPost, aRepeat } from '@/dev/testing/slots';
import { repeatsIn } from '@/functions/src/slots/ownSlots';
import { call, Unreachable } from '@/services/firebase/requests';

const UNREACHABLE = 'Couldn’t reach Noonish.';
const BEFORE_A_TOAST_ENDS = { timeout: 5 * SECOND };

const noConnection = () => Promise.reject(new TypeError('Network request failed'));
const noAnswer = () => new Promise(() => {});

/** Answers the requests whose address matches, and lets all others through. */
function answer(address, reply) {
  const usualFetch = globalThis.fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((input, init) =>
      address.test(input.url ?? input) ? reply() : usualFetch(input, init),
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

test('Retry goes with a dialog that closes by itself', async () => {
  const [kim, lee] = [await stage.addMember(), await stage.addMember()];
  const match = await stage.addMatch([kim, lee]);
  await openApp(kim);
  answer(/cancelMatch/, noConnection);
  await tapEach(/^Matched lunch/, 'Delete slot', 'Cancel the match');
  await expectToSee('Retry');

  await stage.call(lee, 'cancelMatch', { matchId: match.id });

  await expectGone('Cancel the match');
  await waitFor(() => expect(screen.queryByText('Retry')).toBeNull(), BEFORE_A_TOAST_ENDS);
});

describe('when a sheet opens by itself over a failure’s toast', () => {
  beforeEach(async () => {
    const kim = await stage.addMember();
    await storeAll(repeatsIn(stage.backend.db), [aRepeat(kim, { renewsAt: null })]);
    await openApp(kim);
    answer(/changeRepeat/, noConnection);
    await tap('Resume');
    await expectToSee(UNREACHABLE);
    await stage.addMatch([kim, await stage.addMember()]);
    await expectToSee('Say hello');
  });

  test('the toast moves in front of it', () => {
    const [sheet] = screen.container.queryAll(({ type }) => type === 'Modal');

    expect(sheet).toContainElement(screen.getByText(UNREACHABLE));
  });

  test('a tap in the sheet ends the toast', async () => {
    await tap('Later');

    expect(screen.queryByText(UNREACHABLE)).toBeNull();
  });
});

test('a change from Wi-Fi to mobile data opens a new connection', async () => {
  let reportNetwork;
  const connectivity = {
    watch(listener) {
      reportNetwork = listener;
      listener(true, 'wifi');
      return () => {};
    },
  };
  await openApp(await stage.addMember(), { connectivity });
  await expectToSee(/No slots yet/);
  const requests = jest.spyOn(globalThis, 'fetch');

  await act(() => reportNetwork(true, 'cellular'));

  // Only the first request of a connection has no session id.
  const opening = expect.stringMatching(/Listen\/channel(?!.*SID=)/);
  await waitFor(() => expect(requests.mock.calls.map(([{ url }]) => url)).toContainEqual(opening));
});

test('a network that looks fine but answers nothing shows the offline banner', async () => {
  await openApp(await stage.addMember());
  await expectToSee(/No slots yet/);
  answer(/Listen/, noAnswer);

  await restartApp();

  await expectToSee('Offline. This may be out of date.');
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
  answer(/securetoken/, noConnection);
  setPhoneClock(Date.now() + 2 * HOUR);

  await expect(call(firebase, 'listTeams', {})).rejects.toThrow(Unreachable);
});

test('a token refresh that stalls holds a call for only ten seconds', async () => {
  const { firebase } = await openApp(await stage.addMember());
  await expectToSee(/No slots yet/);
  answer(/securetoken/, noAnswer);
  jest.useFakeTimers({ now: Date.now() + 2 * HOUR, advanceTimers: true });
  const onFailure = jest.fn();

  call(firebase, 'listTeams', {}).catch(onFailure);
  await jest.advanceTimersByTimeAsync(10 * SECOND);

  expect(onFailure).toHaveBeenCalledWith(expect.any(Unreachable));
});
