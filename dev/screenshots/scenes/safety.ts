import type { Scene } from '@/dev/screenshots/scene';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Lindqvist';

export const blockingAndReporting: Scene = async ({ stage, signIn, tap, see, snap }) => {
  const maya = await stage.addMember({
    displayName: 'Maya Lindqvist',
    cancellations: [Date.now(), Date.now()],
  });
  await stage.addMatch([maya, await stage.addMember({ displayName: LONG_NAME, team: 'Sales' })]);
  await signIn(maya);
  await tap(/^Matches/);
  await tap(LONG_NAME);
  await tap('Chat options');
  await tap('Block or report');
  await snap('safety-sheet');
  await tap('Report');
  await tap('Didn’t come');
  await snap('safety-report');
  await tap('Back');
  await tap('Chat options');
  await tap('Block or report');
  await tap('Block');
  await snap('safety-block');
  await tap('Block');
  await see(`${LONG_NAME} is blocked.`);
  for (const control of ['Back', 'Settings', 'Blocked users']) await tap(control);
  await snap('safety-blocked-users');
  await tap('Unblock');
  await see(/^This block ended/);
  await snap('safety-unblock');
  await tap('Unblock');
  await see('Nobody is blocked');
  await snap('safety-nobody-blocked');
};
