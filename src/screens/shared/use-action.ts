import { useRef, useState } from 'react';

import type { Result } from '../../core/result';

export interface Action {
  busy: boolean;
  /** The message of the last failure, until the next try. */
  failure: string | null;
  /** Resolves true on success. A second tap while the work is under way does nothing. */
  run(work: () => Promise<Result<unknown>>): Promise<boolean>;
}

/** The state of a button whose work takes time and can fail. */
export function useAction(): Action {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function run(work: () => Promise<Result<unknown>>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      const result = await work();
      if (!result.ok) setFailure(result.message);
      return result.ok;
    } catch (error) {
      setFailure('Something went wrong. Try again.');
      throw error;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, failure, run };
}
