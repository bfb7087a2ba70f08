import { readFileSync } from 'node:fs';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL'];

/** Describes the index that a `StructuredQuery` needs and lacks, or returns `null`. */
export function describeMissingIndex({ from: [{ collectionId }], where, orderBy = [] }) {
  const filters = where ? flattenFilters(where) : [];
  const isEquality = ({ op }) => EQUALITY_OPERATORS.includes(op);
  const equalityPaths = filters.filter(isEquality).map(({ field }) => field.fieldPath);
  const sortFields = getSortFields([
    ...orderBy,
    ...filters.filter((filter) => !isEquality(filter)),
  ]);
  const requiredIndex = formatIndex(collectionId, equalityPaths, sortFields);

  const paths = [...equalityPaths, ...sortFields.map(({ fieldPath }) => fieldPath)];
  const needsCompositeIndex = sortFields.length > 0 && paths.length > 1;
  const isIndexed = needsCompositeIndex
    ? listCompositeIndexes(equalityPaths.length).includes(requiredIndex)
    : paths.every((path) => hasSingleFieldIndex(collectionId, path));
  return isIndexed ? null : requiredIndex;
}

function flattenFilters({ compositeFilter, fieldFilter, unaryFilter }) {
  return compositeFilter?.filters.flatMap(flattenFilters) ?? [fieldFilter ?? unaryFilter];
}

/** Firestore sorts by each inequality's field too, ascending unless `orderBy` names it. */
function getSortFields(clauses) {
  const paths = clauses.map(({ field }) => field.fieldPath);
  return clauses
    .map(({ field, direction = 'ASCENDING' }) => ({ fieldPath: field.fieldPath, order: direction }))
    .filter(
      ({ fieldPath }, index) => fieldPath !== '__name__' && paths.indexOf(fieldPath) === index,
    );
}

function listCompositeIndexes(equalityCount) {
  return indexes.map(({ collectionGroup, fields }) => {
    const equalityPaths = fields.slice(0, equalityCount).map(({ fieldPath }) => fieldPath);
    return formatIndex(collectionGroup, equalityPaths, fields.slice(equalityCount));
  });
}

function hasSingleFieldIndex(collectionId, path) {
  return !fieldOverrides.some(
    ({ collectionGroup, fieldPath }) => collectionGroup === collectionId && fieldPath === path,
  );
}

function formatIndex(collectionId, equalityPaths, sortFields) {
  const sortTerms = sortFields.map(({ fieldPath, order }) => `${fieldPath} ${order}`);
  return `${collectionId}: ${[...equalityPaths.toSorted(), ...sortTerms].join(', ')}`;
}
