import type { Scene } from '@/dev/screenshots/scene';
import { usersIn } from '@/functions/src/platform/collections';

const MAYA = {
  displayName: 'Maya Lindqvist',
  team: 'Design',
  title: 'Product designer',
  tags: ['Climbing', 'Films'],
};

export const changingSettings: Scene = async ({ stage, signIn, tap, scrollTo, snap }) => {
  await stage.addCompany({ name: 'Acme', verified: true });
  await signIn(await stage.addMember({ ...MAYA, email: 'maya.l@acme.test', isAdmin: true }));
  await tap('Settings');
  await snap('settings');
  const pages = {
    'Edit profile': 'settings-profile',
    'Slot defaults': 'settings-slot-defaults',
    Notifications: 'settings-notifications',
    'What Noonish collects': 'settings-privacy',
  };
  for (const [link, picture] of Object.entries(pages)) {
    await tap(link);
    await snap(picture);
    await tap('Back');
  }
  await scrollTo(/^Noonish \d/);
  await snap('settings-end');
  await tap('Sign out');
  await snap('settings-sign-out');
};

export const deletingAccount: Scene = async ({ stage, signIn, type, tap, see, snap }) => {
  await signIn(await stage.addMember(MAYA));
  await tap('Settings');
  await tap('Delete account');
  await snap('delete-account');
  await tap('Delete my account');
  await tap('Delete forever');
  await see('Type the word DELETE first.');
  await snap('delete-account-confirm');
  await type('Type delete to confirm', 'DELETE');
  await tap('Delete forever');
  await see('Your account is deleted.');
  await snap('delete-account-done');
};

export const beingLockedOut: Scene = async ({ stage, signIn, see, snap }) => {
  const maya = await stage.addMember(MAYA);
  await signIn(maya);
  const titles = {
    removed: 'Your access has ended',
    suspended: 'Your account is suspended',
    deleting: 'Deleting your account',
  };
  for (const [status, title] of Object.entries(titles)) {
    await usersIn(stage.backend.db).doc(maya.id).update('status', status);
    await see(title);
    await snap(`locked-out-${status}`);
  }
};
