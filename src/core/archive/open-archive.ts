import type { DocumentRow } from '../records/document';
import type { ReportProgress } from '../report/job';
import { success, type Result } from '../result';
import { parseRecordsFile, RECORDS_FILE, type ArchivedRecords } from './records-file';
import { DAMAGED, damaged, MAX_ARCHIVE_BYTES, MAX_ENTRY_BYTES, NOT_AN_ARCHIVE, refusal, tooLarge } from './refusals';
import { canUnpack, matchesChecksum, unpack } from './zip-contents';
import { readDirectory, type ByteSource, type ZipEntry } from './zip-directory';

/** An archive whose every file has been checked. */
export interface OpenArchive extends ArchivedRecords {
  readFile(document: DocumentRow): Promise<Result<Uint8Array>>;
}

export interface Checker {
  progress: ReportProgress;
  /** In lower-case hexadecimal. */
  sha256(bytes: Uint8Array): Promise<string>;
}

export async function openArchive(source: ByteSource, checker: Checker): Promise<Result<OpenArchive>> {
  if (source.sizeBytes > MAX_ARCHIVE_BYTES) return tooLarge('The file', MAX_ARCHIVE_BYTES);
  try {
    const entries = await readEntries(source);
    if (!entries.ok) return entries;
    const records = await readRecords(source, entries.value);
    return records.ok ? await checkFiles(source, entries.value, records.value, checker) : records;
  } catch (error) {
    if (error instanceof RangeError) return DAMAGED;
    throw error;
  }
}

async function readEntries(source: ByteSource): Promise<Result<ZipEntry[]>> {
  const directory = await readDirectory(source);
  if (!directory.ok) return directory;
  const entries = directory.value;
  if (!entries.some(isRecordsFile)) return NOT_AN_ARCHIVE;
  const oversized = entries.find((entry) => Math.max(entry.sizeBytes, entry.packedBytes) > MAX_ENTRY_BYTES);
  if (oversized) return tooLarge(`“${oversized.path}”`, MAX_ENTRY_BYTES);
  const unpackedBytes = entries.reduce((total, entry) => total + entry.sizeBytes, 0);
  if (unpackedBytes > MAX_ARCHIVE_BYTES) return tooLarge('Its unpacked size', MAX_ARCHIVE_BYTES);
  if (entries.every(canUnpack)) return directory;
  const advice = 'Unzip it, then zip the folder again with no password and the usual settings.';
  return refusal('unsupported', `This ZIP file has a password or an unusual kind of compression. ${advice}`);
}

/** A folder that was unzipped and zipped again has everything one level down. */
function isRecordsFile(entry: ZipEntry): boolean {
  return entry.path.split(/[/\\]/).pop() === RECORDS_FILE;
}

async function readRecords(source: ByteSource, entries: ZipEntry[]): Promise<Result<ArchivedRecords>> {
  const [entry, ...others] = entries.filter(isRecordsFile);
  if (!entry || others.length > 0) {
    return refusal('several_archives', 'This ZIP file holds more than one archive. Zip each one’s folder by itself.');
  }
  const bytes = await unpack(source, entry);
  return bytes && matchesChecksum(entry, bytes) ? parseRecordsFile(new TextDecoder().decode(bytes)) : unreadable(entry);
}

/** Documents are found by their contents, since zip tools rewrite names in encodings of their own. */
async function checkFiles(
  source: ByteSource,
  entries: ZipEntry[],
  records: ArchivedRecords,
  { progress, sha256 }: Checker,
): Promise<Result<OpenArchive>> {
  const documents = records.homes.flatMap((home) => home.documents).filter(({ id }) => records.files[id] !== null);
  const wanted = new Set(documents.map((row) => row.sha256));
  const found = new Map<string, ZipEntry>();
  for (const [done, entry] of entries.entries()) {
    await progress({ label: 'Checking the archive', done, total: entries.length });
    const bytes = await unpack(source, entry);
    if (bytes === null) return unreadable(entry);
    const digest = await sha256(bytes);
    if (wanted.has(digest)) found.set(digest, entry);
    else if (!matchesChecksum(entry, bytes)) return unreadable(entry);
  }
  const lost = documents.find((row) => found.get(row.sha256)?.sizeBytes !== row.sizeBytes);
  if (lost) return damaged(`“${records.files[lost.id] ?? lost.name}” is missing or has been changed`);

  async function readFile(document: DocumentRow): Promise<Result<Uint8Array>> {
    const entry = found.get(document.sha256);
    const bytes = entry && (await unpack(source, entry));
    return bytes && (await sha256(bytes)) === document.sha256 ? success(bytes) : DAMAGED;
  }
  return success({ ...records, readFile });
}

function unreadable(entry: ZipEntry): Result<never> {
  return damaged(`“${entry.path}” cannot be read`);
}
