import { promptFor } from '@/core/location/prompt';
import { DAY, HOUR, MINUTE } from '@/core/time/durations';
import { FakeLocator } from '@/dev/preview/locator';
import { HELSINKI as OFFICE, metresNorth, MONDAY_MORNING } from '@/dev/testing/fixtures';
import { createLocationTracker } from '@/domains/location/locationTracker';

const HOME = metresNorth(5000);

let now, location, saved, pin, locator, setSpot, tracker;

function startApp() {
  const savedEarlier = { read: async () => saved, write: async (value) => (saved = value) };
  const savedPin = { read: async () => pin, write: async (value) => (pin = value) };
  tracker = createLocationTracker({ locator, now: () => now, setSpot, savedEarlier, savedPin });
}

function openAfter(wait, { isOnline = true } = {}) {
  now += wait;
  return tracker.refresh(location, { isOnline });
}

function openAt(position) {
  locator.fix = { position, accuracyM: 20 };
  return openAfter(HOUR);
}

const prompt = () => promptFor(location, tracker.store.getState(), now);

beforeEach(() => {
  now = MONDAY_MORNING;
  location = { position: OFFICE, source: 'gps', locatedAt: now };
  saved = pin = undefined;
  locator = new FakeLocator({ fix: { position: HOME, accuracyM: 20 } });
  setSpot = jest.fn(async ({ lat, lng, source }) => {
    location = { position: { lat, lng }, source, locatedAt: now };
  });
  startApp();
});

describe('opening the app', () => {
  test('reads no fix within 10 minutes of the last', async () => {
    await openAfter(10 * MINUTE - 1);

    expect(locator.fixesRead).toBe(0);
  });

  test('moves the location to the phone after 10 minutes', async () => {
    await openAfter(10 * MINUTE);

    expect(setSpot).toHaveBeenCalledWith({ ...HOME, source: 'gps', isRefresh: true });
  });

  test('twice at once reads one fix', async () => {
    await Promise.all([openAfter(HOUR), openAfter(0)]);

    expect(locator.fixesRead).toBe(1);
  });

  test('waits 10 minutes after a fix that failed too', async () => {
    locator.fix = null;
    await openAfter(HOUR);
    await openAfter(9 * MINUTE);

    expect(locator.fixesRead).toBe(1);
  });

  test('refreshes though the phone’s clock was set back', async () => {
    await openAfter(-DAY);

    expect(location.position).toEqual(HOME);
  });

  test('reads no fix for a pinned location', async () => {
    location.source = 'manual';
    await openAfter(DAY);

    expect(locator.fixesRead).toBe(0);
  });

  test('offline doesn’t hold up the refresh on reconnecting', async () => {
    await openAfter(HOUR, { isOnline: false });
    await openAfter(MINUTE);

    expect(location.locatedAt).toBe(now);
  });

  test.each([
    ['is poor', { position: HOME, accuracyM: 900 }],
    ['times out', null],
  ])('leaves the location alone when the fix %s', async (_case, fix) => {
    locator.fix = fix;
    await openAfter(HOUR);

    expect(setSpot).not.toHaveBeenCalled();
  });

  test('asks about an old location once its refresh has failed', async () => {
    setSpot.mockRejectedValue(new Error('No reply.'));

    await expect(openAfter(8 * DAY)).rejects.toThrow('No reply.');

    expect(prompt()).toEqual({ kind: 'stale', days: 8 });
  });
});

describe('a rough fix', () => {
  function openWithRoughFixAt(position) {
    locator.fix = { position, accuracyM: 900 };
    return openAfter(DAY);
  }

  test('somewhere else is reported', async () => {
    await openWithRoughFixAt(HOME);

    expect(prompt()).toEqual({ kind: 'notFound', problem: 'poorFix' });
  });

  test('at the location is not', async () => {
    await openWithRoughFixAt(metresNorth(100));

    expect(prompt()).toBeNull();
  });

  test('is forgotten after a good one', async () => {
    await openWithRoughFixAt(HOME);
    await openAt(OFFICE);

    expect(prompt()).toBeNull();
  });
});

describe('no longer following the phone', () => {
  test('brings the pin back, also after the move was accepted and the app restarted', async () => {
    location.source = 'manual';
    await tracker.choose({ position: HOME, source: 'gps' }, location);
    await tracker.forgetEarlier();
    startApp();

    await tracker.stopFollowing(location);

    expect(location).toMatchObject({ position: OFFICE, source: 'manual' });
  });

  test('pins the location where it is if there never was a pin', async () => {
    await openAt(HOME);

    await tracker.stopFollowing(location);

    expect(location).toMatchObject({ position: HOME, source: 'manual' });
  });
});

describe('with access withdrawn', () => {
  test.each(['denied', 'blocked', 'servicesOff', 'approximate'])(
    '%s is noticed before a refresh is due',
    async (problem) => {
      locator.access = problem;
      await openAfter(MINUTE);

      expect(prompt()).toEqual({ kind: 'noAccess', problem });
    },
  );

  test('opening the app shows no system prompt', async () => {
    locator.access = 'denied';
    await openAfter(HOUR);

    expect(locator.prompts).toBe(0);
  });

  test('the location follows again on return from the settings', async () => {
    locator.access = 'blocked';
    await openAfter(HOUR);
    locator.access = 'granted';
    await openAfter(MINUTE);

    expect(location.position).toEqual(HOME);
  });
});

describe('the earlier location', () => {
  test('is still on offer after a restart', async () => {
    await openAt(HOME);
    startApp();
    await openAfter(MINUTE);

    expect(prompt()).toMatchObject({ kind: 'moved', earlier: OFFICE });
  });

  test('stays the office through a second move', async () => {
    await openAt(HOME);
    await openAt(metresNorth(9000));

    expect(prompt()).toMatchObject({ earlier: OFFICE });
  });

  test('is offered when short moves add up to over 1 km', async () => {
    await openAt(metresNorth(700));
    await openAt(metresNorth(1400));

    expect(prompt()).toMatchObject({ earlier: OFFICE });
  });

  test('is no longer offered back at the office', async () => {
    await openAt(HOME);
    await openAt(OFFICE);

    expect(prompt()).toBeNull();
  });

  test('is no longer offered once the member has accepted the move', async () => {
    await openAt(HOME);
    await tracker.forgetEarlier();
    await openAt(HOME);

    expect(prompt()).toBeNull();
  });

  test('is the pin that a member left to follow their phone', async () => {
    location.source = 'manual';
    await openAfter(HOUR);
    await tracker.choose({ position: HOME, source: 'gps' }, location);

    expect(prompt()).toMatchObject({ earlier: OFFICE });
  });
});

describe('locating at the member’s request', () => {
  test('finds the phone once they allow it', async () => {
    Object.assign(locator, { access: 'denied', answer: 'granted' });

    expect(await tracker.locate()).toEqual({ position: HOME });
  });

  test.each(['denied', 'blocked', 'servicesOff'])('names %s as the problem', async (problem) => {
    locator.access = problem;

    expect(await tracker.locate()).toEqual({ problem });
  });

  test('takes an approximate location only as somewhere to open the map', async () => {
    locator.access = 'approximate';

    expect(await tracker.locate()).toEqual({ problem: 'approximate', near: HOME });
  });
});
