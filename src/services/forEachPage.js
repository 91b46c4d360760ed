// A timer can cost a whole frame, so the loop yields by elapsed time and not after every page.
const TIME_SLICE_MS = 50;

/** About 0.5 MB of completion records with 50 items each. */
export const RECORDS_PER_PAGE = 50;

/**
 * Awaits `processPage(startIndex, endIndex)` for each page of `length` elements. Before the first
 * page and after each time slice, it calls `onProgress(fraction)` and yields to the event loop.
 */
export async function forEachPage({ length, pageSize, onProgress }, processPage) {
  let sliceStartTime = -Infinity;
  for (let startIndex = 0; startIndex < length; startIndex += pageSize) {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress(startIndex / length);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    await processPage(startIndex, Math.min(startIndex + pageSize, length));
  }
}
