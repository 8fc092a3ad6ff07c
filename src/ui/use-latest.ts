import { useLayoutEffect, useRef, type RefObject } from 'react';

/** For work that outlasts a render: the newest value, or null once the component has gone. */
export function useLatest<Value>(value: Value): RefObject<Value | null> {
  const latest = useRef<Value | null>(value);
  useLayoutEffect(() => {
    latest.current = value;
    return () => {
      latest.current = null;
    };
  });
  return latest;
}
