import { findMissingIndex } from './findMissingIndex';

const FILE = {
  indexes: [
    {
      collectionGroup: 'slots',
      queryScope: 'COLLECTION',
      fields: ['userId', 'state', 'endsAt'].map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
    },
  ],
  fieldOverrides: [{ collectionGroup: 'slots', fieldPath: 'deleteAt', indexes: [] }],
};

const pairsIn = (text) =>
  text
    .split(', ')
    .filter(Boolean)
    .map((pair) => pair.split(' '));

const missingFor = (filters, orders, scope) =>
  findMissingIndex(
    { collection: 'slots', scope, filters: pairsIn(filters), orders: pairsIn(orders) },
    FILE,
  );

test.each([
  ['state ==, kind in', ''],
  ['endsAt >, endsAt <', 'endsAt desc'],
  ['state ==, userId ==, endsAt >', ''],
])('the filters "%s" with the order "%s" need no further index', (filters, orders) => {
  expect(missingFor(filters, orders, 'COLLECTION')).toBeUndefined();
});

test.each([
  ['state ==, endsAt >', '', 'COLLECTION'],
  ['state ==, userId ==', 'endsAt desc', 'COLLECTION'],
  ['lat >, lng >', '', 'COLLECTION'],
  ['deleteAt <', '', 'COLLECTION'],
  ['state ==', '', 'COLLECTION_GROUP'],
])('the filters "%s" with the order "%s" on a %s need one', (filters, orders, scope) => {
  expect(missingFor(filters, orders, scope)).toContain(`${scope} slots`);
});
