import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { expectGone, expectToSee, tap, type } from '@/__tests__/support/gestures';
import { openApp, setAirplaneMode, stage } from '@/__tests__/support/phone';
import { DAY, MINUTE } from '@/core/time/durations';
import { FakeLocator } from '@/dev/preview/locator';
import { HELSINKI as OFFICE, metresNorth } from '@/dev/testing/fixtures';

const HOME = metresNorth(5000);

let appStateListeners;

beforeEach(() => {
  appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

const returnToApp = () => act(() => [...appStateListeners].forEach((hear) => hear('active')));

async function openAsNewcomer(locator = new FakeLocator()) {
  const member = await stage.addMember({ lat: null, lng: null, timeZone: null, locatedAt: null });
  await openApp(member, { locator });
  await tap('Use my location');
  return member;
}

function expectStored({ id }, fields) {
  return waitFor(async () => expect(await stage.read(`users/${id}`)).toMatchObject(fields));
}

describe('set-up', () => {
  test.each([
    ['Yes, pin it here', 'manual'],
    ['Follow my phone', 'gps'],
  ])('"%s" stores the first fix as a %s spot', async (answer, locationSource) => {
    const kim = await openAsNewcomer();

    await tap(new RegExp(answer));

    await expectStored(kim, { ...OFFICE, locationSource });
  });

  test('a poor fix opens the picker there, with the reason', async () => {
    await openAsNewcomer(new FakeLocator({ fix: { position: OFFICE, accuracyM: 900 } }));

    await expectToSee(/only knows roughly/);
    await expectToSee('Near Ateneum');
  });

  test('somebody outside every region finishes with pasted coordinates', async () => {
    const kim = await openAsNewcomer(new FakeLocator({ access: 'servicesOff' }));

    await type('Search or paste', '37,5° N, 127,0365° E');
    await tap(/Coordinates/);
    await tap('Pin this spot');

    await expectStored(kim, { lat: 37.5, lng: 127.0365, timeZone: 'Asia/Seoul' });
  });

  test('the picker finds the phone on return from its settings', async () => {
    const locator = new FakeLocator({ access: 'blocked' });
    await openAsNewcomer(locator);

    await tap('Open settings');
    await waitFor(() => expect(locator.settingsOpenedFor).toBe('blocked'));
    locator.access = 'granted';
    await returnToApp();

    await expectToSee('Near Ateneum');
  });

  test('a spot that couldn’t be saved offline is saved by Retry', async () => {
    const kim = await openAsNewcomer();

    await setAirplaneMode(true);
    await tap('Yes, pin it here');
    await expectToSee('Couldn’t reach Noonish.');
    await setAirplaneMode(false);
    await tap('Retry');

    await expectStored(kim, OFFICE);
  });
});
