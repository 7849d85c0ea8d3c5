import { assertFails } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';

import { dbOf } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';

const OWN = { id: 'ada', userId: 'ada', reporterId: 'ada', blockerId: 'ada', companyId: 'acme' };

test.each([
  'reports',
  'blockEndings',
  'directory',
  'deletions',
  'formerMembers',
  'usage',
  'errorReports',
])('%s is closed even to an admin whom a document names', async (name) => {
  await server.addCompany({ verified: true });
  const db = dbOf(await server.addMember({ id: 'ada', isAdmin: true }));
  await server.backend.db.doc(`${name}/ada`).set(OWN);

  await assertFails(getDoc(doc(db, name, 'ada')));
  await assertFails(deleteDoc(doc(db, name, 'ada')));
  await assertFails(setDoc(doc(db, name, 'ada'), OWN));
  await assertFails(setDoc(doc(db, name, 'new'), OWN));
});
