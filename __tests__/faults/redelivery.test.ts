import { inspect } from 'node:util';

import { MINUTE } from '@/core/time/durations';
import { createTestServer } from '@/dev/testing/testServer';
import { jobs, triggers } from '@/functions/src/features';
import { createInboxPush } from '@/functions/src/notices/inboxPush';
import { attemptEach } from '@/functions/src/platform/attemptEach';

import { stageBacklog } from './support/backlog';
import { Mirror, type Delivery } from './support/mirror';

const RANDOM_ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|[0-9A-Za-z]{20}/g;
// It counts how often a slot was marked due, which a second delivery does again.
const REVISION = /revision: \d+/g;
const EMULATORS_TIME = /sentAt: (\d+|Timestamp \{.*?\})|lastSentAt: \{.*?\}|'\d{12}\.\d{9}'/g;
// An invitation breaks its long lines, also in the middle of an id.
const FOLD = '\\r\\n ';

/** Sorted lines, without what differs from one run to the next. */
function comparable(things: unknown[]): string[] {
  return things
    .map((thing) =>
      inspect(thing, { depth: null, sorted: true, breakLength: Infinity, compact: true }),
    )
    .map((line) =>
      line
        .replaceAll(FOLD, '')
        .replace(RANDOM_ID, 'ID')
        .replace(EMULATORS_TIME, 'sentAt')
        .replace(REVISION, 'revision'),
    )
    .sort();
}

/** Works off the backlog with three sweeps, and all the events that follow from it. */
async function outcomeOf(deliver: (deliveries: Delivery[], mirror: Mirror) => Promise<unknown>) {
  const server = createTestServer();
  const backend = {
    ...server.backend,
    push: createInboxPush(server.backend.db, server.backend.now),
  };
  const mirror = new Mirror(backend);
  await stageBacklog(server, mirror);

  async function deliverWithEvents(others: Delivery[]) {
    await deliver([...mirror.takeEvents(), ...others], mirror);
    await mirror.catchUp();
  }
  const sweep = jobs.map((job) => ({
    name: job.name,
    run: () => job(backend, backend.now() + MINUTE),
  }));
  for (let count = 0; count < 3; count++) await deliverWithEvents(sweep);
  while (mirror.hasEvents) await deliverWithEvents([]);

  await server.close();
  // Matchers that race have a batch each.
  const docs = mirror.entries().filter(([path]) => !path.startsWith('matchBatches/'));
  return comparable([...docs, ...server.mailer.sent]);
}

async function oneByOne(deliveries: Delivery[]) {
  for (const { run } of deliveries) await run();
}

function lostALock(error: Error): boolean {
  if (error instanceof AggregateError) return error.errors.every(lostALock);
  if (error.cause) return lostALock(error.cause);
  return /Transaction (lock timeout|is invalid or closed)/.test(error.message);
}

/** What loses a lock comes again, as it would in production. Any other failure is a fault. */
async function allAtOnce(deliveries: Delivery[]) {
  const again: Delivery[] = [];
  const attempt = (delivery: Delivery) =>
    delivery.run().catch((error) => {
      if (!lostALock(error)) throw error;
      again.push(delivery);
    });
  await attemptEach(deliveries, attempt, { atOnce: Infinity });
  await oneByOne(again);
}

let onceInOrder;
const hadWork = new Set();

beforeAll(async () => {
  onceInOrder = await outcomeOf(async (deliveries, mirror) => {
    for (const { name, run } of deliveries) {
      await run();
      if (await mirror.catchUp()) hadWork.add(name);
    }
  });
});

test('the backlog has work for every trigger and every job', () => {
  expect(hadWork).toEqual(new Set([...Object.keys(triggers), ...jobs.map(({ name }) => name)]));
});

test.each([
  ['twice', (deliveries) => oneByOne([...deliveries, ...deliveries])],
  ['backwards', (deliveries) => oneByOne(deliveries.toReversed())],
  ['twice, all at once', (deliveries) => allAtOnce([...deliveries, ...deliveries])],
])(
  'triggers and jobs that run %s leave the same data and send the same mail',
  async (_, deliver) => {
    expect(await outcomeOf(deliver)).toEqual(onceInOrder);
  },
);
