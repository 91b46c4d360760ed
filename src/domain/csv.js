import { format } from 'date-fns/format';
import Papa from 'papaparse';
import { FOLDER_LABELS, STATUS_LABELS } from './labels';
import { formatMonth, getMonthRange, shiftMonth, toMonth } from './months';

const COLUMNS = ['date', 'folder', 'completedAt', 'staff', 'item', 'location', 'status', 'comment'];
const NEWLINE = '\r\n';

/** Text that a spreadsheet would evaluate or rewrite. papaparse prefixes it with an apostrophe. */
const UNSAFE_TEXT_PATTERNS = [
  // A formula, also after whitespace or with the full-width signs that Japanese Excel accepts.
  // papaparse's default pattern misses a formula that contains a line break.
  /^\s*[=+\-@＝＋－＠]/,
  /^[\t\r\n]/,
  // "007" would lose its zeros, and a long serial number or "12E3" would be rounded or expanded.
  /^(0\d+|\d{12,}|\d+[eE]\d+)$/,
  // "3/4" and "1-2" would become dates. The `date` column has four leading digits and stays one.
  /^\d{1,2}([/-]\d+){1,2}$/,
];

const UNPARSE_OPTIONS = {
  newline: NEWLINE,
  // Importers that also split on semicolons or tabs leave a quoted cell whole.
  quotes: true,
  escapeFormulae: new RegExp(UNSAFE_TEXT_PATTERNS.map(({ source }) => source).join('|')),
};

/** The byte order mark makes Excel read the file as UTF-8. */
export const CSV_HEADER = `${Papa.BYTE_ORDER_MARK}${Papa.unparse([COLUMNS])}${NEWLINE}`;

function createCsvRows({ date, folder, completedAt, staffName, items }) {
  const localTime = format(completedAt, "yyyy-MM-dd'T'HH:mm:ssxxx");
  return items.map(({ title, location, status, comment }) => [
    date,
    FOLDER_LABELS[folder],
    localTime,
    staffName,
    title,
    location,
    STATUS_LABELS[status],
    comment,
  ]);
}

function compareChronologically(first, second) {
  return (
    first.date.localeCompare(second.date) ||
    Date.parse(first.completedAt) - Date.parse(second.completedAt)
  );
}

/** Returns one terminated CSV row for each item of `completionRecords`, earliest record first. */
export function formatCsvRows(completionRecords) {
  const rows = [...completionRecords].sort(compareChronologically).flatMap(createCsvRows);
  return rows.length > 0 ? `${Papa.unparse(rows, UNPARSE_OPTIONS)}${NEWLINE}` : '';
}

function createMonthRange(title, month) {
  return {
    ...getMonthRange(month),
    title,
    periodLabel: formatMonth(month, 'MMMM yyyy'),
    fileName: `flipsign-history-${month}.csv`,
  };
}

/** Returns the date ranges that can be exported on `today`. */
export function getExportRanges(today) {
  const month = toMonth(today);
  return [
    createMonthRange('This month', month),
    createMonthRange('Last month', shiftMonth(month, -1)),
    {
      startDate: '0000-01-01',
      endDate: '9999-12-31',
      title: 'Everything',
      periodLabel: 'All dates',
      fileName: `flipsign-history-until-${today}.csv`,
    },
  ];
}
