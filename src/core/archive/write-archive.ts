import { calendarDateOf } from '../dates';
import { FILE_EXTENSIONS } from '../documents/document-name';
import { listExhibits, withFiles, type Exhibit, type Omission } from '../report/exhibits';
import { safeName } from '../report/file-names';
import type { FileSink, Job } from '../report/job';
import { EVERYTHING, inDateOrder } from '../report/selection';
import { archiveReadme, type ArchivedHome } from './readme';
import { formatRecordsFile, RECORDS_FILE, type ArchivedRecords, type SetAsideRow } from './records-file';
import { createZipWriter } from './zip-writer';

export interface Everything extends Omit<ArchivedRecords, 'createdAt' | 'files'> {
  setAside: readonly SetAsideRow[];
  now: Date;
}

const BESIDE_REPORT = 'Each exhibit is a file in the Documents folder beside this report, named by its number.';

/** Holds only a few files at a time. Gives the documents whose files could not be fetched. */
export async function writeArchive(
  { setAside, now, ...account }: Everything,
  job: Job,
  write: (chunk: Uint8Array) => Promise<void>,
): Promise<Omission[]> {
  const { writeCsv, writePdf } = await import('../report/write-report');
  const today = calendarDateOf(now);
  const total = account.homes.reduce((count, home) => count + home.documents.length + 1, 1);
  let done = 0;
  const progress = (): Promise<void> => job.progress({ label: 'Packing your records', done, total });
  const zip = createZipWriter(write, progress);
  const files: ArchivedRecords['files'] = {};
  const archived: ArchivedHome[] = [];

  for (const records of account.homes) {
    const folder = unusedFolder(safeName(records.property.nickname), archived);
    const exhibits = listExhibits(records, inDateOrder(records.expenses));
    const omissions: Omission[] = [];
    for (const [exhibit, fetching] of withFiles(exhibits, job)) {
      await progress();
      const file = await fetching;
      const path = `${folder}/Documents/${fileNameOf(exhibit, exhibits.length)}`;
      if (file.ok) await zip.add(path, file.value, 'binary');
      else omissions.push({ exhibit, code: file.code, reason: file.message });
      files[exhibit.document.id] = file.ok ? path : null;
      done++;
    }
    const report = { records, selection: EVERYTHING, today };
    const sink: FileSink = ({ name, mime, bytes }) =>
      zip.add(`${folder}/${name}`, bytes, mime.startsWith('text/') ? 'text' : 'binary');
    const enclosures = { exhibits, omissions, whereIs: (): string => 'Documents folder', note: BESIDE_REPORT };
    await writePdf(report, enclosures, { ...job, progress }, sink);
    await writeCsv(report, sink);
    archived.push({ folder, records, omissions });
    done++;
  }

  await progress();
  const json = formatRecordsFile({ createdAt: now.toISOString(), ...account, files }, setAside);
  const readme = archiveReadme(archived, account.unreadableHomeCount, today);
  await zip.add('README.txt', new TextEncoder().encode(readme), 'text');
  await zip.add(RECORDS_FILE, new TextEncoder().encode(json), 'text');
  await zip.finish();
  return archived.flatMap((home) => home.omissions);
}

/** Two homes may share a nickname, and most computers ignore letter case in names. */
function unusedFolder(name: string, archived: readonly ArchivedHome[]): string {
  const taken = ['README.txt', RECORDS_FILE, ...archived.map((home) => home.folder)].map((used) => used.toLowerCase());
  let folder = name;
  for (let copy = 2; taken.includes(folder.toLowerCase()); copy++) folder = `${name} (${copy})`;
  return folder;
}

/** "012 2018-05-14 New roof - Invoice.pdf". The number makes it unique and sorts it as the report does. */
function fileNameOf({ number, subject, document }: Exhibit, count: number): string {
  const padded = String(number).padStart(Math.max(3, String(count).length), '0');
  const names = new Set([subject.title, document.name].map(safeName));
  const stem = [padded, subject.date, [...names].join(' - ')].filter(Boolean).join(' ');
  return `${stem}.${FILE_EXTENSIONS[document.mime]}`;
}
