import { project, server } from '@/__tests__/support/server';
import { calendarPartIn } from '@/dev/mailbox/calendarPart';
import * as mailbox from '@/dev/mailbox/client';
import { announceBatch } from '@/functions/src/notices/announce';

import {
  agreeOn,
  calendarOf,
  deliverEvents,
  kim,
  lee,
  mailTo,
  matchId,
  proposeTime,
  readInvitation,
  switchOff,
  topicsOf,
  waitMinutes,
} from './closedApp';

async function confirm(...plan) {
  await agreeOn(...plan);
  await deliverEvents();
}

async function cancelAs(member) {
  await server.call(member, 'cancelMatch', { matchId });
  await deliverEvents();
}

test('a closed app hears of each step once, and the calendar ends up empty', async () => {
  await announceBatch(server.backend, { after: { id: matchId } });
  await proposeTime(lee, '12:15');
  await waitMinutes(10);
  await confirm('12:15');
  await confirm('12:30');
  await announceBatch(server.backend, { after: { id: matchId } });
  await cancelAs(lee);
  await waitMinutes(10);

  expect(topicsOf(kim)).toEqual(['New match', 'New message', 'Confirmed', 'New time', 'Cancelled']);
  expect(calendarOf(kim)).toEqual([]);
});

test('an invitation has the plan in UTC, an alarm and an organiser', async () => {
  await confirm('12:15', 'Nokka; by the sea, upstairs');

  const [event] = calendarOf(kim);
  expect([event.summary, event.location, event.startDate.toString(), event.organizer]).toEqual([
    'Lunch with Lee',
    'Nokka; by the sea, upstairs',
    '2027-01-15T10:15:00Z',
    'mailto:hello@noonish.test',
  ]);
  expect(event.component.getAllSubcomponents('valarm')).toHaveLength(1);
});

test('the recipient is the only attendee, and is asked for no reply', async () => {
  await confirm('12:15');

  const attendees = calendarOf(kim)[0].attendees.map((attendee) => [
    attendee.getFirstValue().toLowerCase(),
    attendee.getParameter('rsvp'),
  ]);

  expect(attendees).toEqual([[`mailto:${kim.email}`, 'FALSE']]);
});

test('a changed time moves the event', async () => {
  await confirm('12:15');
  await confirm('12:30');

  expect(calendarOf(kim).map(({ startDate }) => startDate.toString())).toEqual([
    '2027-01-15T10:30:00Z',
  ]);
});

test('a changed plan says what changed', async () => {
  await confirm('12:15');
  await confirm('12:30');

  expect(mailTo(kim).at(-1).text).toContain('When: 12:30 (was 12:15)\nWhere: Nokka\n');
});

test('a plan that is replaced before its event runs is never sent', async () => {
  await agreeOn('12:15');
  await confirm('12:30');

  expect(topicsOf(kim)).toEqual(['Confirmed']);
});

test('a plan that is cancelled before its event runs brings no invitation', async () => {
  await agreeOn('12:15');
  await cancelAs(lee);

  expect(mailTo(kim).map(({ calendar }) => calendar)).toEqual([undefined]);
});

test.each(['email', 'plans'])('no invitation goes out with the %s toggle off', async (toggle) => {
  await switchOff(kim, toggle);
  await confirm('12:15');
  await cancelAs(lee);

  expect(mailTo(kim)).toEqual([]);
});

test.each([
  ['cancels', () => cancelAs(kim)],
  ['has switched email off since', () => switchOff(kim, 'email').then(() => cancelAs(lee))],
  ['deletes their account', () => server.call(kim, 'deleteAccount', { erasesMessages: false })],
])('the event leaves the calendar of a member who %s', async (_, end) => {
  await confirm('12:15');
  expect(calendarOf(kim)).toHaveLength(1);

  await end();

  expect(calendarOf(kim)).toEqual([]);
});

test('a deleted account leaves no calendar entry', async () => {
  await confirm('12:15');

  await server.call(kim, 'deleteAccount', { erasesMessages: false });

  expect(await server.list('calendarEntries')).toMatchObject([{ userId: lee.id }]);
});

test('over SMTP, each calendar part names its own method', async () => {
  jest.spyOn(server.mailer, 'send').mockImplementation(project.backend.mailer.send);
  await confirm('12:15');
  await cancelAs(lee);

  const methods = (await mailbox.mailTo(kim.email)).map(async ({ raw }) => {
    const { method, content } = await calendarPartIn(raw);
    return [method, readInvitation(content).method];
  });

  expect(await Promise.all(methods)).toEqual([
    ['REQUEST', 'REQUEST'],
    ['CANCEL', 'CANCEL'],
  ]);
});
