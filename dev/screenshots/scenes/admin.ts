import type { Scene } from '@/dev/screenshots/scene';
import { addStaff } from '@/dev/seed/staff';

const ADA = { displayName: 'Ada Berg', team: 'People', isAdmin: true };

export const runningALargeCompany: Scene = async (tools) => {
  const { stage, signIn, type, tap, see, scrollTo, snap } = tools;
  await stage.addCompany({ name: 'Acme', verified: true });
  await signIn(await stage.addMember({ ...ADA, email: 'ada@acme.test' }));
  await addStaff(stage.backend, stage.companyId);
  await tap('Settings');
  await snap('admin-settings');
  await tap('Company admin');
  await see('78 members');
  await see('Open the overview');
  await snap('admin');

  await tap('Open the overview');
  await snap('admin-overview');
  await tap('By month');
  await snap('admin-overview-months');
  await scrollTo(/^To protect/);
  await snap('admin-overview-end');
  await tap('Back');

  await tap('Teams');
  await see('Design');
  await snap('admin-teams');
  await tap('Enginering');
  await snap('admin-team');
  await tap('Merge with Engineering');
  await snap('admin-team-merge');
  await tap('Merge the teams');
  await see('Enginering is now Engineering.');
  await tap('Back');

  await tap('Members');
  await see('Aada Holm');
  await snap('admin-members');
  await tap('Unconfirmed');
  await see('Remove Björn Adeyemi');
  await snap('admin-unconfirmed');
  await tap('Remove Björn Adeyemi');
  await snap('admin-remove');
  await tap('Remove');
  await tap('Removed');
  await see('Restore');
  await snap('admin-removed');
  await type('Search members', '!!!');
  await see('Nobody found');
  await snap('admin-nobody-found');
};

export const beingTheOnlyAdmin: Scene = async ({ stage, signIn, tap, see, snap }) => {
  await stage.addCompany({ name: 'Acme', verified: true });
  const ada = await stage.addMember(ADA);
  await signIn(ada);
  await tap('Settings');
  await tap('Delete account');
  await see(/^You are your company’s only admin/);
  await snap('admin-only-admin');
  await tap('Back');
  await tap('Company admin');
  await see('No overview yet');
  await snap('admin-new-company');
  await stage.backend.db.doc(`users/${ada.id}`).update({ isAdmin: false });
  await see('Only for admins');
  await snap('admin-revoked');
};

export const askingToBeAdmin: Scene = async ({ stage, signIn, type, tap, see, scrollTo, snap }) => {
  await stage.addCompany({ name: 'acme.test' });
  await signIn(
    await stage.addMember({
      ...ADA,
      email: 'ada.berg@acme.test',
      isAdmin: false,
      title: 'Head of People',
    }),
  );
  await scrollTo('Invite colleagues');
  await snap('admin-invite');
  await tap('Settings');
  await tap('Manage Noonish for your company');
  await type('Company name', 'Acme');
  await snap('admin-request');
  await tap('Send request');
  await see('Your request is sent');
  await snap('admin-request-sent');
};
