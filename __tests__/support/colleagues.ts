import { sortBy } from 'es-toolkit';

import { server } from './server';
import { aPost } from '@/dev/testing/slots';

/** Colleagues on different teams, at one location. */
export let kim, lee;

beforeEach(async () => {
  kim = await server.addMember({ id: 'kim' });
  lee = await server.addMember({ id: 'lee' });
});

export const post = (member, fields?, settings?) =>
  server.call(member, 'postSlots', aPost(fields, settings));

export async function slotsOf(member) {
  const own = (await server.list('slots')).filter(({ userId }) => userId === member.id);
  return sortBy(own, ['startsAt']);
}

export const statesOf = async (member) => (await slotsOf(member)).map(({ state }) => state);

/** The days of the month on which the member has an open slot. */
export async function openDaysOf(member) {
  const open = (await slotsOf(member)).filter(({ state }) => state === 'open');
  return open.map(({ date }) => Number(date.slice(-2)));
}
