import type { OutgoingFile, Sharing } from '../data/services/sharing';

/** Past this size a file moves to the browser's private disk. A smaller one leaves no copy behind. */
const MAX_BYTES_IN_MEMORY = 24 * 1024 * 1024;
/** A page is never told that its download has finished. */
const DOWNLOAD_ALLOWANCE_MS = 10 * 60_000;

interface ScratchFile {
  handle: FileSystemFileHandle;
  stream: FileSystemWritableFileStream;
}

export function createSharing(): Sharing {
  // Private windows have no such disk and Safari before 26 cannot write to it. There the browser holds the pieces.
  const folder = openScratchFolder().catch(() => null);
  return { createFile: async (name, mime) => outgoingFile(name, mime, await folder) };
}

async function openScratchFolder(): Promise<FileSystemDirectoryHandle | null> {
  if (!('createWritable' in FileSystemFileHandle.prototype)) return null;
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('outgoing', { create: true });
  // What a closed tab left behind. A file that another tab is still writing is locked, and stays.
  const names: string[] = [];
  for await (const name of folder.keys()) names.push(name);
  await Promise.allSettled(
    names.map(async (name) => {
      const { lastModified } = await (await folder.getFileHandle(name)).getFile();
      if (Date.now() - lastModified > DOWNLOAD_ALLOWANCE_MS) await folder.removeEntry(name);
    }),
  );
  return folder;
}

function outgoingFile(name: string, mime: string, folder: FileSystemDirectoryHandle | null): OutgoingFile {
  const pieces: Blob[] = [];
  let sizeBytes = 0;
  let scratch: ScratchFile | null = null;

  async function removeScratch(): Promise<void> {
    const removed = scratch;
    if (!removed) return;
    scratch = null;
    await removed.stream.abort();
    await folder?.removeEntry(removed.handle.name);
  }

  return {
    async write(chunk) {
      const bytes = chunk as Uint8Array<ArrayBuffer>;
      sizeBytes += bytes.length;
      if (folder && !scratch && sizeBytes > MAX_BYTES_IN_MEMORY) {
        const handle = await folder.getFileHandle(crypto.randomUUID(), { create: true });
        scratch = { handle, stream: await handle.createWritable() };
        await scratch.stream.write(new Blob(pieces.splice(0)));
      }
      if (scratch) await scratch.stream.write(bytes);
      else pieces.push(new Blob([bytes]));
    },
    async share() {
      await scratch?.stream.close();
      const whole = new Blob(scratch ? [await scratch.handle.getFile()] : pieces, { type: mime });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(whole);
      link.download = name;
      link.click();
      setTimeout(() => {
        URL.revokeObjectURL(link.href);
        void removeScratch();
      }, DOWNLOAD_ALLOWANCE_MS);
    },
    discard: removeScratch,
  };
}
