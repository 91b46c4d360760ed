import { createSampleCafe } from '../../dev/sampleData/createSampleCafe';
import { parseLocalDate } from '../../src/domain/dates';
import { getRecordKey } from '../../src/domain/records';

const now = new Date(2027, 0, 12, 8, 21);

describe('createSampleCafe', () => {
  it('returns the same records for the same arguments', () => {
    expect(createSampleCafe({ now })).toEqual(createSampleCafe({ now }));
  });

  it('gives every record its own key in a large history', () => {
    const records = createSampleCafe({ now, itemCount: 50, monthCount: 12 });

    expect(new Set(records.map(getRecordKey)).size).toBe(records.length);
  });

  it('registers nothing on a Sunday', () => {
    const weekdays = createSampleCafe({ now })
      .filter(({ type }) => type === 'completionRecord')
      .map(({ date }) => parseLocalDate(date).getDay());

    expect(new Set(weekdays)).toEqual(new Set([1, 2, 3, 4, 5, 6]));
  });

  it('dates nothing in the future just after midnight', () => {
    const afterMidnight = new Date(2027, 0, 12, 0, 2);

    const timestamps = createSampleCafe({ now: afterMidnight }).map(({ updatedAt }) =>
      Date.parse(updatedAt),
    );

    expect(Math.max(...timestamps)).toBeLessThanOrEqual(afterMidnight.getTime());
  });
});
