import { useEffect, useState } from 'react';

import type { Result } from '../../../core/result';
import type { AccountFiles, KeptFile } from '../../../data/account';
import { useAccount } from '../../shared/app-context';

/** `signal` aborts, and `release` is called, when the view no longer needs the result. */
export type FileOpener<Opened> = (
  files: AccountFiles,
  file: KeptFile,
  signal: AbortSignal,
) => Promise<Result<Opened & { release?(): void }>>;

export const locateFile: FileOpener<{ uri: string }> = (files, file) => files.locate(file);

export interface OpenedFile<Opened> {
  /** Null while the file is opening. */
  result: Result<Opened> | null;
  retry(): void;
}

/** Keeps `file` open while the component is mounted. A failed download is retried when sync next recovers. */
export function useOpenedFile<Opened>(file: KeptFile, openFile: FileOpener<Opened>): OpenedFile<Opened> {
  const { files, status } = useAccount();
  const { id, mime, sizeBytes, sha256 } = file;
  const [result, setResult] = useState<Result<Opened> | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const opening = openFile(files, { id, mime, sizeBytes, sha256 }, controller.signal);
    void opening.then((opened) => {
      if (!controller.signal.aborted) setResult(opened);
    });
    return () => {
      controller.abort();
      void opening.then((opened) => {
        if (opened.ok) opened.value.release?.();
      });
    };
  }, [openFile, files, id, mime, sizeBytes, sha256, retryCount]);

  useEffect(() => {
    if (!result || result.ok || result.code === 'unviewable') return undefined;
    const unsubscribe = status.subscribe(({ phase }) => {
      if (phase !== 'synced') return;
      unsubscribe();
      setRetryCount((count) => count + 1);
    });
    return unsubscribe;
  }, [result, status]);

  function retry(): void {
    setResult(null);
    setRetryCount((count) => count + 1);
  }

  return { result, retry };
}
