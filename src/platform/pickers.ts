import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { failure, success } from '../core/result';
import type { FileKind, PickedFile, PickedPhotos, Pickers } from '../data/services/pickers';
import { compressPhoto } from './compress-photo';
import { clearPickerCache } from './picker-cache';

// Android's file providers disagree about the type of a CSV or a ZIP, and gray out a file whose type is not listed.
const MIME_TYPES: Record<FileKind, string[]> = {
  pdf: ['application/pdf'],
  spreadsheet: [
    'text/*',
    'application/csv',
    'application/vnd.ms-excel',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/octet-stream',
  ],
  archive: ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'],
};

export function createPickers(): Pickers {
  clearPickerCache();
  return {
    takePhoto: () =>
      photosFrom('the camera', async () => {
        const { granted } = await ImagePicker.requestCameraPermissionsAsync();
        return granted ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' }) : 'denied';
      }),
    pickPhotos: () =>
      photosFrom('your photos', async () => {
        const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
        if (!granted) return 'denied';
        return ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true });
      }),
    recoverPhotos: () => photosFrom('the camera', ImagePicker.getPendingResultAsync),
    async pickFiles(kind) {
      try {
        const { assets } = await getDocumentAsync({ type: MIME_TYPES[kind], multiple: kind === 'pdf' });
        return success((assets ?? []).map(({ uri, name }) => pickedFile(uri, name)));
      } catch {
        return failure('unavailable', 'The file could not be opened. If it is in a cloud drive, download it first.');
      }
    },
    compressPhoto,
    openSettings,
  };
}

type PickerOutcome = ImagePicker.ImagePickerResult | ImagePicker.ImagePickerErrorResult | 'denied' | null;

async function photosFrom(source: string, pick: () => Promise<PickerOutcome>): Promise<PickedPhotos> {
  const denied = failure('denied', `Home Basis is not allowed to use ${source}.`);
  const unavailable = failure('unavailable', `No picture came from ${source}. Try again, or pick a PDF.`);
  try {
    const outcome = await pick();
    if (outcome === 'denied') return denied;
    if (outcome !== null && 'code' in outcome) return unavailable;
    return success((outcome?.assets ?? []).map(({ uri, fileName }) => pickedFile(uri, fileName ?? '')));
  } catch (error) {
    // Before Android 10 the camera asks for storage as well, and throws if that is refused.
    return (error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS' ? denied : unavailable;
  }
}

function pickedFile(uri: string, name: string): PickedFile {
  const file = new File(uri);
  const sizeBytes = file.size;
  return {
    name,
    sizeBytes,
    // File.slice would read the whole file first.
    async read(start = 0, end = sizeBytes) {
      const length = Math.min(end, sizeBytes) - start;
      if (length <= 0) return new Uint8Array();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
