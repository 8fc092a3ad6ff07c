import pLimit from 'p-limit';

import { failure, type Result } from '../../../core/result';

/** Fewer than the data layer's concurrent downloads, so that the viewer never waits behind thumbnails. */
const MAX_CONCURRENT_THUMBNAILS = 2;

const limitConcurrency = pLimit(MAX_CONCURRENT_THUMBNAILS);

/** Skips `load` if `signal` aborts while it is queued, so a tile that has scrolled away costs no download. */
export function enqueueThumbnail<Value>(
  load: () => Promise<Result<Value>>,
  signal: AbortSignal,
): Promise<Result<Value>> {
  return limitConcurrency(async () => (signal.aborted ? failure('canceled', 'Canceled.') : load()));
}
