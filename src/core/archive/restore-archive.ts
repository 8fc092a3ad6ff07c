import type { DocumentRow } from '../records/document';
import type { TableRow } from '../records/tables';
import { success, type Result } from '../result';
import { openArchive, type Checker } from './open-archive';
import { refusal } from './refusals';
import { planRestore, type HeldVersions, type RestoreSummary } from './restore-plan';
import type { ByteSource } from './zip-directory';

/** The account that an archive is restored into. */
export interface RestoreTarget extends HeldVersions {
  files: {
    keep(bytes: Uint8Array, documentId: string): Promise<Result<unknown>>;
    discard(documentId: string): Promise<void>;
  };
  adopt(rows: readonly TableRow[]): Promise<Result>;
}

/** Checks the whole archive, then copies its files, and last saves all its rows in one write. */
export async function restoreArchive(
  source: ByteSource,
  target: RestoreTarget,
  checker: Checker,
): Promise<Result<RestoreSummary>> {
  const archive = await openArchive(source, checker);
  if (!archive.ok) return archive;
  const { documents } = planRestore(archive.value, target);
  const copied: DocumentRow[] = [];
  const progress = (): Promise<void> =>
    checker.progress({ label: 'Restoring your records', done: copied.length, total: documents.length + 1 });
  try {
    for (const document of documents) {
      await progress();
      const file = await archive.value.readFile(document);
      if (!file.ok) return file;
      const kept = await target.files.keep(file.value, document.id);
      if (!kept.ok) return refusal(kept.code, `“${document.name}” could not be restored. ${kept.message}`);
      copied.push(document);
    }
    await progress();
    // Planned again, since a sync may have brought newer work while the files were copied.
    const { rows, summary } = planRestore(archive.value, target);
    const saved = rows.length > 0 ? await target.adopt(rows) : success();
    return saved.ok ? success(summary) : refusal(saved.code, saved.message);
  } finally {
    for (const { id } of copied) if (target.versionOf('documents', id) === null) await target.files.discard(id);
  }
}
