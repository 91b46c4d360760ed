import { CSV_HEADER, formatCsvRows, getExportRanges } from '../../domain/csv';
import { forEachPage } from '../../services/forEachPage';

const DATES_PER_PAGE = 10;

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
  const paging = { length: dates.length, pageSize: DATES_PER_PAGE, onProgress };
  await forEachPage(paging, async (startIndex, endIndex) => {
    if (signal.aborted) return;
    const page = dates.slice(startIndex, endIndex);
    const entries = await history.readEntriesByDate('completionRecord', page[0], page.at(-1));
    await file.append(formatCsvRows(entries.map(({ record }) => record)));
  });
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
    if (signal.aborted) {
      await file.delete();
      return;
    }
    onProgress(1);
    await sharing.shareFile(file.uri, { mimeType: 'text/csv', title: 'Export CSV' });
  };
