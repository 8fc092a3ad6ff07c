// Builds the ZIP layouts that other tools write. Offsets are from PKWARE's APPNOTE, section 4.3.
import { Zip, ZipPassThrough, zipSync, type Unzipped } from 'fflate';

const END_RECORD_LENGTH = 22;
const DIRECTORY_HEADER_LENGTH = 46;
const ZIP64_SENTINEL = 0xffffffff;

function encodeUint64(...values: number[]) {
  return Buffer.from(BigUint64Array.from(values, (value) => BigInt(value)).buffer);
}

function readDirectoryRange(zip: Buffer) {
  const endRecord = zip.subarray(-END_RECORD_LENGTH);
  return { length: endRecord.readUInt32LE(12), offset: endRecord.readUInt32LE(16) };
}

/** Returns a writable view of each central directory header in `zip`. */
function getDirectoryHeaders(zip: Buffer) {
  const directory = readDirectoryRange(zip);
  const headers: Buffer[] = [];
  let offset = directory.offset;
  while (offset < directory.offset + directory.length) {
    const length = DIRECTORY_HEADER_LENGTH + zip.readUInt16LE(offset + 28) + zip.readUInt16LE(offset + 30);
    headers.push(zip.subarray(offset, offset + length));
    offset += length;
  }
  return headers;
}

/** Stored entries whose sizes follow their data, as a tool that writes to a pipe produces. */
export function zipAsStream(entries: Unzipped) {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [path, bytes] of Object.entries(entries)) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

/** Every size and offset is in a ZIP64 field, as in an archive over 4 GB. */
export function zipAsZip64(entries: Unzipped) {
  // fflate refuses the ZIP64 extra field's ID, 1, so the space is reserved under ID 0 and overwritten below.
  const zip = Buffer.from(zipSync(entries, { extra: { 0: new Uint8Array(24) } }));
  const headers = getDirectoryHeaders(zip);
  // The uncompressed size, the compressed size and the local header's offset, in ZIP64 order.
  const fieldOffsets = [24, 20, 42];
  for (const header of headers) {
    header.writeUInt16LE(1, header.length - 28);
    header.set(encodeUint64(...fieldOffsets.map((offset) => header.readUInt32LE(offset))), header.length - 24);
    for (const offset of fieldOffsets) header.writeUInt32LE(ZIP64_SENTINEL, offset);
  }

  const { length, offset } = readDirectoryRange(zip);
  const zip64EndRecord = Buffer.concat([
    Buffer.from('PK\x06\x06'),
    encodeUint64(44),
    Buffer.alloc(12),
    encodeUint64(headers.length, headers.length, length, offset),
  ]);
  const locator = Buffer.concat([
    Buffer.from('PK\x06\x07\0\0\0\0'),
    encodeUint64(offset + length),
    Buffer.of(1, 0, 0, 0),
  ]);
  const endRecord = zip.subarray(-END_RECORD_LENGTH).fill(0xff, 12, 20);
  return Buffer.concat([zip.subarray(0, -END_RECORD_LENGTH), zip64EndRecord, locator, endRecord]);
}

/** Sets the flag that marks each entry as password-protected. The data is not encrypted. */
export function zipWithEncryptionFlag(entries: Unzipped) {
  const zip = Buffer.from(zipSync(entries));
  for (const header of getDirectoryHeaders(zip)) header[8]! |= 1;
  return zip;
}
