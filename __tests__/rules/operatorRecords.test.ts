import { assertFails } from '@firebase/rules-unit-testing';
import { doc, getDoc } from 'firebase/firestore';

import { dbOf, EVERY_WRITE } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';

const OWN = { id: 'ada', userId: 'ada', reporterId: 'ada', blockerId: 'ada', companyId: 'acme' };

describe.each([
  'reports',
  'blockEndings',
  'directory',
  'deletions',
  'formerMembers',
  'usage',
  'errorReports',
  'signInCodes',
  'signInBudgets',
  'domains',
  'domainRules',
  'adminRequests',
  'teamMerges',
  'upgrades',
  'slotTallies',
  'overviewPeriods',
  'rollUps',
  'status',
  'officeOffers',
  'venues',
  'venueAreas',
  'venueCells',
  'rateLimits',
])('in %s, even an admin whom a document names', (name) => {
  let ref;

  beforeEach(async () => {
    await server.addCompany({ verified: true });
    await server.backend.db.doc(`${name}/ada`).set(OWN);
    ref = doc(dbOf(await server.addMember({ id: 'ada', isAdmin: true })), name, 'ada');
  });

  test('cannot read it', () => assertFails(getDoc(ref)));

  test.each(EVERY_WRITE)('cannot %s one', (_, write) => assertFails(write(ref, OWN)));
});
