import type { DocumentRow } from '../records/document';
import type { Version } from '../records/fields';
import type { Table, TableRow } from '../records/tables';
import { rowsOf, type ArchivedRecords } from './records-file';

export interface HeldVersions {
  userId: string;
  /** Deleted and erased rows too. */
  versionOf(table: Table, id: string): (Omit<Version, 'format'> & { erased?: boolean }) | null;
}

export interface RestoreSummary {
  /** `restored`: missing from the account, or older there. `newer`: changed or deleted there since. */
  counts: Record<'restored' | 'same' | 'newer', number>;
  /** Nicknames of homes that were deleted after the archive was made. */
  deletedHomes: string[];
  /** Names of documents that the account lacks and whose files are not in the archive. */
  missingDocuments: string[];
  /** Records that the app which made the archive could not read. */
  unreadableCount: number;
}

export interface RestorePlan {
  rows: TableRow[];
  /** Those that the account has already are here too, in case its server has lost their files. */
  documents: DocumentRow[];
  summary: RestoreSummary;
}

/** Rows keep their ids and time stamps, so the later version wins here as it does in sync. */
export function planRestore(archive: ArchivedRecords, held: HeldVersions): RestorePlan {
  const { settings, homes, files, unreadableHomeCount: unreadableCount } = archive;
  const counts = { restored: 0, same: 0, newer: 0 };
  const summary: RestoreSummary = { counts, deletedHomes: [], missingDocuments: [], unreadableCount };
  const plan: RestorePlan = { rows: [], documents: [], summary };

  if (settings && held.versionOf('settings', held.userId) === null) {
    plan.rows.push({ table: 'settings', row: { ...settings, id: held.userId } });
  }
  for (const home of homes) {
    const { property } = home;
    const superseded = compare({ table: 'properties', row: property }, held) === 'newer';
    if (superseded && held.versionOf('properties', property.id)?.deleted) {
      summary.deletedHomes.push(property.nickname);
      continue;
    }
    summary.unreadableCount += home.unreadableCount;
    for (const archived of rowsOf(home)) {
      if (archived.table === 'documents') {
        const version = held.versionOf('documents', archived.row.id);
        const hasFile = files[archived.row.id] !== null;
        if (hasFile && !version?.deleted) plan.documents.push(archived.row);
        if (!hasFile && version === null) {
          summary.missingDocuments.push(archived.row.name);
          continue;
        }
      }
      const outcome = compare(archived, held);
      counts[outcome]++;
      if (outcome === 'restored') plan.rows.push(archived);
    }
  }
  return plan;
}

function compare({ table, row }: TableRow, held: HeldVersions): keyof RestoreSummary['counts'] {
  const version = held.versionOf(table, row.id);
  if (version === null) return 'restored';
  if (version.erased || (table === 'documents' && version.deleted)) return 'newer';
  if (version.changeId === row.changeId) return 'same';
  return version.updatedAt < row.updatedAt ? 'restored' : 'newer';
}
