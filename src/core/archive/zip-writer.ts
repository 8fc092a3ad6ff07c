import { deflateSync, Zip, ZipPassThrough } from 'fflate';

const SLICE_BYTES = 1024 * 1024;
const DEFLATE = 8;
const UNIX = 3;

export interface ZipWriter {
  /** Photos and PDFs are compressed already, so only text is worth the time. */
  add(path: string, bytes: Uint8Array, kind: 'text' | 'binary'): Promise<void>;
  finish(): Promise<void>;
}

/**
 * Some tools cannot open a streamed entry that is not deflated. fflate's own ZipDeflate keeps
 * each entry's work buffers until the archive ends, which would make memory grow with their number.
 */
class DeflatedEntry extends ZipPassThrough {
  override compression = DEFLATE;
  // Unless an entry says that it comes from Unix, Info-ZIP garbles the accents in its name.
  override os = UNIX;
  override attrs = 0o100644 * 2 ** 16;
  deflated: Uint8Array<ArrayBuffer> | null = null;

  protected override process(_slice: Uint8Array, final: boolean): void {
    if (!final || this.deflated === null) return;
    this.ondata(null, this.deflated, true);
    this.deflated = null;
  }
}

/** `pause` is awaited between slices, since a large file's checksum takes a phone over a second. */
export function createZipWriter(write: (chunk: Uint8Array) => Promise<void>, pause: () => Promise<void>): ZipWriter {
  const unwritten: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    unwritten.push(chunk);
  });

  async function flush(): Promise<void> {
    for (const chunk of unwritten.splice(0)) await write(chunk);
  }

  return {
    async add(path, bytes, kind) {
      const entry = new DeflatedEntry(path);
      zip.add(entry);
      entry.deflated = deflateSync(bytes, { level: kind === 'text' ? 3 : 0 });
      let start = 0;
      for (; start + SLICE_BYTES < bytes.length; start += SLICE_BYTES) {
        entry.push(bytes.subarray(start, start + SLICE_BYTES));
        await pause();
      }
      entry.push(bytes.subarray(start), true);
      await flush();
    },
    finish() {
      zip.end();
      return flush();
    },
  };
}
