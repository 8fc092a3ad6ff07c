import type { FileFolder } from '../../data/services/data-services';
import { DURABLE, type BrowserDatabase } from './idb-database.web';

/** Files are stored as bytes, since Safari's private windows refuse a Blob. */
export function createBrowserFolder({ connection }: BrowserDatabase, storeName: string): FileFolder {
  async function read(id: string): Promise<Uint8Array<ArrayBuffer> | null> {
    const stored: unknown = await (await connection()).get(storeName, id);
    return stored instanceof ArrayBuffer ? new Uint8Array(stored) : null;
  }

  return {
    read,
    async write(id, bytes) {
      const { store, done } = (await connection()).transaction(storeName, 'readwrite', DURABLE);
      // The copy leaves out the rest of a buffer that the bytes are only a part of.
      await Promise.all([store.put(new Uint8Array(bytes).buffer, id), done]);
    },
    async locate(id, mime) {
      const bytes = await read(id);
      if (!bytes) return null;
      const uri = URL.createObjectURL(new Blob([bytes], { type: mime }));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    remove: async (id) => (await connection()).delete(storeName, id),
  };
}
