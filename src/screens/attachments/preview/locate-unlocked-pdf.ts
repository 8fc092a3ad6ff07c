import { isLockedPdf } from '../../../core/documents/pdf-lock';
import { LOCKED_PDF } from './unviewable';
import type { FileOpener } from './use-opened-file';

/** Android's PdfRenderer throws a SecurityException for a locked file, which react-native-pdf-renderer does not catch. */
export const locateUnlockedPdf: FileOpener<{ uri: string }> = async (files, file) => {
  const bytes = await files.read(file);
  if (!bytes.ok) return bytes;
  return (await isLockedPdf(bytes.value)) ? LOCKED_PDF : files.locate(file);
};
