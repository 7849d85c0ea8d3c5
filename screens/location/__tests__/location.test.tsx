import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { AppState } from 'react-native';

import { expectGone, expectToSee, tap, type } from '@/__tests__/support/gestures';
import { openApp, setAirplaneMode, stage } from '@/__tests__/support/phone';
import { DAY, MINUTE } from '@/core/time/durations';
import { FakeLocator } from '@/dev/preview/locator';
import { HELSINKI as OFFICE, metresNorth } from '@/dev/testing/fixtures';
import { inDays } from '@/dev/testing/stage';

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
  ])('"%s" stores the first fix as a %s location', async (answer, locationSource) => {
    const kim = await openAsNewcomer();

    await tap(new RegExp(answer));

    await expectStored(kim, { ...OFFICE, locationSource });
  });

  test('with location denied, a member pins an office and is matched', async () => {
    const offices = [
      { id: 'depot', name: 'Depot', ...HOME },
      { id: 'hq', name: 'Headquarters', ...OFFICE },
    ];
    await stage.addCompany({ offices });
    const lee = await stage.addMember({ displayName: 'Lee', ...metresNorth(300) });
    await Promise.all(range(1, 8).map((day) => stage.addSlot(lee, { date: inDays(day) })));
    await openAsNewcomer(new FakeLocator({ access: 'denied' }));

    await tap('Headquarters');
    await tap('Pin this location');
    await tap('New slot');
    await tap('Wednesday');
    await tap('Post 2 slots');

    await expectToSee(/^Matched with Lee/);
  });

  test('the place where the picker opens can’t be pinned untouched', async () => {
    await openAsNewcomer(new FakeLocator({ access: 'denied' }));

    expect(await screen.findByRole('button', { name: 'Pin this location' })).toBeDisabled();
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
    await tap('Pin this location');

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

  test('a location that couldn’t be saved offline is saved by Retry', async () => {
    const kim = await openAsNewcomer();

    await setAirplaneMode(true);
    await tap('Yes, pin it here');
    await expectToSee('Couldn’t reach Noonish.');
    await setAirplaneMode(false);
    await tap('Retry');

    await expectStored(kim, OFFICE);
  });
});

describe('Home', () => {
  async function openWith(fields, standIns) {
    const member = await stage.addMember(fields);
    await openApp(member, standIns);
    return member;
  }

  test('offers the office back when the location has followed the phone home', async () => {
    let timeAway = 0;
    const locator = new FakeLocator({ fix: { position: HOME, accuracyM: 20 } });
    const kim = await openWith(
      { locationSource: 'gps' },
      { locator, now: () => Date.now() + timeAway },
    );
    await expectToSee('New slot');

    timeAway = 10 * MINUTE;
    await returnToApp();
    await expectToSee(/Your location moved 5 km/);
    await tap('Pin earlier location');

    await expectStored(kim, { ...OFFICE, locationSource: 'manual' });
  });

  test('stops asking about an old location once it is confirmed', async () => {
    await openWith({ locatedAt: Date.now() - 8 * DAY });

    await tap('Yes, still here');

    await expectGone(/Is your location still right/);
  });

  test('sets the exact place of a town’s pin when the member is at work', async () => {
    const kim = await openWith({ ...HOME, isLocationRough: true }, { locator: new FakeLocator() });

    await tap('I’m at work now');

    await expectStored(kim, { ...OFFICE, locationSource: 'manual', isLocationRough: false });
  });

  test('offers to pin a location that has lost its permission', async () => {
    const locator = new FakeLocator({ access: 'blocked' });
    const kim = await openWith({ locationSource: 'gps' }, { locator });

    await tap('Pin it there');

    await expectStored(kim, { ...OFFICE, locationSource: 'manual' });
  });
});

describe('the Location screen', () => {
  async function openLocation(locator = new FakeLocator()) {
    const member = await stage.addMember(HOME);
    await openApp(member, { locator });
    await tap(/Settings/);
    await tap(/Your location/);
    return member;
  }

  test('switches a pinned location to following the phone', async () => {
    const kim = await openLocation();

    await tap('Follow my phone');

    await expectStored(kim, { ...OFFICE, locationSource: 'gps' });
  });

  test('says why the location can’t follow the phone', async () => {
    await openLocation(new FakeLocator({ fix: null }));

    await tap('Follow my phone');

    await expectToSee(/couldn’t find where it is/);
  });

  test('shows a location that was found by name', async () => {
    await openLocation();

    await tap('Pick another location');
    await type('Search or paste', 'ATENEUM');
    await tap(/Landmark/);
    await tap('Pin this location');

    await expectGone('Pin this location');
    await expectToSee('Near Ateneum');
  });
});
