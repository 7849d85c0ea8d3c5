import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, configure, render } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { disableNetwork, doc, getDocFromServer } from 'firebase/firestore';
import XMLHttpRequest from 'xhr2';
import { createStore } from 'zustand';

import { App } from '@/bootstrap/app';
import type { User } from '@/core/model/user';
import { SECOND } from '@/core/time/durations';
import { createLocalBackend } from '@/dev/backend/localBackend';
import { connectToEmulators, SUPPORT_EMAIL } from '@/dev/emulatorConnection';
import { FakeNotifier } from '@/dev/fakeNotifier';
import { FakePush } from '@/dev/fakePush';
import { createStage, type Stage } from '@/dev/testing/stage';
import { startSession } from '@/services/repositories/auth';
import { createPhoneServices, type Services } from '@/services/services';

configure({ asyncUtilTimeout: 30_000 });

// React takes a stack trace for each element, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// Unlike a phone's XMLHttpRequest, xhr2 can't stream, and listeners stall when they poll instead.
const OVER_FETCH = { useFetchStreams: true, experimentalAutoDetectLongPolling: false };

const backend = createLocalBackend();
const isOnline = createStore(() => true);

/** A company of its own for each test of the file that imports this. */
export let stage: Stage;

let running: { services: Services; standIns: Partial<Services> } | undefined;

const connectivity = {
  watch(listener) {
    listener(isOnline.getState());
    return isOnline.subscribe(listener);
  },
};

const connect = () =>
  connectToEmulators({
    persistence: getReactNativePersistence(AsyncStorage),
    firestore: OVER_FETCH,
  });

/** Leaves a member's session on the phone, without opening the app. */
export async function signIn(member: User) {
  const firebase = connect();
  await startSession(firebase, await backend.auth.createCustomToken(member.id));
  await deleteApp(firebase.auth.app);
}

/** Starts the real app on the emulators. Without a member it finds whoever was signed in. */
export async function openApp(member?: User, standIns: Partial<Services> = {}) {
  const firebase = connect();
  if (member) await startSession(firebase, await backend.auth.createCustomToken(member.id));
  if (!isOnline.getState()) await disableNetwork(firebase.db);

  const services = {
    ...createPhoneServices({
      firebase,
      supportEmail: SUPPORT_EMAIL,
      push: new FakePush(),
      notifier: new FakeNotifier(),
    }),
    connectivity,
    newId: randomUUID,
    ...standIns,
  };
  running = { services, standIns };
  await render(<App services={services} />);
  return services;
}

/**
 * The emulator keeps the listeners of a closed connection, and each one slows every later write.
 * A read follows the app's unsubscribing on that connection, unless a test has stalled it.
 */
function waitForListenersToEnd({ firebase }: Services) {
  const read = getDocFromServer(doc(firebase.db, 'config/app'));
  return Promise.race([Promise.allSettled([read]), delay(2 * SECOND)]);
}

async function closeApp() {
  if (!running) return;
  await cleanup();
  await waitForListenersToEnd(running.services);
  await deleteApp(running.services.firebase.auth.app);
  running = undefined;
}

/** Kills the app and opens it again. Only what is in the phone's storage survives. */
export async function restartApp() {
  const standIns = running?.standIns;
  await closeApp();
  return openApp(undefined, standIns);
}

/** Puts this phone down and opens the app on another member's, or on a new one. */
export async function switchPhone(member?: User, standIns?: Partial<Services>) {
  await closeApp();
  await AsyncStorage.clear();
  return openApp(member, standIns);
}

/** Moves the date alone, as the emulators' clients need real timers. */
export function setPhoneClock(now: number) {
  const timers = ['Timeout', 'Interval', 'Immediate'].flatMap((t) => [`set${t}`, `clear${t}`]);
  const frames = ['requestAnimationFrame', 'cancelAnimationFrame'];
  const doNotFake = [...timers, ...frames, 'nextTick', 'queueMicrotask', 'hrtime', 'performance'];
  jest.useFakeTimers({ now, advanceTimers: true, doNotFake });
}

/** Calls go through `fetch`, and transactions through xhr2. The app itself stops its listeners. */
export const setAirplaneMode = (isOn: boolean) => act(() => isOnline.setState(!isOn));

const realFetch = globalThis.fetch;
globalThis.fetch = async (input, init) => {
  if (!isOnline.getState()) throw new TypeError('Network request failed');
  const request = new Request(input, init);
  // The emulator drops the connections of a phone that has closed, and Node would reuse them.
  request.headers.set('Connection', 'close');
  return realFetch(request);
};

class AirplaneAgent extends Agent {
  createConnection(options, callback) {
    if (isOnline.getState()) return super.createConnection(options, callback);
    callback(new Error('Network request failed'));
  }
}
XMLHttpRequest.nodejsSet({ httpAgent: new AirplaneAgent() });

/** A connection that is up but answers nothing, for as long as the work takes. */
export async function withRepliesHeld(work: () => Promise<void>) {
  const usualFetch = globalThis.fetch;
  const done = Promise.resolve().then(work);
  globalThis.fetch = (...request) => Promise.allSettled([done]).then(() => usualFetch(...request));
  await done.finally(() => (globalThis.fetch = usualFetch));
}

// Loading the app blocks Node, which needs a moment to drop the connections that closed meanwhile.
beforeAll(() => delay(100));

beforeEach(async () => {
  // The emulators answer when they please, so updates can't all be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  stage = createStage(backend);
  isOnline.setState(true);
  await AsyncStorage.clear();
});

afterEach(async () => {
  await closeApp();
  jest.useRealTimers();
});

afterAll(() => backend.db.terminate());
