import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { checkIndexOf, extendShape, shapeOf } from './shapes';

/** Not a Jest spy, as tests restore all of those. */
function observe(prototype, name, listener) {
  const method = prototype[name];
  prototype[name] = function (...input) {
    const result = method.apply(this, input);
    listener({ target: this, input, result });
    return result;
  };
}

observe(Firestore.prototype, 'collectionGroup', ({ input: [collection], result }) =>
  extendShape(result, { collection, scope: 'COLLECTION_GROUP', filters: [], orders: [] }),
);
observe(Query.prototype, 'where', ({ target, input: [field, operator], result }) =>
  extendShape(result, shapeOf(target), { filters: [[field, operator]] }),
);
observe(Query.prototype, 'orderBy', ({ target, input: [field, direction = 'asc'], result }) =>
  extendShape(result, shapeOf(target), { orders: [[field, direction]] }),
);
for (const name of ['limit', 'select', 'startAt', 'startAfter', 'endAt', 'endBefore']) {
  observe(Query.prototype, name, ({ target, result }) => extendShape(result, shapeOf(target)));
}

observe(Query.prototype, 'get', ({ target }) => checkIndexOf(target));
observe(Query.prototype, 'count', ({ target }) => checkIndexOf(target));
observe(Transaction.prototype, 'get', ({ input: [query] }) => checkIndexOf(query));
