import type { Violation } from './counts';

/** One version of a row as a user sees it. `changeId` only distinguishes versions with equal `content`. */
export interface ObservedVersion {
  rowId: string;
  changeId: string;
  content: string;
}

export const DELETED_CONTENT = 'deleted';

interface RowHistory {
  propertyId: string;
  savedContents: Set<string>;
  /** Contents that a user saw and then edited or rejected. */
  supersededContents: Set<string>;
  replacedChangeIds: Set<string>;
}

/**
 * An independent record of what the users saved, which implements no sync rule. Its invariants: saved content stays
 * current or offered in a conflict until a user supersedes it, and a permanently deleted row never reappears.
 */
export class Oracle {
  /** By document id. */
  readonly files = new Map<string, Uint8Array>();
  private readonly rows = new Map<string, RowHistory>();
  private readonly permanentlyDeletedIds = new Set<string>();

  recordCreation(rowId: string, propertyId: string, content: string) {
    this.rows.set(rowId, {
      propertyId,
      savedContents: new Set([content]),
      supersededContents: new Set(),
      replacedChangeIds: new Set(),
    });
  }

  recordEdit(opened: ObservedVersion, content: string) {
    const history = this.rows.get(opened.rowId)!;
    history.savedContents.add(content);
    history.supersededContents.add(opened.content);
    history.replacedChangeIds.add(opened.changeId);
  }

  recordRejection({ rowId, content }: ObservedVersion) {
    this.rows.get(rowId)!.supersededContents.add(content);
  }

  recordPermanentDeletion(rowId: string) {
    this.permanentlyDeletedIds.add(rowId);
  }

  isPermanentlyDeleted(rowId: string) {
    const propertyId = this.rows.get(rowId)?.propertyId ?? '';
    return this.permanentlyDeletedIds.has(rowId) || this.permanentlyDeletedIds.has(propertyId);
  }

  /** `current` has the version that a device shows of each row, and `offered` the other version of each conflict. */
  findViolations(current: ObservedVersion[], offered: ObservedVersion[]): Violation[] {
    const visible = [...current, ...offered];
    const details: string[] = [];
    for (const { rowId, content } of visible) {
      if (this.isPermanentlyDeleted(rowId)) details.push(`permanently deleted row ${rowId} reappeared as "${content}"`);
      if (!this.rows.get(rowId)?.savedContents.has(content)) details.push(`row ${rowId} has unsaved "${content}"`);
    }
    for (const { rowId, changeId, content } of current) {
      if (this.rows.get(rowId)?.replacedChangeIds.has(changeId)) details.push(`row ${rowId} reverted to "${content}"`);
    }
    for (const [rowId, { savedContents, supersededContents }] of this.rows) {
      if (this.isPermanentlyDeleted(rowId)) continue;
      for (const content of savedContents) {
        const isVisible = visible.some((version) => version.rowId === rowId && version.content === content);
        if (!isVisible && !supersededContents.has(content)) details.push(`row ${rowId} lost "${content}"`);
      }
    }
    return details.map((detail) => ({ kind: 'lostEdits', detail }));
  }
}
