import { randomUUID } from 'node:crypto';

import { delay, noop, range } from 'es-toolkit';
import * as fc from 'fast-check';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { dbOf, kim, lee } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';
import { textMessageId } from '@/core/model/message';
import { createMemoryStorage } from '@/dev/testing/memoryStorage';
import { createOutboxSender } from '@/domains/chat/outboxSender';
import { createOutbox } from '@/domains/chat/outbox';
import { messagesIn } from '@/functions/src/chat/messages';
import { dataOf } from '@/functions/src/platform/documents';
import { deliverMessage } from '@/services/repositories/messages';

const SEED = 20270111;
const NEVER = new Promise(noop);

/** What can happen to one attempt to send, given the running app and the real delivery. */
const FAULTS = {
  async connectionDropsMidWrite(app, send) {
    const outcome = send();
    await delay(2);
    await app.reconnect();
    return outcome;
  },
  async acknowledgementIsLost(app, send) {
    await send();
    throw new Error('No answer.');
  },
  appIsKilledBeforeSending(app) {
    app.restart();
    return NEVER;
  },
  async appIsKilledMidWrite(app, send) {
    send().catch(noop);
    await delay(2);
    app.restart();
    return NEVER;
  },
  async appIsKilledBeforeItNotesTheAnswer(app, send) {
    await send();
    app.restart();
    return NEVER;
  },
};

/** Kim's phone: the real outbox, sender and SDK, of which only the storage outlives a restart. */
function startPhone(faults) {
  const stored = createMemoryStorage().value('outbox');
  let outbox;

  function startApp() {
    const db = dbOf(kim);
    outbox = createOutbox(stored);
    const sender = createOutboxSender(outbox, { deliver, onError: reconnect });

    function deliver(message) {
      const send = () => deliverMessage({ db }, message);
      const fault = FAULTS[faults.shift()];
      return fault ? fault({ reconnect, restart }, send) : send();
    }

    async function reconnect() {
      sender.stop();
      await disableNetwork(db);
      await enableNetwork(db);
      sender.start();
    }

    async function restart() {
      sender.stop();
      await disableNetwork(db);
      startApp();
    }

    outbox.restore().then(sender.start);
  }

  startApp();
  return {
    write: (message) => outbox.add(message),
    statuses: async () => (await stored.read()).map(({ status }) => status),
  };
}

test('200 messages through dropped connections, lost answers and restarts arrive once, in order', async () => {
  const match = await server.addMatch([kim, lee]);
  const everyOtherAttempt = fc.option(fc.constantFrom(...Object.keys(FAULTS)), { freq: 2 });
  const faults = fc.sample(everyOtherAttempt, { seed: SEED, numRuns: 280 });
  const phone = startPhone(faults);
  const bodies = range(200).map((number) => `Message ${number}`);

  for (const body of bodies) {
    const id = textMessageId(randomUUID());
    await phone.write({ id, matchId: match.id, senderId: kim.id, body, writtenAt: 0 });
    await delay(10);
  }
  while ((await phone.statuses()).includes('sending')) await delay(50);

  const chat = dataOf(await messagesIn(server.backend.db, match.id).orderBy('sentAt').get());
  expect(chat.filter(({ type }) => type === 'text').map(({ body }) => body)).toEqual(bodies);
  expect(await phone.statuses()).not.toContain('failed');
  expect(faults).toHaveLength(0);
});
