// New records are spaced apart, so that most moves fit between two neighbours and rewrite one record.
const ORDER_STEP = 1024;

/** Returns the `order` that sorts after all of `records`. */
export function getNextOrder(records) {
  return records.reduce((maximum, { order }) => Math.max(maximum, order), 0) + ORDER_STEP;
}

/**
 * Moves the record with `id` to `toIndex` in the sorted list `records`, and returns the records
 * whose `order` changed. The list is renumbered only when no integer lies between the neighbours.
 */
export function moveRecord(records, id, toIndex) {
  const record = records.find((candidate) => candidate.id === id);
  if (!record || !records[toIndex] || records[toIndex] === record) return [];

  const others = records.filter((candidate) => candidate !== record);
  const lowerOrder = others[toIndex - 1]?.order ?? others[0].order - 2 * ORDER_STEP;
  const upperOrder = others[toIndex]?.order ?? lowerOrder + 2 * ORDER_STEP;
  if (upperOrder - lowerOrder > 1) {
    return [{ ...record, order: Math.floor((lowerOrder + upperOrder) / 2) }];
  }
  return [...others.slice(0, toIndex), record, ...others.slice(toIndex)].flatMap((moved, index) =>
    moved.order === index * ORDER_STEP ? [] : { ...moved, order: index * ORDER_STEP },
  );
}
