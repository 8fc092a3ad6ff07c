import { Inflate, ZipPassThrough } from 'fflate';

import { readPacked, type ByteSource, type ZipEntry } from './zip-directory';

const STORED = 0;
const DEFLATED = 8;
/** Deflate expands up to a thousand times, so an entry that lies about its size is caught a slice at a time. */
const SLICE_BYTES = 64 * 1024;

export function canUnpack(entry: ZipEntry): boolean {
  return !entry.encrypted && (entry.method === STORED || entry.method === DEFLATED);
}

/** Null if the entry does not unpack to the size that it claims. */
export async function unpack(source: ByteSource, entry: ZipEntry): Promise<Uint8Array | null> {
  const packed = await readPacked(source, entry);
  if (entry.method === STORED) return packed.length === entry.sizeBytes ? packed : null;

  const bytes = new Uint8Array(entry.sizeBytes);
  let filled = 0;
  const inflate = new Inflate((chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  try {
    for (let start = 0; start < packed.length; start += SLICE_BYTES) {
      inflate.push(packed.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= packed.length);
    }
  } catch {
    return null;
  }
  return filled === bytes.length ? bytes : null;
}

export function matchesChecksum(entry: ZipEntry, bytes: Uint8Array): boolean {
  const counter = new ZipPassThrough(entry.path);
  counter.ondata = (): void => undefined;
  counter.push(bytes, true);
  return counter.crc >>> 0 === entry.crc;
}
