import { searchKey } from '@/core/text/tidy';
import type { Scene } from '@/dev/screenshots/scene';
import { addListed } from '@/dev/testing/directory';

const TEAMS = {
  'Aino Mäkinen': 'Finance',
  'Alexandria Featherstonehaugh-Lindqvist': 'Customer Success and Partnerships',
  'Björn Holm': 'Platform',
  'Chloé Martin': 'Legal',
  'Dev Patel': 'Sales',
  'Femi Adeyemi': 'People',
};

export const runningACompany: Scene = async ({ stage, signIn, type, tap, see, snap }) => {
  await stage.addCompany({ name: 'Acme', verified: true });
  const colleagues = Object.entries(TEAMS).map(([displayName, team]) => ({
    companyId: stage.companyId,
    email: `${searchKey(displayName).replaceAll(' ', '.')}@acme.test`,
    displayName,
    team,
  }));
  await addListed(stage.backend.db, colleagues);
  const admin = { displayName: 'Ada Berg', team: 'People', email: 'ada@acme.test', isAdmin: true };
  await signIn(await stage.addMember(admin));
  await tap('Settings');
  await tap('Company admin');
  await see('7 members');
  await see('Aino Mäkinen');
  await snap('company-admin');
  await type('Search members', 'makinen');
  await tap('Remove Aino Mäkinen');
  await snap('company-remove');
  await tap('Remove');
  await see('Aino Mäkinen is removed.');
  await snap('company-nobody-found');
  await tap('Removed');
  await see('Restore');
  await snap('company-removed');

  await type('Search members', '');
  await tap('Offices');
  await snap('company-no-offices');
  await tap('Add an office');
  await type('Office name', 'Head office');
  await snap('company-office-editor');
  await tap('Save office');
  await see('Edit Head office');
  await snap('company-offices');
};
