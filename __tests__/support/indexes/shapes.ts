// The emulator answers any query, where Firestore refuses one that has no index.

import indexFile from '@/firestore.indexes.json';

import { findMissingIndex, type Shape } from './findMissingIndex';

const shapes = new WeakMap<object, Shape>();
const missing = new Set<string>();

/** A query that was built from no other is a whole collection. */
export function shapeOf(query): Shape {
  return (
    shapes.get(query) ?? { collection: query.id, scope: 'COLLECTION', filters: [], orders: [] }
  );
}

export function extendShape(
  query,
  base: Shape,
  { filters = [], orders = [] }: Partial<Shape> = {},
) {
  shapes.set(query, {
    ...base,
    filters: [...base.filters, ...filters],
    orders: [...base.orders, ...orders],
  });
  return query;
}

export function checkIndexOf(query): void {
  const index = findMissingIndex(shapeOf(query), indexFile);
  if (index) missing.add(index);
}

afterEach(() => {
  const indexes = [...missing].join('\n');
  missing.clear();
  if (indexes) throw new Error(`firestore.indexes.json lacks:\n${indexes}`);
});
