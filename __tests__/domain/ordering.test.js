import * as fc from 'fast-check';
import { getNextOrder, moveRecord } from '../../src/domain/ordering';
import { compareByOrder } from '../../src/domain/records';

function createRecords(orders) {
  return orders.map((order, index) => ({ id: `id-${index}`, order })).sort(compareByOrder);
}

const getIds = (records) => records.map(({ id }) => id);

test('moves a record to the index, whatever gaps or ties the orders have', () => {
  const orderLists = fc.array(fc.integer({ min: -4, max: 8 }), { minLength: 1 });
  fc.assert(
    fc.property(orderLists, fc.nat(), fc.nat(), (orders, fromSeed, toSeed) => {
      const records = createRecords(orders);
      const [fromIndex, toIndex] = [fromSeed % records.length, toSeed % records.length];
      const { id } = records[fromIndex];

      const changedRecords = moveRecord(records, id, toIndex);

      const recordsById = new Map([...records, ...changedRecords].map((each) => [each.id, each]));
      expect(getIds([...recordsById.values()].sort(compareByOrder))).toEqual(
        getIds(records).toSpliced(fromIndex, 1).toSpliced(toIndex, 0, id),
      );
    }),
    { seed: 3, numRuns: 500 },
  );
});

test.each([0, 100, 199])('rewrites one of 200 appended records to move it to %i', (toIndex) => {
  const records = [];
  while (records.length < 200) records.push({ id: records.length, order: getNextOrder(records) });

  expect(getIds(moveRecord(records, 50, toIndex))).toEqual([50]);
});

test('rewrites nothing when a record is dropped where it was', () => {
  expect(moveRecord(createRecords([0, 1]), 'id-1', 1)).toEqual([]);
});
