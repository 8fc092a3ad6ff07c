// fflate either reads a whole archive into memory, or finds a streamed entry's end by scanning for a four-byte
// signature, which turns up by chance in a gigabyte of photos. So entries are found as unzip tools find them,
// through the directory at the end of the file. The offsets are those of PKWARE's APPNOTE, section 4.3.
import { success, type Result } from '../result';
import { DAMAGED, MAX_DIRECTORY_BYTES, NOT_AN_ARCHIVE, tooLarge } from './refusals';

export interface ByteSource {
  sizeBytes: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  path: string;
  encrypted: boolean;
  method: number;
  crc: number;
  packedBytes: number;
  sizeBytes: number;
  headerOffset: number;
}

const SIGNATURES = { header: 0x04034b50, entry: 0x02014b50, end: 0x06054b50, zip64Locator: 0x07064b50 };
const LENGTHS = { header: 30, entry: 46, end: 22, zip64Locator: 20, zip64End: 56, longestComment: 0xffff };
const SEE_ZIP64 = 0xffffffff;

/** A damaged offset that points outside the file throws a RangeError. */
export async function readDirectory(source: ByteSource): Promise<Result<ZipEntry[]>> {
  const end = await findEnd(source);
  if (end === null) {
    const startsAsZip = source.sizeBytes >= 4 && (await fieldsAt(source, 0, 4)).u32(0) === SIGNATURES.header;
    return startsAsZip ? DAMAGED : NOT_AN_ARCHIVE;
  }
  if (end.offset + end.length > source.sizeBytes) return DAMAGED;
  if (end.length > MAX_DIRECTORY_BYTES) return tooLarge('Its list of files', MAX_DIRECTORY_BYTES);

  const { bytes, u16, u32, u64 } = await fieldsAt(source, end.offset, end.length);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < bytes.length;) {
    if (u32(at) !== SIGNATURES.entry) return DAMAGED;
    const nameEnd = at + LENGTHS.entry + u16(at + 28);
    const extrasEnd = nameEnd + u16(at + 30);
    let zip64 = nameEnd;
    while (zip64 + 4 <= extrasEnd && u16(zip64) !== 1) zip64 += 4 + u16(zip64 + 2);
    let widened = 0;
    const wide = (field: number): number => (field === SEE_ZIP64 ? u64(zip64 + 4 + 8 * widened++) : field);
    entries.push({
      path: new TextDecoder().decode(bytes.subarray(at + LENGTHS.entry, nameEnd)),
      encrypted: (u16(at + 8) & 1) === 1,
      method: u16(at + 10),
      crc: u32(at + 16),
      sizeBytes: wide(u32(at + 24)),
      packedBytes: wide(u32(at + 20)),
      headerOffset: wide(u32(at + 42)),
    });
    at = extrasEnd + u16(at + 32);
  }
  return success(entries);
}

export async function readPacked(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const { u16 } = await fieldsAt(source, entry.headerOffset, LENGTHS.header);
  const start = entry.headerOffset + LENGTHS.header + u16(26) + u16(28);
  return (await fieldsAt(source, start, entry.packedBytes)).bytes;
}

async function findEnd(source: ByteSource): Promise<{ offset: number; length: number } | null> {
  const tailLength = Math.min(source.sizeBytes, LENGTHS.zip64Locator + LENGTHS.end + LENGTHS.longestComment);
  const { u32, u64 } = await fieldsAt(source, source.sizeBytes - tailLength, tailLength);
  let at = tailLength - LENGTHS.end;
  while (at >= 0 && u32(at) !== SIGNATURES.end) at--;
  if (at < 0) return null;
  const locator = at - LENGTHS.zip64Locator;
  if (locator < 0 || u32(locator) !== SIGNATURES.zip64Locator) return { length: u32(at + 12), offset: u32(at + 16) };
  const zip64End = await fieldsAt(source, u64(locator + 8), LENGTHS.zip64End);
  return { length: zip64End.u64(40), offset: zip64End.u64(48) };
}

type Fields = { bytes: Uint8Array } & Record<'u16' | 'u32' | 'u64', (at: number) => number>;

async function fieldsAt(source: ByteSource, offset: number, length: number): Promise<Fields> {
  if (offset + length > source.sizeBytes) throw new RangeError('The archive ends too soon.');
  const bytes = await source.read(offset, offset + length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u32 = (at: number): number => view.getUint32(at, true);
  return { bytes, u32, u16: (at) => view.getUint16(at, true), u64: (at) => u32(at) + u32(at + 4) * 2 ** 32 };
}
