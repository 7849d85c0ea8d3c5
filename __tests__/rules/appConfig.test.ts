import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc } from 'firebase/firestore';

import { dbOf, EVERY_WRITE, kim } from '@/__tests__/support/rules';

const configSeenBy = (member) => doc(dbOf(member), 'config/app');

test('a member reads the minimum version', () => assertSucceeds(getDoc(configSeenBy(kim))));

test('somebody signed out does not', () => assertFails(getDoc(configSeenBy(null))));

test.each(EVERY_WRITE)('a member cannot %s it', (_, write) =>
  assertFails(write(configSeenBy(kim), { minimumVersion: '9.0.0' })),
);
