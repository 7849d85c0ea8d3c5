import ICAL from 'ical.js';

import { server } from '@/__tests__/support/server';
import { MINUTE } from '@/core/time/durations';
import { keepLastMessage } from '@/functions/src/chat/lastMessage';
import { messagesIn } from '@/functions/src/chat/messages';
import { announceMessage } from '@/functions/src/notices/announce';
import { dataOf } from '@/functions/src/platform/documents';

/** A lunch on Friday, for each test of the file that imports this. Kim's app stays closed. */
export let kim, lee, matchId;

beforeEach(async () => {
  [kim, lee] = [await server.addMember(), await server.addMember({ displayName: 'Lee' })];
  matchId = (await server.addMatch([kim, lee], { date: '2027-01-15' })).id;
});

export const newestFirst = async () =>
  dataOf(await messagesIn(server.backend.db, matchId).orderBy('sentAt', 'desc').get());

/** Delivers the event of every message so far once more, and in the wrong order. */
export async function deliverEvents() {
  for (const after of await newestFirst()) {
    await announceMessage(server.backend, { after });
    await keepLastMessage(server.backend, matchId, after);
  }
}

export async function waitMinutes(minutes) {
  await deliverEvents();
  server.clock.now += minutes * MINUTE;
  await server.sweep();
}

export const proposeTime = (member, time) =>
  server.call(member, 'proposeTime', { matchId, proposalId: time.replace(':', '-'), time });

export async function agreeOn(time, name = 'Nokka') {
  for (const member of [lee, kim]) {
    await proposeTime(member, time);
    await server.call(member, 'proposePlace', { matchId, proposalId: 'place', place: { name } });
  }
}

export const switchOff = (member, toggle) =>
  server.backend.db.doc(`users/${member.id}`).update({ [`notifications.${toggle}`]: false });

export const mailTo = (member) => server.mailer.sent.filter(({ to }) => to === member.email);

export const topicsOf = (member) => mailTo(member).map(({ subject }) => subject.split(':')[0]);

export function readInvitation(content) {
  const calendar = ICAL.Component.fromString(content);
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  return { method: calendar.getFirstPropertyValue('method'), event };
}

/** The events in a calendar that takes each invitation unless it has had a newer one. */
export function calendarOf(member) {
  const newest = new Map();
  for (const { calendar } of mailTo(member).filter(({ calendar }) => calendar)) {
    const { method, event } = readInvitation(calendar.content);
    const known = newest.get(event.uid);
    if (!known || event.sequence > known.event.sequence) newest.set(event.uid, { method, event });
  }
  return [...newest.values()]
    .filter(({ method }) => method === 'REQUEST')
    .map(({ event }) => event);
}
