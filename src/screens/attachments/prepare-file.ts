import { formatFileSize } from '../../core/documents/file-size';
import { MAX_DOCUMENT_BYTES } from '../../core/records/document';
import { failure, success, type Failure, type Result } from '../../core/result';
import type { PickedFile, Pickers } from '../../data/services/pickers';

/** Before compression. A 48-megapixel phone photo is about 25 MB, and ends up under 1 MB. */
const MAX_PHOTO_BYTES = 80 * 1024 * 1024;

/** Some billing sites send a byte order mark or blank lines ahead of a PDF. Readers skip them, and so do we. */
const BEFORE_PDF = /^(?:\xef\xbb\xbf)?\s*(?=%PDF-)/;

/** The bytes to keep: a PDF as it is, and anything else through photo compression. Its name decides nothing. */
export async function prepareFile(file: PickedFile, pickers: Pickers): Promise<Result<Uint8Array>> {
  let bytes: Uint8Array;
  try {
    const beforePdf = BEFORE_PDF.exec(String.fromCharCode(...(await file.read(0, 1024))))?.[0];
    const isPdf = beforePdf !== undefined;
    const limitBytes = isPdf ? MAX_DOCUMENT_BYTES : MAX_PHOTO_BYTES;
    if (file.sizeBytes === 0) return failure('empty', 'The file is empty.');
    if (file.sizeBytes > limitBytes) {
      const sizes = `It is ${formatFileSize(file.sizeBytes)}, and the limit is ${formatFileSize(limitBytes)}.`;
      return failure('too_large', `${sizes} Split it, or scan it at a lower quality.`);
    }
    bytes = await file.read(beforePdf?.length);
    if (isPdf) return success(bytes);
  } catch {
    return failure('unreadable', 'It could not be read. If it is a folder, choose the files inside it.');
  }
  return pickers.compressPhoto(bytes).then(success<Uint8Array>, () => notAPicture(file.name));
}

function notAPicture(fileName: string): Failure {
  return /\.hei[cf]$/i.test(fileName)
    ? failure('wrong_type', 'This HEIC photo cannot be opened here. Save it as a JPEG first.')
    : failure('wrong_type', 'It is not a photo or a PDF, or it is damaged. Use a JPEG, a PNG or a PDF.');
}
