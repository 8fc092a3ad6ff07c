import { openDB, type IDBPDatabase } from 'idb';

/** Otherwise a transaction counts as done before it is on the disk. */
export const DURABLE: IDBTransactionOptions = { durability: 'strict' };

export interface BrowserDatabase {
  name: string;
  connection(): Promise<IDBPDatabase>;
}

export async function openBrowserDatabase(name: string, storeNames: readonly string[]): Promise<BrowserDatabase> {
  let opening: Promise<IDBPDatabase> | null = null;

  function connection(): Promise<IDBPDatabase> {
    opening ??= openDB(name, 1, {
      upgrade: (database) => storeNames.forEach((storeName) => database.createObjectStore(storeName)),
      // Another tab is signing out. The connection stays closed, so that no late write brings data back.
      blocking: () => void opening?.then((database) => database.close()),
      // Safari drops the connections of a tab in the background.
      terminated: () => (opening = null),
    });
    return opening;
  }

  await connection();
  return { name, connection };
}
