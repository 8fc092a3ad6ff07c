import { restoreArchive } from '../../src/core/archive/restore-archive';
import { writeArchive, type Everything } from '../../src/core/archive/write-archive';
import type { PropertyRecords } from '../../src/core/records/property-records';
import type { ReportProgress } from '../../src/core/report/job';
import { sha256Of } from '../../src/data/files/sha256';
import { aJob } from './node-printer';
import { aPdf, aPicture, documentsOf } from './receipts';
import { aHome, anAdjustment, anExpense, aProject, aSaleEstimate, dollars, settingsRow } from './records';
import type { Device } from './running-device';
import { pickedFile } from './stand-in-pickers';

/** Nine rows, of every kind. The basis is 408,000 + 20,000 − 48.60 − 1,000 = $426,951.40. */
export async function aDocumentedHome() {
  const project = aProject({ name: 'Re-roofing' });
  const roof = anExpense({ contractor: 'Peña & Sons', notes: 'Two lines\nand a 🏠', projectId: project.id });
  const { documents, files } = documentsOf(
    { name: 'HUD-1', closingStatement: true, bytes: await aPdf(['Settlement statement']) },
    { name: 'Factura de Peña', expenseId: roof.id, bytes: aPicture(30, 40) },
    { name: 'The same photo', expenseId: roof.id, bytes: aPicture(30, 40) },
  );
  const home = aHome({
    expenses: [roof, anExpense({ title: 'Nails returned', date: '2019', amountCents: dollars(48.6), moneyBack: true })],
    adjustments: [anAdjustment({ expenseId: roof.id })],
    projects: [project],
    saleEstimates: [aSaleEstimate()],
    documents,
  });
  return { home, files };
}

export function everythingOf(homes: PropertyRecords[], rest: Partial<Everything> = {}): Everything {
  const settings = settingsRow({ defaultFilingStatus: 'married_joint' });
  return { homes, settings, unreadableHomeCount: 0, setAside: [], now: new Date(2027, 0, 7, 12), ...rest };
}

export async function buildArchive(homes: PropertyRecords[], files = {}, rest: Partial<Everything> = {}) {
  const chunks: Uint8Array[] = [];
  await writeArchive(everythingOf(homes, rest), aJob(files), async (chunk) => void chunks.push(chunk));
  return new Uint8Array(Buffer.concat(chunks));
}

export function restoreOnDevice(device: Device, archive: Uint8Array, progress: ReportProgress = async () => {}) {
  const checker = { progress, sha256: (bytes: Uint8Array) => sha256Of(device.services, bytes) };
  return restoreArchive(pickedFile('archive.zip', archive), device.account, checker);
}
