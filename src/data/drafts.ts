import * as z from 'zod';

import { success, type Result } from '../core/result';
import type { Drafts } from './account';
import { parseJson } from './json';
import type { Journal } from './services/data-services';
import { JournalStore } from './store/journal-store';

export interface DraftStore extends Drafts {
  count(): number;
  mentions(id: string): boolean;
  /** Removes each draft whose key has one of `rowIds` as a segment, and its earlier journal entries. */
  eraseForRows(rowIds: ReadonlySet<string>): Promise<void>;
  catchUp(): Promise<Result>;
  close(): Promise<void>;
}

export async function openDrafts(journal: Journal): Promise<Result<DraftStore>> {
  const opened = await JournalStore.open<{ drafts: string }>(journal, { drafts: z.string() });
  if (!opened.ok) return opened;
  const store = opened.value;
  // A form that closes and opens again at once must not see the draft that it has just removed.
  const unwritten = new Map<string, { json?: string }>();

  async function write(key: string, draft: unknown): Promise<Result> {
    const latest = { json: draft === undefined ? undefined : JSON.stringify(draft) };
    unwritten.set(key, latest);
    const result = await store.update(({ drafts }) => {
      if (latest.json === undefined) drafts.delete(key);
      else if (drafts.get(key) !== latest.json) drafts.set(key, latest.json);
    });
    // A removal that could not be stored still holds until the next launch.
    if (unwritten.get(key) === latest && (result.ok || latest.json !== undefined)) unwritten.delete(key);
    return result;
  }

  function read(key: string): unknown {
    const { json } = unwritten.get(key) ?? { json: store.contents.drafts.get(key) };
    return json === undefined ? undefined : parseJson(json);
  }

  async function eraseForRows(rowIds: ReadonlySet<string>): Promise<void> {
    for (const key of [...store.contents.drafts.keys()]) {
      if (key.split('/').some((segment) => rowIds.has(segment))) await write(key, undefined);
    }
    await store.compact();
  }

  return success<DraftStore>({
    read,
    write,
    eraseForRows,
    remove: async (key) => void (await write(key, undefined)),
    count: () => store.contents.drafts.size,
    mentions: (id) => [...store.contents.drafts.values()].some((json) => json.includes(id)),
    catchUp: () => store.catchUp(),
    close: () => store.close(),
  });
}
