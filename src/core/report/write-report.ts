import type { CalendarDate } from '../dates';
import type { PropertyRecords } from '../records/property-records';
import { expensesCsv } from './csv';
import { listExhibits, withFiles, type Exhibit, type Omission } from './exhibits';
import { safeName } from './file-names';
import type { FileSink, Job, MadeFile } from './job';
import type { Volume } from './pdf/volume';
import { renderReportHtml } from './sections/report-html';
import type { Enclosures } from './sections/exhibit-list';
import { describeYears, selectExpenses, type Selection } from './selection';

/** Saving a volume takes about three times its size in memory, which an older phone can spare. */
export const MAX_VOLUME_BYTES = 24 * 1024 * 1024;

export interface Report {
  records: PropertyRecords;
  selection: Selection;
  today: CalendarDate;
}

export async function writeCsv(report: Report, sink: FileSink): Promise<void> {
  const { records, selection } = report;
  const csv = await expensesCsv(records.property, selectExpenses(records.expenses, selection));
  await sink({ name: `${nameOf(report, 'expenses')}.csv`, mime: 'text/csv', bytes: new TextEncoder().encode(csv) });
}

/** The report alone. With `enclosures`, its table points to files that travel beside it. */
export async function writePdf(report: Report, enclosures: Enclosures | null, job: Job, sink: FileSink): Promise<void> {
  const [volume, parts] = await Promise.all([openVolume(), printParts(report, enclosures, job)]);
  await mergeParts(parts, volume, job);
  await sink(await finishVolume(report, volume, null));
}

/**
 * One file if the receipts fit. Otherwise volume 1 is the report, and the receipts fill as many more as they need.
 * The report is printed last, when it is known which receipts it has to name as left out.
 */
export async function writePdfWithExhibits(report: Report, job: Job, sink: FileSink): Promise<Omission[]> {
  const exhibits = listExhibits(report.records, selectExpenses(report.records.expenses, report.selection));
  const omissions: Omission[] = [];
  const volumeNumbers = new Map<Exhibit, number>();
  let filling = { volume: await openVolume(), number: 2, sizeBytes: 0 };

  for (const [exhibit, fetching] of withFiles(exhibits, job)) {
    await job.progress({ label: 'Adding receipts', done: exhibit.number - 1, total: exhibits.length });
    const file = await fetching;
    const { sizeBytes } = exhibit.document;
    const overflows = file.ok && filling.sizeBytes + sizeBytes > MAX_VOLUME_BYTES;
    const target = overflows ? { volume: await openVolume(), number: filling.number + 1, sizeBytes: 0 } : filling;
    const added = file.ok ? await target.volume.addExhibit(exhibit, file.value) : file;
    if (!added.ok) {
      omissions.push({ exhibit, code: added.code, reason: added.message });
      continue;
    }
    if (overflows) await sink(await finishVolume(report, filling.volume, filling.number));
    filling = { ...target, sizeBytes: target.sizeBytes + sizeBytes };
    volumeNumbers.set(exhibit, filling.number);
  }

  const split = filling.number > 2;
  if (split) await sink(await finishVolume(report, filling.volume, filling.number));
  const first = split ? await openVolume() : filling.volume;
  const whereIs = (exhibit: Exhibit): string => (split ? `Volume ${volumeNumbers.get(exhibit)}` : 'In this file');
  const note = split
    ? `This is volume 1 of ${filling.number}. The exhibits are in the other volumes, each a file of its own.`
    : 'The exhibits follow this list, each scaled to fit the page.';
  const parts = await printParts(report, { exhibits, omissions, whereIs, note }, job);
  await mergeParts(parts, first, job);
  await sink(await finishVolume(report, first, split ? 1 : null));
  return omissions;
}

async function openVolume(): Promise<Volume> {
  const { createVolume } = await import('./pdf/volume');
  return createVolume();
}

/** Returns one PDF for each part of the report's HTML. */
async function printParts(report: Report, enclosures: Enclosures | null, job: Job): Promise<Uint8Array[]> {
  const htmlParts = renderReportHtml(report.records, report.selection, report.today, enclosures);
  const pdfParts: Uint8Array[] = [];
  const { maxConcurrentRenders = 1 } = job;
  for (let index = 0; index < htmlParts.length; index += maxConcurrentRenders) {
    await job.progress({ label: 'Laying out the report', done: index, total: htmlParts.length });
    const batch = htmlParts.slice(index, index + maxConcurrentRenders);
    pdfParts.push(...(await Promise.all(batch.map((html) => job.renderPdf(html)))));
  }
  return pdfParts;
}

async function mergeParts(parts: readonly Uint8Array[], volume: Volume, job: Job): Promise<void> {
  for (const [index, part] of parts.entries()) {
    await volume.addPrinted(part);
    await job.progress({ label: 'Joining the pages', done: index + 1, total: parts.length });
  }
}

async function finishVolume(report: Report, volume: Volume, volumeNumber: number | null): Promise<MadeFile> {
  const title = nameOf(report, 'cost basis report');
  const name = volumeNumber === null ? `${title}.pdf` : `${title} volume ${volumeNumber}.pdf`;
  return { name, mime: 'application/pdf', bytes: await volume.finish(title, volumeNumber) };
}

function nameOf({ records, selection, today }: Report, contents: string): string {
  const years = describeYears(selection);
  return `${safeName(records.property.nickname)} ${contents} ${today}${years === null ? '' : ` (${years})`}`;
}
