import { forEachPage } from '../../../src/services/forEachPage';

afterEach(() => jest.restoreAllMocks());

test('covers every index once, with a shorter last page', async () => {
  const processPage = jest.fn();

  await forEachPage({ length: 5, pageSize: 2, onProgress: () => {} }, processPage);

  expect(processPage.mock.calls).toEqual([
    [0, 2],
    [2, 4],
    [4, 5],
  ]);
});

test('reports progress and runs pending timers after each 50 ms of work', async () => {
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  const events = [];
  const onProgress = (fraction) => setTimeout(() => events.push(`${fraction * 100}%`), 0);

  await forEachPage({ length: 4, pageSize: 1, onProgress }, (startIndex) => {
    events.push(startIndex);
    elapsedMs += 25;
  });

  expect(events).toEqual(['0%', 0, 1, '50%', 2, 3]);
});
