import type { AccountStorage, FileFolder, Journal, JournalEntry } from '../../src/data/services/data-services';

/** A device's storage. Sessions opened on one disk are its tabs or, one after another, its launches. */
export class MemoryDisk {
  full = false;
  /** By `session`, `<userId>/records` and `<userId>/drafts`. */
  readonly journals = new Map<string, JournalEntry[]>();
  /** By `<userId>/<documentId>`. */
  readonly files = new Map<string, Uint8Array>();
  private readonly watchers = new Map<Journal, { name: string; listener: () => void }>();

  /** What the next launch would find if the app were killed now. */
  copy() {
    const disk = new MemoryDisk();
    this.journals.forEach((entries, name) => disk.journals.set(name, [...entries]));
    this.files.forEach((bytes, name) => disk.files.set(name, bytes));
    return disk;
  }

  /** Everything in the journals, to search for what should be gone. */
  text() {
    return [...this.journals.values()].flatMap((entries) => entries.map(({ text }) => text)).join('\n');
  }

  journal(name: string) {
    const entries = this.journals.get(name) ?? [];
    this.journals.set(name, entries);
    const journal: Journal = {
      readAfter: async (after) => entries.filter(({ position }) => position > after),
      append: async (entry, { dropEarlier }) => {
        this.checkRoom();
        if (this.journals.get(name) !== entries) throw new Error('The storage has been destroyed.');
        if ((entries[entries.length - 1]?.position ?? 0) >= entry.position) return false;
        if (dropEarlier) entries.length = 0;
        entries.push(entry);
        this.watchers.forEach((watcher, other) => other !== journal && watcher.name === name && watcher.listener());
        return true;
      },
      watch: (listener) => {
        this.watchers.set(journal, { name, listener });
        return () => this.watchers.delete(journal);
      },
    };
    return journal;
  }

  accountStorage(userId: string): AccountStorage {
    return {
      records: this.journal(`${userId}/records`),
      drafts: this.journal(`${userId}/drafts`),
      files: this.folder(userId),
      destroy: async () => {
        for (const stored of [this.journals, this.files]) {
          for (const name of stored.keys()) if (name.startsWith(userId)) stored.delete(name);
        }
      },
    };
  }

  private folder(userId: string): FileFolder {
    return {
      write: async (id, bytes) => {
        this.checkRoom();
        this.files.set(`${userId}/${id}`, new Uint8Array(bytes));
      },
      read: async (id) => this.files.get(`${userId}/${id}`) ?? null,
      locate: async (id) =>
        this.files.has(`${userId}/${id}`) ? { uri: `file:///users/${userId}/${id}`, release: () => {} } : null,
      remove: async (id) => void this.files.delete(`${userId}/${id}`),
    };
  }

  private checkRoom() {
    if (this.full) throw new Error('No space left on device');
  }
}
