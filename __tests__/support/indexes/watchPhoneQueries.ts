import * as mockShapes from './shapes';

// Every call still goes to the real SDK.
jest.mock('firebase/firestore', () => {
  const sdk = jest.requireActual('firebase/firestore');
  const filters = new WeakMap();
  const orders = new WeakMap();

  const noting =
    (notes, make, byDefault?) =>
    (field, detail = byDefault, ...rest) => {
      const constraint = make(field, detail, ...rest);
      notes.set(constraint, [[field, detail]]);
      return constraint;
    };
  const checking =
    (read) =>
    (query, ...rest) => {
      mockShapes.checkIndexOf(query);
      return read(query, ...rest);
    };

  return {
    ...sdk,
    where: noting(filters, sdk.where),
    orderBy: noting(orders, sdk.orderBy, 'asc'),
    query: (base, ...constraints) =>
      mockShapes.extendShape(sdk.query(base, ...constraints), mockShapes.shapeOf(base), {
        filters: constraints.flatMap((constraint) => filters.get(constraint) ?? []),
        orders: constraints.flatMap((constraint) => orders.get(constraint) ?? []),
      }),
    onSnapshot: checking(sdk.onSnapshot),
    getDocsFromServer: checking(sdk.getDocsFromServer),
  };
});
