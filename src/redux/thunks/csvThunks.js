import { CSV_HEADER, formatCsvRows, getExportRanges } from '../../domain/csv';

const DATES_PER_PAGE = 10;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Resolves to the ranges that can be exported on `today`, each with its `registrationCount`. */
export const readExportRanges =
  (today) =>
  (_dispatch, _getState, { history }) =>
    Promise.all(
      getExportRanges(today).map(async (range) => ({
        ...range,
        registrationCount: await history.countRegistrations(range),
      })),
    );

async function writeCsv(file, { history, range, signal, onProgress }) {
  const dates = await history.readRegistrationDates(range);
  await file.append(CSV_HEADER);
  for (let index = 0; index < dates.length && !signal.aborted; index += DATES_PER_PAGE) {
    const page = dates.slice(index, index + DATES_PER_PAGE);
    const entries = await history.readEntriesByDate('completionRecord', page[0], page.at(-1));
    await file.append(formatCsvRows(entries.map(({ record }) => record)));
    onProgress((index + page.length) / dates.length);
    await yieldToEventLoop();
  }
}

/**
 * Writes the completion records of `range` to a temporary file, page by page, and opens the share
 * sheet. `onProgress` receives a fraction from 0 to 1. If `signal` aborts or a page fails, the
 * incomplete file is deleted and nothing is shared; a failure also rejects.
 */
export const exportCsv =
  ({ range, signal, onProgress }) =>
  async (_dispatch, _getState, { history, files, sharing }) => {
    const file = await files.createTemporaryFile(range.fileName);
    try {
      await writeCsv(file, { history, range, signal, onProgress });
    } catch (error) {
      await file.delete();
      throw error;
    }
    if (signal.aborted) await file.delete();
    else await sharing.shareFile(file.uri, { mimeType: 'text/csv', title: 'Export CSV' });
  };
