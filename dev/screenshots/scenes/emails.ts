import { invariant, retry } from 'es-toolkit';

import { MINUTE } from '@/core/time/durations';
import { mailTo } from '@/dev/mailbox/client';
import type { Scene } from '@/dev/screenshots/scene';
import { inDays } from '@/dev/testing/stage';
import { sendEmail } from '@/functions/src/notices/sendEmail';
import { matchesIn } from '@/functions/src/platform/collections';
import { pageAt } from '@/functions/src/web/pages';

const WIDTHS = { phone: 390, desktop: 1000 };

export const readingEmails: Scene = async ({ page, stage, snap }) => {
  const { backend } = stage;
  const tags = ['Climbing', 'Films'];
  const maya = await stage.addMember({ displayName: 'Maya Lindqvist', tags });
  const arjun = await stage.addMember({ displayName: 'Arjun Mehta', team: 'Platform', tags });
  const sofia = await stage.addMember({ displayName: 'Sofia Rossi', team: 'Finance' });
  const { id: matchId } = await stage.addMatch([maya, arjun]);
  const coffee = await stage.addMatch([maya, arjun, sofia], { kind: 'coffee', date: inDays(4) });
  const about = { userId: maya.id, matchIds: [matchId] };
  await page.goto('about:blank');

  async function snapHtml(name: string, html: string) {
    await page.setContent(html);
    for (const [device, width] of Object.entries(WIDTHS)) {
      await page.setViewportSize({ width, height: 900 });
      await snap(`email-${name}-${device}`);
    }
  }

  async function snapMail(name: string, words: string) {
    const read = async () => {
      const mail = (await mailTo(maya.email)).find(({ subject }) => subject.includes(words));
      invariant(mail, `No subject has "${words}".`);
      return mail.html;
    };
    await snapHtml(name, await retry(read, { retries: 60, delay: 500 }));
  }

  async function agreeOn(time: string, proposalId: string) {
    for (const member of [arjun, maya]) {
      await stage.call(member, 'proposeTime', { matchId, proposalId, time });
      await stage.call(member, 'proposePlace', {
        matchId,
        proposalId: 'place',
        place: { name: 'Kappeli' },
      });
    }
  }

  await stage.call(null, 'requestCode', { email: maya.email });
  await snapMail('code', 'code');
  await sendEmail(backend, { ...about, event: 'matched' });
  await snapMail('match', 'New match');
  await sendEmail(backend, { ...about, event: 'matched', matchIds: [matchId, coffee.id] });
  await snapMail('matches', '2 new matches');
  await sendEmail(backend, { ...about, event: 'unanswered' });
  await snapMail('reminder', 'Please answer');
  await sendEmail(backend, { ...about, event: 'message', senderId: arjun.id });
  await snapMail('unread', 'New message');
  await agreeOn('12:15', 'first');
  await snapMail('confirmed', 'Confirmed');
  await agreeOn('12:30', 'second');
  await snapMail('changed', 'New time');
  await matchesIn(backend.db)
    .doc(matchId)
    .update({ meetsAt: Date.now() + 20 * MINUTE });
  await stage.call(arjun, 'reportArrival', { matchId, arrival: 'late' });
  await snapMail('late', 'late');
  await stage.call(arjun, 'cancelMatch', { matchId });
  await snapMail('cancelled', 'Cancelled');

  const links = { ...backend.links, appUrl: '#', appStoreUrl: '#', playStoreUrl: '#' };
  await snapHtml('link-page', pageAt(links, '/open').html);
  await snapHtml('deletion-page', pageAt(links, '/delete-account').html);
};
