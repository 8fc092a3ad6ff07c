import { formatFileSize } from '../../core/documents/file-size';
import { MAX_DOCUMENT_BYTES } from '../../core/records/document';
import { failure, success, type Result } from '../../core/result';
import type { PickedFile, Pickers } from '../../data/services/pickers';

/** Before compression. A 48-megapixel phone photo is about 25 MB, and ends up under 1 MB. */
const MAX_PHOTO_BYTES = 80 * 1024 * 1024;
const HEADER_BYTES = 1024;

/** Some billing sites send a byte order mark or blank lines before the signature. PDF readers skip them. */
const PDF_PREAMBLE = /^(?:\xef\xbb\xbf)?\s*(?=%PDF-)/;
const HEIC_SIGNATURE = /^.{4}ftyp(?:hei[cx]|mif1)/s;
const TIFF_SIGNATURE = /^(?:II\*\0|MM\0\*)/;

/** Returns the bytes to store: a PDF unchanged, and anything else compressed as a photo. The file name is ignored. */
export async function prepareFile(file: PickedFile, pickers: Pickers): Promise<Result<Uint8Array>> {
  let header: string;
  let bytes: Uint8Array;
  try {
    header = String.fromCharCode(...(await file.read(0, HEADER_BYTES)));
    const pdfOffset = PDF_PREAMBLE.exec(header)?.[0].length;
    const isPdf = pdfOffset !== undefined;
    const limitBytes = isPdf ? MAX_DOCUMENT_BYTES : MAX_PHOTO_BYTES;
    if (file.sizeBytes === 0) return failure('empty', 'The file is empty.');
    if (file.sizeBytes > limitBytes) {
      const sizes = `It is ${formatFileSize(file.sizeBytes)}, and the limit is ${formatFileSize(limitBytes)}.`;
      return failure('too_large', `${sizes} Split it, or scan it at a lower quality.`);
    }
    bytes = await file.read(pdfOffset);
    if (isPdf) return success(bytes);
  } catch {
    return failure('unreadable', 'It could not be read. If it is a folder, choose the files inside it.');
  }
  return pickers
    .compressPhoto(bytes)
    .then(success<Uint8Array>, () => failure('wrong_type', describeDecodeFailure(header)));
}

function describeDecodeFailure(header: string): string {
  if (HEIC_SIGNATURE.test(header))
    return 'It is a HEIC photo, which cannot be opened here. Add it from your phone, or save it as a JPEG first.';
  if (TIFF_SIGNATURE.test(header))
    return 'It is a TIFF image, which cannot be opened here. Save it as a PDF or a JPEG first.';
  return 'It is not a photo or a PDF, or it is damaged. Use a JPEG, a PNG or a PDF.';
}
