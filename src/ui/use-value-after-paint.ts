import { useEffect, useState } from 'react';

/**
 * Returns `value` one painted frame late, starting from `initialValue`. `useDeferredValue` is unsafe for FlashList's
 * data: its render can be interrupted, and FlashList throws if a layout event arrives between render and commit.
 */
export function useValueAfterPaint<Value>(value: Value, initialValue: Value = value): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // An animation frame callback runs before the paint, and a timer set in it runs after.
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setDelayedValue(value));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return delayedValue;
}
