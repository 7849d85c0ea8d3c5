import { waitFor } from '@testing-library/react-native';

import { expectGone, expectToSee, tap, tapEach, type } from '@/__tests__/support/gestures';
import { openApp, stage } from '@/__tests__/support/phone';
import { EMAIL_LAPSED } from '@/core/signIn/confirmation';
import { mailTo, newestCode } from '@/dev/mailbox/client';
import { addListed } from '@/dev/testing/directory';
import { addHistory } from '@/dev/testing/history';

async function openAsAdmin(fields = {}, standIns = {}) {
  await stage.addCompany({ verified: true });
  const admin = await stage.addMember({ isAdmin: true, ...fields });
  await openApp(admin, standIns);
  await tap('Settings');
  return admin;
}

const expectShared = (share, ...shared) =>
  waitFor(() => expect(share).toHaveBeenCalledWith(...shared));

test('Home tells the first member of a company so, and shares an invitation', async () => {
  const shareText = jest.fn();
  const { firebase } = await openApp(await stage.addMember(), { shareText });
  await expectToSee('You are the first from your company');

  await tap('Invite colleagues');

  await expectShared(shareText, expect.stringContaining(`${firebase.webUrl}/open`));
});

test('an admin shares the overview as a file', async () => {
  const { backend, companyId } = stage;
  await addHistory(backend.db, { companyId, memberCount: 50, days: 30, now: Date.now() });
  const shareCsv = jest.fn();
  await openAsAdmin({}, { shareCsv });

  await tapEach(/Company admin/, 'Open the overview', 'Share as CSV');

  await expectShared(shareCsv, 'noonish-overview.csv', expect.stringContaining('"week"'));
});

test('an admin whose rights end loses the open list', async () => {
  await addListed(stage.backend.db, [{ companyId: stage.companyId, displayName: 'Lee' }]);
  const { id } = await openAsAdmin();
  await tapEach(/Company admin/, /Find, remove or restore/);
  await expectToSee('Lee');

  await stage.backend.db.doc(`users/${id}`).update({ isAdmin: false });

  await expectGone('Lee');
});

test('the only admin is warned before deleting their account', async () => {
  await openAsAdmin();

  await tap('Delete account');

  await expectToSee(/You are your company’s only admin/);
});

test('a lapsed admin enters a code, and has their rights back without signing out', async () => {
  const { email } = await openAsAdmin(EMAIL_LAPSED);
  await tapEach('Confirm email', 'Email me a code');
  await expectToSee('Check your inbox');

  await type('Six-digit code', newestCode(await mailTo(email)));

  await expectToSee('Company admin');
});

test('a profile form that was open during a rename does not bring the old team back', async () => {
  const admin = await openAsAdmin({ team: 'Dev' });
  await tap(/Edit profile/);
  await type('Job title', 'Architect');
  await stage.call(admin, 'renameTeam', { from: 'Dev', to: 'Engineering' });

  await tap('Save');

  const saved = { title: 'Architect', team: 'Engineering' };
  await waitFor(async () => expect(await stage.read(`users/${admin.id}`)).toMatchObject(saved));
});
