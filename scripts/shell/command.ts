import { existsSync } from 'node:fs';

import { fromRoot } from './paths';

/** Something that the developer can put right. Its message says how, so it is shown without a stack. */
export class SetupError extends Error {}

/** What the environment already sets wins over the file. */
export function loadSettingsFile(): void {
  if (existsSync(fromRoot('.env'))) process.loadEnvFile(fromRoot('.env'));
}

export function runCommand(main: () => Promise<void>): void {
  loadSettingsFile();
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
