import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function runTaxExamples(contents: unknown) {
  const tempDirectory = mkdtempSync(path.join(tmpdir(), 'tax-examples-'));
  const filePath = path.join(tempDirectory, 'examples.json');
  writeFileSync(filePath, JSON.stringify(contents));
  const result = spawnSync('npm', ['run', '-s', 'tax-examples', '--', filePath], { encoding: 'utf8' });
  rmSync(tempDirectory, { recursive: true });
  return result;
}
