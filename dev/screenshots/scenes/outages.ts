import { noop } from 'es-toolkit';

import { APP_CONFIG_PATH } from '@/core/model/appConfig';
import type { Scene } from '@/dev/screenshots/scene';

export const waitingForAnAnswer: Scene = async ({ page, stage, signIn, see, snap }) => {
  // A request that is neither passed on nor answered waits for ever.
  await page.route(/Firestore\/Listen/, noop);
  await signIn(await stage.addMember());
  await see('Loading');
  await snap('loading');
  await see('Can’t reach Noonish');
  await snap('loading-failed');
};

export const goingOffline: Scene = async ({ page, stage, signIn, tap, see, snap }) => {
  await stage.addCompany({ name: 'Acme', verified: true });
  const maya = await stage.addMember({ isAdmin: true });
  const partner = await stage.addMember({
    displayName: 'عبد الرحمن بن محمد بن عبد العزيز الشمري',
    team: '글로벌 플랫폼 전략 기획팀',
  });
  await stage.addMatch([maya, partner]);
  await signIn(maya);
  await see('Your days');
  await tap('Settings');
  await see('Company admin');
  await page.context().setOffline(true);
  await tap('Company admin');
  await see('Try again');
  await snap('company-offline');
  await tap('Back');
  await tap('Notifications');
  await tap('Messages');
  await see('Retry');
  await snap('switch-offline');
  await tap('Back');
  await tap('Home');
  await snap('home-offline');
  await tap(/^Matches/);
  await snap('matches-offline');
};

export const outdated: Scene = async ({ stage, signIn, see, snap }) => {
  const config = stage.backend.db.doc(APP_CONFIG_PATH);
  await signIn(await stage.addMember());
  await config.set({ minimumVersion: '99.0.0' });
  await see('Update Noonish');
  await snap('update');
  await config.delete();
};
