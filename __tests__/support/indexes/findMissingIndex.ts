import { difference, isEqual, partition, uniq } from 'es-toolkit';

const EQUALITIES = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};
const DIRECTIONS = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** What a query's index depends on. Its filters and orders hold a field, then an operator or a direction. */
export type Shape = {
  collection: string;
  scope: 'COLLECTION' | 'COLLECTION_GROUP';
  filters: [unknown, string][];
  orders: [unknown, string][];
};

/** The fields that the index starts with, in any order, and those that it ends with, in this order. */
function fieldsNeeded({ filters, orders }: Shape) {
  // The document's id, which is no string here, ends every index by itself.
  const named = (pairs) => pairs.filter(([field]) => typeof field === 'string');
  const [equalities, ranges] = partition(named(filters), ([, operator]) => operator in EQUALITIES);
  const fieldsOf = (pairs) => uniq(pairs.map(([field]) => field));

  const lastDirection = orders.at(-1)?.[1] ?? 'asc';
  const implied = difference(fieldsOf(ranges), fieldsOf(orders)).sort();
  const sorting = [...named(orders), ...implied.map((field) => [field, lastDirection])];
  return {
    first: uniq(equalities.map(([field, operator]) => `${field} ${EQUALITIES[operator]}`)).sort(),
    last: sorting.map(([field, direction]) => `${field} ${DIRECTIONS[direction]}`),
  };
}

/** Every index of the file for a shape's collection, those of single fields included. */
function declaredFor({ collection, scope }: Shape, { indexes, fieldOverrides }): string[][] {
  const ofOneField = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: own }) =>
    own.map((index) => ({ ...index, collectionGroup, fields: [{ ...index, fieldPath }] })),
  );
  return [...indexes, ...ofOneField]
    .filter(
      ({ collectionGroup, queryScope }) => collectionGroup === collection && queryScope === scope,
    )
    .map(({ fields }) =>
      fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`),
    );
}

/** Describes the index that Firestore would ask for, if the file lacks it. */
export function findMissingIndex(shape: Shape, file): string | undefined {
  const { first, last } = fieldsNeeded(shape);
  const needed = [...first, ...last];

  const usesExemptField = file.fieldOverrides.some(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === shape.collection &&
      needed.some((field) => field.startsWith(`${fieldPath} `)),
  );
  const isSimple = last.length === 0 || needed.length === 1;
  const isAutomatic =
    needed.length === 0 || (shape.scope === 'COLLECTION' && isSimple && !usesExemptField);
  const isDeclared = declaredFor(shape, file).some((fields) =>
    isEqual([...fields.slice(0, first.length).sort(), ...fields.slice(first.length)], needed),
  );
  return isAutomatic || isDeclared
    ? undefined
    : `${shape.scope} ${shape.collection}: ${needed.join(', ')}`;
}
