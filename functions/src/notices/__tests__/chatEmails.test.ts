import { server } from '@/__tests__/support/server';
import { instantAt } from '@/core/time/zones';
import { HELSINKI_ZONE } from '@/dev/testing/fixtures';
import { sendText } from '@/dev/testing/messages';

import {
  agreeOn,
  deliverEvents,
  kim,
  lee,
  mailTo,
  matchId,
  newestFirst,
  proposeTime,
  switchOff,
  topicsOf,
  waitMinutes,
} from './closedApp';

const leeWrites = (body) => sendText(server.backend.db, matchId, lee.id, body);
const setClock = (date, time) => (server.clock.now = instantAt(date, time, HELSINKI_ZONE));

async function kimReads() {
  const [{ sentAt }] = await newestFirst();
  const mark = { userId: kim.id, matchId, readUpTo: sentAt.toMillis() };
  await server.backend.db.doc(`readMarks/${kim.id}_${matchId}`).set(mark);
}

describe('an unread message', () => {
  beforeEach(() => leeWrites('I am changing jobs'));

  test('makes no email within ten minutes', async () => {
    await waitMinutes(9);

    expect(server.mailer.sent).toEqual([]);
  });

  test('then names its sender, and quotes nothing', async () => {
    await waitMinutes(10);

    expect(server.mailer.sent).toMatchObject([
      { to: kim.email, text: expect.stringContaining('Lee wrote to you') },
    ]);
    expect(JSON.stringify(server.mailer.sent)).not.toContain('changing jobs');
  });

  test('holds back the emails about later ones', async () => {
    await waitMinutes(10);
    await leeWrites();
    await waitMinutes(10);

    expect(mailTo(kim)).toHaveLength(1);
  });

  test('that has been read holds back nothing', async () => {
    await waitMinutes(10);
    await kimReads();
    await leeWrites();
    await waitMinutes(10);

    expect(mailTo(kim)).toHaveLength(2);
  });

  test.each([
    ['it is read in time', kimReads],
    ['messages are switched off', () => switchOff(kim, 'messages')],
    ['email is switched off', () => switchOff(kim, 'email')],
    [
      'its sender is blocked',
      () => server.backend.db.doc(`blocks/${kim.id}_${lee.id}`).set({ blockedId: lee.id }),
    ],
  ])('makes no email if %s', async (_, prevent) => {
    await prevent();

    await waitMinutes(10);

    expect(mailTo(kim)).toEqual([]);
  });
});

test('a proposal that was accepted outside its chat makes no email', async () => {
  await proposeTime(lee, '12:15');
  await server.call(kim, 'acceptProposal', { matchId, proposalId: '12-15' });

  await waitMinutes(10);

  expect(mailTo(kim)).toEqual([]);
});

describe('the reminder to answer', () => {
  const remindedAddresses = () =>
    server.mailer.sent
      .filter(({ subject }) => subject.startsWith('Please answer'))
      .map(({ to }) => to);

  beforeEach(async () => {
    await leeWrites();
    setClock('2027-01-14', '08:50');
  });

  test('waits for the morning of the cut-off', async () => {
    await waitMinutes(5);

    expect(remindedAddresses()).toEqual([]);
  });

  test('goes once, to the silent member alone', async () => {
    await waitMinutes(10);
    await waitMinutes(10);

    expect(remindedAddresses()).toEqual([kim.email]);
  });

  test('obeys the reminders toggle', async () => {
    await switchOff(kim, 'reminders');

    await waitMinutes(10);

    expect(remindedAddresses()).toEqual([]);
  });
});

test('each arrival is emailed at once, and only once', async () => {
  await agreeOn('12:15');
  await deliverEvents();
  setClock('2027-01-15', '11:45');

  for (const arrival of ['late', 'late', 'here', 'here', 'late']) {
    await server.call(lee, 'reportArrival', { matchId, arrival });
    await deliverEvents();
  }
  await waitMinutes(10);

  expect(topicsOf(kim)).toEqual(['Confirmed', 'Lee will be 10 minutes late', 'Lee has arrived']);
});
