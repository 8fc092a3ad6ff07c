import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { Unzip, UnzipInflate } from 'fflate';

const XML_ENTRY = /^xl\/(?!theme|drawings|charts|pivot|externalLinks|calcChain).*\.(?:xml|rels)$/;

/** Deflate expands at most about 1,000 times, so one chunk overshoots `maxBytes` by at most 16 MB. */
const CHUNK_BYTES = 16 * 1024;

/**
 * Returns the workbook's XML by entry path, or null if it inflates to more than `maxBytes`.
 * The inflated bytes are counted as a stream, because a ZIP header can understate them.
 */
export function unzipWorkbook(zip: Uint8Array, maxBytes: number): Map<string, string> | null {
  const xmlByPath = new Map<string, string>();
  let declaredBytes = 0;
  let inflatedBytes = 0;
  const isOverLimit = (): boolean => Math.max(declaredBytes, inflatedBytes) > maxBytes;

  const unzip = new Unzip((entry) => {
    if (!XML_ENTRY.test(entry.name)) return;
    declaredBytes += entry.originalSize ?? 0;
    if (isOverLimit()) return;
    const decoder = new TextDecoder();
    let xml = '';
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      xml += decoder.decode(chunk, { stream: !isFinal });
      if (isFinal) xmlByPath.set(entry.name, xml);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < zip.length && !isOverLimit(); offset += CHUNK_BYTES) {
    unzip.push(zip.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= zip.length);
  }
  return isOverLimit() ? null : xmlByPath;
}
