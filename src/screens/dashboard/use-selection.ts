import { useCallback, useState } from 'react';

export interface Selection {
  /** Null outside the selecting mode. */
  ids: ReadonlySet<string> | null;
  setActive(active: boolean): void;
  toggle(id: string): void;
  replace(ids: string[]): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const setActive = useCallback((active: boolean): void => setIds(active ? new Set() : null), []);
  const toggle = useCallback((id: string): void => {
    setIds((last) => {
      const next = new Set(last);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);
  return { ids, setActive, toggle, replace: (next) => setIds(new Set(next)) };
}
