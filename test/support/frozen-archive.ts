import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/archive-format-1');

/**
 * Zips an unpacked format 1 archive of `aDocumentedHome`, less its PDF report, which a restore ignores.
 * Never regenerate the fixture: every later release must restore it as it is.
 */
export function zipFrozenArchive() {
  const entries = readdirSync(FIXTURE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((entryPath) => statSync(path.join(FIXTURE_DIRECTORY, entryPath)).isFile())
    .map((entryPath) => [entryPath, Uint8Array.from(readFileSync(path.join(FIXTURE_DIRECTORY, entryPath)))]);
  return zipSync(Object.fromEntries(entries));
}
