import pLimit from 'p-limit';

import { failure, success, type Failure, type Result } from '../../core/result';
import type { Journal } from '../services/data-services';
import { formatEntry, parseEntry, type Entry, type Validator } from './entry-format';
import { attemptStorage } from './storage-failure';
import { StagedCollection, type Transaction, type Write } from './transaction';

const MIN_STALE_WRITES_TO_COMPACT = 100;

export type Schemas<Shape> = { [Name in keyof Shape]: Validator<Shape[Name]> };
export type Contents<Shape> = { [Name in keyof Shape]: ReadonlyMap<string, Shape[Name]> };
type Listener<Shape> = (writes: readonly Write<keyof Shape>[]) => void;

/**
 * Named maps, held in memory and kept as a journal. A transaction is one entry, so it is all or nothing on any
 * storage, and its cost does not depend on how much is stored.
 */
export class JournalStore<Shape> {
  readonly contents: Contents<Shape>;
  /** An entry since the last snapshot was missing or unreadable. */
  damaged = false;

  private readonly maps: Map<string, Map<string, unknown>>;
  private readonly journal: Journal;
  private readonly schemas: Schemas<Shape>;
  private readonly listeners: Listener<Shape>[] = [];
  private readonly runExclusive = pLimit(1);
  private stopWatching: (() => void) | null;
  private position = 0;
  private writeCount = 0;

  static async open<Shape>(journal: Journal, schemas: Schemas<Shape>): Promise<Result<JournalStore<Shape>>> {
    const store = new JournalStore(journal, schemas);
    const loaded = await store.catchUp();
    if (loaded.ok) return success(store);
    await store.close();
    return loaded;
  }

  private constructor(journal: Journal, schemas: Schemas<Shape>) {
    this.journal = journal;
    this.schemas = schemas;
    this.maps = new Map(Object.keys(schemas).map((name) => [name, new Map()]));
    this.contents = Object.fromEntries(this.maps) as unknown as Contents<Shape>;
    this.stopWatching = journal.watch(() => void this.catchUp());
  }

  subscribe(listener: Listener<Shape>): void {
    this.listeners.push(listener);
  }

  /** Reads what other tabs have written. */
  catchUp(): Promise<Result> {
    return this.runExclusive(() => this.readNewEntries());
  }

  /** `plan` runs again if another tab wrote first. It may give a failure, and then nothing is written. */
  async update(plan: (transaction: Transaction<Shape>) => Failure | void): Promise<Result> {
    const committed = await this.commit(() => {
      const collections = [...this.maps].map(([name, map]) => [name, new StagedCollection(map)] as const);
      const refusal = plan(Object.fromEntries(collections) as Transaction<Shape>);
      const writes = collections.flatMap(([name, { staged }]) => writesOf(name, staged));
      return refusal ?? success({ snapshot: false, writes });
    });
    if (this.writeCount > 2 * this.keyCount() + MIN_STALE_WRITES_TO_COMPACT) void this.compact();
    return committed;
  }

  /** Rewrites the journal as one snapshot, which also takes removed values off the device. */
  compact(): Promise<Result> {
    // Reset first, so that full storage does not make every later write try again.
    this.writeCount = this.keyCount();
    return this.commit(() => success({ snapshot: true, writes: this.allWrites() }));
  }

  close(): Promise<void> {
    return this.runExclusive(async () => {
      this.stopWatching?.();
      this.stopWatching = null;
    });
  }

  private commit(makeEntry: () => Result<Entry>): Promise<Result> {
    return this.runExclusive(async () => {
      while (this.stopWatching) {
        const made = makeEntry();
        if (!made.ok) return made;
        const entry = made.value;
        if (entry.writes.length === 0 && !entry.snapshot) return success();

        const position = this.position + 1;
        const text = formatEntry(entry);
        const appended = await attemptStorage(() =>
          this.journal.append({ position, text }, { dropEarlier: entry.snapshot }),
        );
        if (!appended.ok) return appended;
        if (appended.value) return success(this.apply(position, entry));

        const caughtUp = await this.readNewEntries();
        if (!caughtUp.ok) return caughtUp;
      }
      return failure('closed', 'You are no longer signed in on this device.');
    });
  }

  private async readNewEntries(): Promise<Result> {
    const read = await attemptStorage(() => this.journal.readAfter(this.position));
    if (!read.ok) return read;
    for (const { position, text } of read.value) {
      const entry = parseEntry(text, this.schemas);
      if (!entry.ok && entry.code === 'newer') return entry;
      if (!entry.ok || position !== this.position + 1) this.damaged = true;
      this.apply(position, entry.ok ? entry.value : { snapshot: false, writes: [] });
    }
    return success();
  }

  private apply(position: number, { snapshot, writes }: Entry): void {
    const touched = snapshot ? this.allWrites().concat(writes) : writes;
    if (snapshot) {
      this.maps.forEach((map) => map.clear());
      this.writeCount = 0;
      this.damaged = false;
    }
    for (const [name, key, value] of writes) {
      if (value === null) this.maps.get(name)?.delete(key);
      else this.maps.get(name)?.set(key, value);
    }
    this.position = position;
    this.writeCount += writes.length;
    this.listeners.forEach((listener) => listener(touched as Write<keyof Shape>[]));
  }

  private allWrites(): Write[] {
    return [...this.maps].flatMap(([name, map]) => writesOf(name, map));
  }

  private keyCount(): number {
    return [...this.maps.values()].reduce((count, map) => count + map.size, 0);
  }
}

function writesOf(name: string, values: ReadonlyMap<string, unknown>): Write[] {
  return Array.from(values, ([key, value]) => [name, key, value]);
}
