import { range } from 'es-toolkit';

import type { User } from '@/core/model/user';
import type { Scene } from '@/dev/screenshots/scene';
import { addTexts } from '@/dev/testing/messages';
import { inDays, type Stage } from '@/dev/testing/stage';
import { seedVenues } from '@/scripts/map/seedVenues';

async function addCast(stage: Stage) {
  return {
    maya: await stage.addMember({
      displayName: 'Maya Lindqvist',
      team: 'Design',
      tags: ['Climbing'],
    }),
    arjun: await stage.addMember({
      displayName: 'Arjun Mehta',
      team: 'Platform',
      title: 'Staff engineer',
      tags: ['Climbing', 'Films', 'Cooking'],
    }),
    sofia: await stage.addMember({ displayName: 'Sofia Rossi', team: 'Finance' }),
    alex: await stage.addMember({
      displayName: 'Alexandria Wolfeschlegelstein-Montgomery',
      team: 'Customer success',
      companyId: 'northwind',
    }),
  };
}

export const listingMatches: Scene = async ({ stage, signIn, tap, see, snap }) => {
  const { maya, arjun, sofia, alex } = await addCast(stage);
  await signIn(maya);
  await tap('Matches');
  await see('No matches yet');
  await snap('matches-empty');

  const agreed = { meetTime: '12:00', venueName: 'The canteen' };
  const lunch = await stage.addMatch([maya, arjun], {}, { ...agreed, state: 'confirmed' });
  const coffee = await stage.addMatch([maya, sofia, alex], { kind: 'coffee', date: inDays(4) });
  const past = await stage.addMatch(
    [maya, sofia],
    { date: inDays(-1) },
    { ...agreed, state: 'done' },
  );
  await addTexts(stage.backend.db, past, [[maya, 'Thanks, that was fun!']]);
  await addTexts(stage.backend.db, lunch, [[arjun, 'See you in the lobby']]);
  await addTexts(stage.backend.db, coffee, [
    [alex, 'Hello both! I’m across the street.'],
    [sofia, 'Somewhere with cinnamon buns?'],
  ]);
  await see(/cinnamon buns/);
  await snap('matches');
  await tap(/cinnamon buns/);
  await see('Hello both! I’m across the street.');
  await snap('chat-group');
};

export const chatting: Scene = async ({ page, stage, signIn, tap, type, see, snap }) => {
  const { maya, arjun } = await addCast(stage);
  const match = await stage.addMatch([maya, arjun]);
  await seedVenues(stage.backend.db);
  await signIn(maya);
  await tap(/^Matches/);
  await tap('Arjun Mehta');
  await see(/^Staff engineer/);
  await snap('chat-new');
  await tap(/^Staff engineer/);
  await see('Block or report');
  await snap('chat-partner');
  await tap('Close');

  await addTexts(stage.backend.db, match, [
    [arjun, 'Hi Maya! I hear you climb too.'],
    [arjun, 'Ramen or something lighter?'],
    [maya, 'Every Tuesday, badly'],
  ]);
  await type('Message', 'Ramen, always');
  await tap('Send');
  await see('Ramen, always');
  await snap('chat');

  await page.getByLabel('Arjun Mehta: Ramen or something lighter?').click({ delay: 900 });
  await see('Copy this message');
  await snap('chat-message-options');
  await tap('Close');

  await page.context().setOffline(true);
  await type('Message', 'In the lift, two minutes');
  await tap('Send');
  await see(/· Sending$/);
  await snap('chat-offline');

  await stage.call(arjun, 'cancelMatch', { matchId: match.id });
  await page.context().setOffline(false);
  await see(/· Not sent$/);
  await snap('chat-cancelled');
};

export const readingHistory: Scene = async ({ page, stage, signIn, tap, see, snap }) => {
  const { maya, arjun } = await addCast(stage);
  const match = await stage.addMatch([maya, arjun], { date: inDays(-1) }, { state: 'done' });
  const lines = range(1, 61).map((n): [User, string] => [n % 3 ? arjun : maya, `Route ${n}`]);
  await addTexts(stage.backend.db, match, lines);
  await signIn(maya);
  await tap(/^Matches/);
  await tap('Arjun Mehta');
  await see('Route 59');
  await snap('chat-done');

  await page.mouse.move(160, 400);
  for (const distance of range(40).fill(-150)) {
    await page.mouse.wheel(0, distance);
    await page.waitForTimeout(100);
  }
  await see('Route 1');
  await snap('chat-history');
};
