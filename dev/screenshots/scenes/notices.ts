import { linkToApp } from '@/core/links';
import type { Scene } from '@/dev/screenshots/scene';
import { addTexts } from '@/dev/testing/messages';

export const followingALink: Scene = async ({ page, stage, signIn, tap, see, snap }) => {
  const maya = await stage.addMember({ displayName: 'Maya Lindqvist' });
  const arjun = await stage.addMember({ displayName: 'Arjun Mehta', team: 'Platform' });
  const match = await stage.addMatch([maya, arjun]);

  await page.goto(linkToApp(stage.backend.links.webUrl, match.id));
  await signIn(maya);
  await see(/^Meet at/);
  await snap('link-after-sign-in');

  await tap('Back');
  await addTexts(stage.backend.db, match, [[arjun, 'Ramen or something lighter?']]);
  await page.locator('.notification').waitFor();
  await snap('notification');
};
