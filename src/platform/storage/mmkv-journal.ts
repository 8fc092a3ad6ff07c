import type { MMKV } from 'react-native-mmkv';

import type { Journal } from '../../data/services/data-services';

/** Each entry is one key. MMKV has no transactions, but it writes one value whole or not at all. */
export function createMmkvJournal(mmkv: MMKV): Journal {
  const positions = (): number[] => mmkv.getAllKeys().map(Number);
  return {
    async readAfter(after) {
      return positions()
        .filter((position) => position > after)
        .sort((first, second) => first - second)
        .map((position) => ({ position, text: mmkv.getString(String(position)) ?? '' }));
    },

    async append({ position, text }, { dropEarlier }) {
      if (mmkv.contains(String(position))) return false;
      mmkv.set(String(position), text);
      if (dropEarlier) {
        for (const earlier of positions()) if (earlier < position) mmkv.remove(String(earlier));
        // Removed values stay in MMKV's file until it is rewritten.
        mmkv.trim();
      }
      return true;
    },

    // A phone runs one copy of the app.
    watch: () => () => {},
  };
}
