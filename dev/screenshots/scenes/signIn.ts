import type { Scene } from '@/dev/screenshots/scene';

export const signingIn: Scene = async ({ type, tap, see, snap }) => {
  await see('Noonish');
  await snap('sign-in');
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
  await signIn({ email: `maya@${stage.companyId}.test` });
  await see('Design');
  await snap('profile-setup');
  await type('Name', 'Maya Lindqvist');
  for (const choice of ['Design', 'Climbing', 'Films', 'Travel']) await tap(choice);
  await snap('profile-setup-filled');
  await tap('Add your own');
  await snap('profile-own-interest');
  await tap('Close');
  await tap('Account options');
  await snap('profile-account-options');
};
