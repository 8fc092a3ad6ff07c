import { failure, type Result } from '../../core/result';

/** Lets Cancel answer without waiting for a slow request. */
export function unlessCanceled<Value>(request: Promise<Result<Value>>, signal: AbortSignal): Promise<Result<Value>> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => resolve(failure('canceled', 'Canceled.'));
    if (signal.aborted) giveUp();
    signal.addEventListener('abort', giveUp);
    void request.then(resolve, reject).finally(() => signal.removeEventListener('abort', giveUp));
  });
}
