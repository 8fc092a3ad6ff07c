import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';

import { failure, success, type Result } from '../core/result';
import type { DropListener, FileKind, PickedFile, Pickers } from '../data/services/pickers';
import { compressPhoto } from './compress-photo';

const ACCEPTED: Record<FileKind, string[]> = {
  pdf: ['application/pdf', '.pdf'],
  spreadsheet: ['.csv', '.tsv', '.txt', '.xlsx'],
  archive: ['.zip'],
};

export function createPickers(): Pickers {
  return {
    takePhoto: () => filesFrom(launchCameraAsync({ mediaTypes: 'images' })),
    // The image picker would decode every photo at once just to measure it.
    pickPhotos: () => filesFrom(getDocumentAsync({ type: 'image/*', multiple: true, base64: false })),
    recoverPhotos: async () => success([]),
    pickFiles: (kind) => filesFrom(getDocumentAsync({ type: ACCEPTED[kind], multiple: kind === 'pdf', base64: false })),
    watchDrops,
    compressPhoto,
    // A browser's file chooser needs no permission, so there is no setting to open.
    openSettings: async () => {},
  };
}

async function filesFrom(
  picking: Promise<{ assets: { uri: string; file?: File }[] | null }>,
): Promise<Result<PickedFile[], 'unavailable'>> {
  try {
    const assets = (await picking).assets ?? [];
    for (const { uri } of assets) URL.revokeObjectURL(uri);
    return success(assets.flatMap(({ file }) => (file ? [pickedFile(file)] : [])));
  } catch {
    return failure('unavailable', 'That kind of file cannot be opened here. Choose another.');
  }
}

function pickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}

function watchDrops(listener: DropListener): () => void {
  const watching = new AbortController();
  // Each element that the pointer crosses fires its own enter and leave.
  let depth = 0;
  const on = (type: 'dragenter' | 'dragover' | 'dragleave' | 'drop', handle: (files: FileList) => void): void =>
    window.addEventListener(
      type,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        handle(event.dataTransfer.files);
        listener.onDragging(depth > 0);
      },
      { signal: watching.signal },
    );
  on('dragenter', () => (depth += 1));
  on('dragover', () => (depth = Math.max(depth, 1)));
  on('dragleave', () => (depth = Math.max(depth - 1, 0)));
  on('drop', (files) => {
    depth = 0;
    listener.onDrop(Array.from(files, pickedFile));
  });
  return () => watching.abort();
}
