import type { Journal } from '../../data/services/data-services';
import { DURABLE, type BrowserDatabase } from './idb-database.web';

/** Each entry is one record, keyed by its position. IndexedDB runs the tabs' transactions one after another. */
export function createBrowserJournal({ name, connection }: BrowserDatabase, storeName: string): Journal {
  let otherTabs: BroadcastChannel | null = null;
  return {
    async readAfter(after) {
      const { store } = (await connection()).transaction(storeName);
      const range = IDBKeyRange.lowerBound(after, true);
      const [positions, texts] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return positions.map((position, index) => ({ position: Number(position), text: String(texts[index]) }));
    },

    async append({ position, text }, { dropEarlier }) {
      const { store, done } = (await connection()).transaction(storeName, 'readwrite', DURABLE);
      async function addIfLast(): Promise<boolean> {
        if ((await store.getKey(IDBKeyRange.lowerBound(position))) !== undefined) return false;
        if (dropEarlier) await store.clear();
        await store.add(text, position);
        return true;
      }
      const [added] = await Promise.all([addIfLast(), done]);
      if (added) otherTabs?.postMessage(position);
      return added;
    },

    watch(listener) {
      const channel = new BroadcastChannel(`${name}/${storeName}`);
      channel.onmessage = listener;
      otherTabs = channel;
      // A tab that the browser froze has missed its messages.
      document.addEventListener('visibilitychange', listener);
      return () => {
        otherTabs = null;
        channel.close();
        document.removeEventListener('visibilitychange', listener);
      };
    },
  };
}
