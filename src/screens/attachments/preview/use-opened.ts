import { useEffect, useState } from 'react';

import type { Result } from '../../../core/result';
import type { AccountFiles, KeptFile } from '../../../data/account';
import { useAccount } from '../../shared/app-context';

export type Opener<Opened> = (files: AccountFiles, file: KeptFile) => Promise<Result<Opened & { release(): void }>>;

export const locate: Opener<{ uri: string }> = (files, file) => files.locate(file);

/**
 * Holds a file open while its view is shown, and gives null until then. Key the view by the file's id.
 * What could not be fetched is tried again after each sync, since the network or the file may have arrived.
 */
export function useOpened<Opened>(file: KeptFile, open: Opener<Opened>): Result<Opened> | null {
  const { files, status } = useAccount();
  const { id, mime, sizeBytes, sha256 } = file;
  const [result, setResult] = useState<Result<Opened> | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let shown = true;
    const opening = open(files, { id, mime, sizeBytes, sha256 });
    void opening.then((opened) => shown && setResult(opened));
    return () => {
      shown = false;
      void opening.then((opened) => opened.ok && opened.value.release());
    };
  }, [open, files, id, mime, sizeBytes, sha256, attempt]);

  useEffect(() => {
    if (!result || result.ok || result.code === 'unviewable') return undefined;
    const unsubscribe = status.subscribe(({ phase }) => {
      if (phase !== 'synced') return;
      unsubscribe();
      setAttempt((count) => count + 1);
    });
    return unsubscribe;
  }, [result, status]);

  return result;
}
