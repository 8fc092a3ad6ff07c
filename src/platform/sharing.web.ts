import type { OutgoingFile, Sharing } from '../data/services/sharing';

/** Past this size a file moves to the browser's private disk. A smaller one leaves no copy behind. */
const MAX_BYTES_IN_MEMORY = 24 * 1024 * 1024;
/** A page is never told that its download has finished. */
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;
/** Chromium silently drops every download after the tenth within one second. */
const DOWNLOAD_INTERVAL_MS = 250;

interface ScratchFile {
  handle: FileSystemFileHandle;
  stream: FileSystemWritableFileStream;
}

export function createSharing(): Sharing {
  // Private windows have no such disk and Safari before 26 cannot write to it. There the browser holds the chunks.
  const directory = openScratchDirectory().catch(() => null);
  return { createFile: async (name, mime) => createOutgoingFile(name, mime, await directory) };
}

async function openScratchDirectory(): Promise<FileSystemDirectoryHandle | null> {
  if (!('createWritable' in FileSystemFileHandle.prototype)) return null;
  const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('outgoing', { create: true });
  // What a closed tab left behind. A file that another tab is still writing is locked, and stays.
  const names: string[] = [];
  for await (const name of directory.keys()) names.push(name);
  await Promise.allSettled(
    names.map(async (name) => {
      const { lastModified } = await (await directory.getFileHandle(name)).getFile();
      if (Date.now() - lastModified > DOWNLOAD_TIMEOUT_MS) await directory.removeEntry(name);
    }),
  );
  return directory;
}

function createOutgoingFile(name: string, mime: string, directory: FileSystemDirectoryHandle | null): OutgoingFile {
  const chunks: Blob[] = [];
  let sizeBytes = 0;
  let scratch: ScratchFile | null = null;

  async function removeScratch(): Promise<void> {
    const removed = scratch;
    if (!removed) return;
    scratch = null;
    await removed.stream.abort();
    await directory?.removeEntry(removed.handle.name);
  }

  return {
    async write(chunk) {
      const bytes = chunk as Uint8Array<ArrayBuffer>;
      sizeBytes += bytes.length;
      if (directory && !scratch && sizeBytes > MAX_BYTES_IN_MEMORY) {
        const handle = await directory.getFileHandle(crypto.randomUUID(), { create: true });
        scratch = { handle, stream: await handle.createWritable() };
        await scratch.stream.write(new Blob(chunks.splice(0)));
      }
      if (scratch) await scratch.stream.write(bytes);
      else chunks.push(new Blob([bytes]));
    },
    async share() {
      await scratch?.stream.close();
      const blob = new Blob(scratch ? [await scratch.handle.getFile()] : chunks, { type: mime });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = name;
      link.click();
      setTimeout(() => {
        URL.revokeObjectURL(link.href);
        void removeScratch();
      }, DOWNLOAD_TIMEOUT_MS);
      await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    },
    discard: removeScratch,
  };
}
