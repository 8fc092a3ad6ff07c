import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { fromRoot } from '../shell/paths';

// A folder's own time counts too, since it is all that shows a deleted file.
function lastChangeMs(entry: string): number {
  const stats = statSync(entry, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  return Math.max(stats.mtimeMs, ...readdirSync(entry).map((name) => lastChangeMs(path.join(entry, name))));
}

/** Whether the output is missing, or older than any of the source files and folders. */
export function isStale(output: string, sources: string[]): boolean {
  const builtMs = lastChangeMs(output);
  return sources.some((source) => lastChangeMs(fromRoot(source)) > builtMs);
}
