import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, updateDoc } from 'firebase/firestore';

import { dbOf, kim, oli, rem } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';

const acmeSeenBy = (member) => doc(dbOf(member), 'companies/acme');

test('a member reads their company', () => assertSucceeds(getDoc(acmeSeenBy(kim))));

test.each([
  ['an outsider', () => oli],
  ['a removed member', () => rem],
  ['somebody signed out', () => null],
])('%s cannot read it', (_, other) => assertFails(getDoc(acmeSeenBy(other()))));

test('nobody lists the companies', () => assertFails(getDocs(collection(dbOf(kim), 'companies'))));

test('not even its admin can verify a company', async () => {
  const admin = await server.addMember({ isAdmin: true });

  await assertFails(updateDoc(acmeSeenBy(admin), { verified: true }));
});
