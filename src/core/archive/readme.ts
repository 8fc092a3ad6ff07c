import { adjustedBasis } from '../basis/adjusted-basis';
import { formatDate, type CalendarDate } from '../dates';
import { DISCLAIMER } from '../disclaimer';
import { formatMoney } from '../money';
import { FORMAT_VERSION } from '../records/fields';
import type { PropertyRecords } from '../records/property-records';
import { describeOmission, type Omission } from '../report/exhibits';
import { incompleteWarning } from '../report/incomplete';
import { countOf } from '../text';
import { RECORDS_FILE } from './records-file';

export interface ArchivedHome {
  folder: string;
  records: PropertyRecords;
  omissions: readonly Omission[];
}

/** For someone who opens the archive years from now, without the app. */
export function archiveReadme(
  homes: readonly ArchivedHome[],
  unreadableHomeCount: number,
  today: CalendarDate,
): string {
  const unread = `NOT INCLUDED: ${countOf(unreadableHomeCount, 'home')} that only a newer version of the app can read.`;
  const contents = [...homes.map(describeHome), ...(unreadableHomeCount > 0 ? [unread] : [])];
  const text = `HOME COST BASIS RECORDS
Saved from Home Cost Basis Tracker on ${formatDate(today)}.

These files show what each home cost, what was spent on improving it, and the proof.
You do not need the app to read them. Start with the PDF in a home's folder.

HOMES

${contents.join('\n\n') || 'The account had no homes.'}

IN EACH HOME'S FOLDER

The PDF report: the adjusted basis, the latest sale estimate and every expense.
The CSV file: every expense, repairs included, for a spreadsheet.
Documents: the receipts and other papers, exactly as the app stored them. The number that
starts a file's name is its exhibit number in the report.

THE FILE ${RECORDS_FILE}

Every record, as JSON in UTF-8, in format ${FORMAT_VERSION}.

homes      One entry for each home: its property, expenses, adjustments, projects, documents
           and saleEstimates. A field that ends in Id holds the id of another record.
files      Each document's id and the path of its file, or null if the file is not here.
settings   The account's preferences.
setAside   Deleted expenses, the details of deleted homes, and changes that were waiting under
           "Needs attention". They count in no figure and are not restored.

Amounts are whole US cents and never negative. An expense marked moneyBack is a refund, and one
marked estimated is from memory. An expense counts toward the basis when its classification is
improvement and it has no replacedDate. A date is a day (2011-03-09), a month (2004-06) or a
year (1999). A document's sha256 is the checksum of its file.

TO RESTORE

Sign in to the app, on any server, open Settings, then "Download or restore everything",
and choose this ZIP file. Restoring it twice duplicates nothing.

This archive has no password. Keep it where you keep your tax returns.

${DISCLAIMER}
`;
  return text.replace(/\n/g, '\r\n');
}

function describeHome({ folder, records, omissions }: ArchivedHome): string {
  return [
    `${records.property.nickname}, in the folder "${folder}"`,
    `Adjusted basis: ${formatMoney(adjustedBasis(records).adjustedBasisCents, true)}`,
    `${countOf(records.expenses.length, 'expense')}, ${countOf(records.documents.length, 'document')}`,
    ...(records.unreadableCount > 0 ? [incompleteWarning(records.unreadableCount)] : []),
    ...omissions.map((omission) => `NOT INCLUDED: ${describeOmission(omission)}`),
  ].join('\n  ');
}
