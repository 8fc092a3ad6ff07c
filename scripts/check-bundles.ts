// Exports the production bundles, and reads from their source maps which of the repository's files went into each.
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { exportBundles } from './build/expo-export';
import { runCommand, SetupError } from './shell/command';
import { fromRoot, ROOT } from './shell/paths';

const OUTPUT_DIR = fromRoot('dist/checked');
const TOOLING = /^\/(dev|test|scripts|node_modules\/dev)\//;

async function bundledSources(platform: string): Promise<string[]> {
  const folder = path.join(OUTPUT_DIR, '_expo/static/js', platform);
  const maps = (await readdir(folder)).filter((name) => name.endsWith('.map'));
  const texts = await Promise.all(maps.map((name) => readFile(path.join(folder, name), 'utf8')));
  return texts.flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources);
}

runCommand(async () => {
  // Hermes publishes no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  for (const platform of ['ios', 'android', 'web'] as const) {
    await exportBundles(ROOT, platform, OUTPUT_DIR, ['--source-maps', ...bytecode]);
    const sources = await bundledSources(platform);
    if (!sources.includes('/src/main.ts')) throw new SetupError(`The ${platform} bundle does not list src/main.ts.`);
    const strays = sources.filter((source) => TOOLING.test(source));
    if (strays.length > 0) throw new SetupError(`The ${platform} bundle holds tooling: ${strays.join(', ')}`);
    console.log(`${platform}: ${sources.length} modules, none from dev, test or scripts`);
  }
  await rm(OUTPUT_DIR, { recursive: true });
});
