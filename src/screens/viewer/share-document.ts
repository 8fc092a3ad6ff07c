import { FILE_EXTENSIONS } from '../../core/documents/document-name';
import type { DocumentRow } from '../../core/records/document';
import { safeName } from '../../core/report/file-names';
import { failure, success, type Result } from '../../core/result';
import type { AccountFiles } from '../../data/account';
import type { Sharing } from '../../data/services/sharing';

export async function shareDocument(document: DocumentRow, files: AccountFiles, sharing: Sharing): Promise<Result> {
  const bytes = await files.read(document);
  if (!bytes.ok) return bytes;
  try {
    const copy = await sharing.createFile(
      `${safeName(document.name)}.${FILE_EXTENSIONS[document.mime]}`,
      document.mime,
    );
    await copy.write(bytes.value);
    await copy.share();
    return success();
  } catch {
    return failure('not_shared', 'The file could not be handed over. Check that this device has room, and try again.');
  }
}
