import type { Scene } from '@/dev/screenshots/scene';
import { inDays } from '@/dev/testing/stage';

export const ratingMeal: Scene = async ({ stage, signIn, tap, type, see, snap }) => {
  const maya = await stage.addMember({ displayName: 'Maya Lindqvist', team: 'Design' });
  const jonas = await stage.addMember({ displayName: 'Jonas Berg', team: 'Finance' });
  const priya = await stage.addMember({ displayName: 'Priya Nair', team: 'Platform' });
  await stage.addMatch([maya, jonas, priya], { date: inDays(-1) }, { venueName: 'Kappeli' });
  await signIn(maya);
  await see('How was lunch?');
  await snap('rating-on-home');
  await tap('Matches');
  await tap(/Jonas/);
  await see('Ladder game');
  await snap('rating-prompt');
  await tap('How was lunch?');
  await snap('rating');
  await tap('4 stars');
  await tap('Would meet again');
  await snap('rating-filled');
  await tap('2 stars');
  await type('Note (optional)', 'We waited for twenty minutes, and then had to rush.');
  await snap('rating-low');
  await tap('We didn’t meet');
  await tap('Jonas didn’t come');
  await snap('rating-missed');
};
