import { EMAIL_LAPSED } from '@/core/signIn/confirmation';
import { DAY } from '@/core/time/durations';
import type { Scene } from '@/dev/screenshots/scene';
import { budgetsOf } from '@/functions/src/signIn/budgets';

export const signingIn: Scene = async ({ type, tap, see, snap }) => {
  await see('Noonish');
  await snap('sign-in');
  await tap('Terms of use');
  await snap('terms');
  await tap('Back');
  await type('Work email', 'maya@gmail.com');
  await tap('Email me a code');
  await see('Use your work email.');
  await snap('sign-in-webmail');
  await type('Work email', 'maya@acme.test');
  await tap('Email me a code');
  await type('Six-digit code', '482');
  await snap('sign-in-code');
};

export const signingInOffline: Scene = async ({ page, type, tap, see, snap }) => {
  await type('Work email', 'maya@acme.test');
  await page.context().setOffline(true);
  await tap('Email me a code');
  await see('Retry');
  await snap('sign-in-offline');
};

export const settingUpProfile: Scene = async ({ stage, signIn, type, tap, see, snap }) => {
  for (const team of ['Design', 'Finance', 'Platform']) await stage.addMember({ team });
  await signIn({ email: `maya.lindqvist@${stage.companyId}.test` });
  await see('Design');
  await snap('profile-setup');
  await tap('Maya Lindqvist');
  await type('Team', 'Desgin');
  await snap('profile-did-you-mean');
  for (const choice of ['Did you mean Design?', 'Climbing', 'Films', 'Travel']) await tap(choice);
  await snap('profile-setup-filled');
  await tap('Add your own');
  await snap('profile-own-interest');
  await tap('Close');
  await tap('Account options');
  await snap('profile-account-options');
};

export const signingInDuringGuessing: Scene = async ({ stage, type, tap, snap }) => {
  const { email } = await stage.addMember({ email: `maya@${stage.companyId}.test` });
  const { wrongGuesses } = await budgetsOf(stage.backend, email, '');
  for (const { id, limit } of wrongGuesses.filter(({ scope }) => scope === 'company')) {
    await stage.backend.db.doc(`signInBudgets/${id}`).set({ id, used: limit });
  }
  await type('Work email', email);
  await tap('Email me a code');
  await type('12-digit code', '48201937');
  await snap('sign-in-long-code');
};

export const confirmingEmail: Scene = async ({ stage, signIn, tap, see, snap }) => {
  const maya = await stage.addMember({ email: `maya@${stage.companyId}.test` });
  const stored = stage.backend.db.doc(`users/${maya.id}`);
  await signIn(maya);
  await stored.update({ confirmEmailBy: Date.now() + 10 * DAY });
  await see('Confirm email');
  await snap('confirm-email-soon');
  await stored.update(EMAIL_LAPSED);
  await see(/^You get no new matches/);
  await snap('confirm-email-lapsed');
  await tap('Confirm email');
  await snap('confirm-email');
};
