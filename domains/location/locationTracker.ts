import { createStore } from 'zustand';

import type { CallInput } from '@/core/calls';
import type { Position } from '@/core/geo/position';
import { checkAccuracy, type Located } from '@/core/location/fix';
import type { Tracking } from '@/core/location/prompt';
import { isRefreshDue, type OwnLocation } from '@/core/location/ownLocation';
import type { Instant } from '@/core/time/types';
import type { Locator } from '@/services/locator';
import type { StoredValue } from '@/storage/storedValue';

export type LocationChoice = Pick<OwnLocation, 'position' | 'source'> & { isRough?: boolean };

type Parts = {
  locator: Locator;
  now: () => Instant;
  setSpot: (input: CallInput<'setSpot'>) => Promise<void>;
  savedEarlier: StoredValue<Position | null>;
  /** The pin that the member had before they chose to follow their phone. */
  savedPin: StoredValue<LocationChoice>;
};

/** The phone's side of a member's location: finding it, saving it and keeping it fresh. */
export function createLocationTracker({ locator, now, setSpot, savedEarlier, savedPin }: Parts) {
  // The app opens with a refresh, so there is nothing to ask until that has ended.
  const store = createStore<Tracking>(() => ({
    earlier: null,
    access: 'granted',
    miss: null,
    isRefreshing: true,
  }));
  let triedAt: Instant | null = null;

  function setEarlier(earlier: Position | null) {
    store.setState({ earlier });
    return savedEarlier.write(earlier);
  }

  /** Finds the phone because the member asked, so it may prompt, and it ignores the refresh interval. */
  async function locate(): Promise<Located> {
    const access = await locator.requestAccess();
    store.setState({ access });
    if (access !== 'granted' && access !== 'approximate') return { problem: access };

    const fix = await locator.readFix();
    return access === 'granted' ? checkAccuracy(fix) : { problem: access, near: fix?.position };
  }

  /** The earlier location is kept, so that the member can go back to it. */
  async function choose(choice: LocationChoice, current: OwnLocation | null) {
    const { position, source, isRough = false } = choice;
    if (source === 'gps' && current?.source === 'manual') await savedPin.write(current);
    await setSpot({ lat: position.lat, lng: position.lng, source, isRough });
    store.setState({ miss: null });
    await setEarlier(source === 'gps' && current ? current.position : null);
  }

  /** Goes back to the member's pin. Whoever never had one is pinned where they are. */
  async function stopFollowing(current: OwnLocation) {
    await choose((await savedPin.read()) ?? { ...current, source: 'manual' }, current);
  }

  async function moveToPhone(location: OwnLocation) {
    triedAt = now();
    const located = checkAccuracy(await locator.readFix());
    store.setState({ miss: 'problem' in located ? located : null });
    if ('problem' in located) return;
    // Saved first, as the server may move the location even if its reply is lost.
    if (!store.getState().earlier) await setEarlier(location.position);
    await setSpot({ ...located.position, source: 'gps', isRefresh: true });
  }

  /** Runs unasked, so it never prompts. A pinned location leaves the phone's location alone. */
  async function refresh(location: OwnLocation, { isOnline }: { isOnline: boolean }) {
    try {
      if (location.source === 'manual') return;
      const access = await locator.checkAccess();
      store.setState({ access, earlier: (await savedEarlier.read()) ?? null });
      if (access !== 'granted' || !isOnline || !isRefreshDue(location, triedAt, now())) return;
      store.setState({ isRefreshing: true });
      await moveToPhone(location);
    } finally {
      store.setState({ isRefreshing: false });
    }
  }

  return { store, locate, choose, stopFollowing, refresh, forgetEarlier: () => setEarlier(null) };
}
