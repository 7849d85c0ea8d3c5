import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';

const pin = (member, position) => server.call(member, 'setSpot', { ...position, source: 'manual' });
const refresh = (member, position) =>
  server.call(member, 'setSpot', { ...position, source: 'gps', isRefresh: true });
const stored = (member) => server.read(`users/${member.id}`);

async function moveAbout(move, member, times) {
  for (const step of range(times)) await move(member, metresNorth(100 * (step + 1)));
}

test('stores a newcomer’s first location, and when it was set', async () => {
  const kim = await server.addMember({ lat: null, lng: null, timeZone: null, locatedAt: null });

  await server.call(kim, 'setSpot', { ...HELSINKI, source: 'gps' });

  expect(await stored(kim)).toEqual({
    ...kim,
    ...HELSINKI,
    timeZone: 'Europe/Helsinki',
    locationSource: 'gps',
    locatedAt: server.clock.now,
  });
});

test.each([
  ['Seoul', { lat: 37.5665, lng: 126.978 }, 'Asia/Seoul'],
  ['Tornio, on a border', { lat: 65.848, lng: 24.147 }, 'Europe/Helsinki'],
  ['the open sea', { lat: 0, lng: 0 }, 'Etc/GMT'],
  ['the date line', { lat: -16.8, lng: 180 }, 'Pacific/Fiji'],
])('finds the time zone of %s', async (_place, position, timeZone) => {
  const kim = await server.addMember({ timeZone: 'UTC' });

  await pin(kim, position);

  expect(await stored(kim)).toMatchObject({ timeZone });
});

test('refuses a position that is not on Earth', async () => {
  const kim = await server.addMember();

  await expect(pin(kim, { lat: 91, lng: 0 })).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('a refresh moves a location that follows the phone', async () => {
  const kim = await server.addMember({ locationSource: 'gps' });

  await refresh(kim, metresNorth(26));

  expect(await stored(kim)).toMatchObject(metresNorth(26));
});

test('a refresh within a phone’s drift only confirms the location', async () => {
  const kim = await server.addMember({ locationSource: 'gps' });
  server.clock.now += DAY;

  await refresh(kim, metresNorth(24));

  expect(await stored(kim)).toEqual({ ...kim, locatedAt: server.clock.now });
});

test('a late refresh leaves a pinned location alone', async () => {
  const kim = await server.addMember({ locationSource: 'manual' });

  await refresh(kim, metresNorth(5000));

  expect(await stored(kim)).toEqual(kim);
});

describe('after 20 moves in a day', () => {
  let kim;

  beforeEach(async () => {
    kim = await server.addMember();
    await moveAbout(pin, kim, 20);
  });

  test('another is refused', async () => {
    await expect(pin(kim, HELSINKI)).rejects.toThrow('Try again tomorrow.');
  });

  test('the last one can still be retried', async () => {
    await expect(pin(kim, metresNorth(2000))).resolves.toBeUndefined();
  });
});

describe('after 30 refreshes that moved the location', () => {
  let kim;

  beforeEach(async () => {
    kim = await server.addMember({ locationSource: 'gps' });
    await moveAbout(refresh, kim, 30);
  });

  test('another is refused', async () => {
    await expect(refresh(kim, HELSINKI)).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  test('the member can still pin their office', async () => {
    await pin(kim, HELSINKI);

    expect(await stored(kim)).toMatchObject({ ...HELSINKI, locationSource: 'manual' });
  });
});
