import { spawn, spawnSync, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import which from 'which';

import { SetupError } from './command';
import { fromRoot, ROOT } from './paths';

const OLDEST_JAVA = 17;
const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findProgram(names: string[], advice: string): string {
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new SetupError(advice);
  return found;
}

export function findJava(): string {
  const advice = `Install a JDK, version ${OLDEST_JAVA} or later, and put it on PATH or in JAVA_HOME.`;
  const java = findProgram([process.env.JAVA_HOME ? path.join(process.env.JAVA_HOME, 'bin/java') : 'java'], advice);
  const version = /version "(\d+)/.exec(spawnSync(java, ['-version'], { encoding: 'utf8' }).stderr)?.[1];
  if (Number(version ?? 0) < OLDEST_JAVA) throw new SetupError(advice);
  return java;
}

export function findMaven(): string {
  return findProgram(['mvn'], 'Install Maven, version 3.8 or later, and put mvn on PATH.');
}

export function findChromium(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_NAMES;
  return findProgram(names, 'Install Chromium, and put it on PATH or give its path in CHROMIUM_PATH.');
}

/** A command that `npm ci` installed. */
export function packageProgram(name: string): string {
  return fromRoot('node_modules/.bin', name);
}

/** Runs a program to its end, showing its output, and says whether it succeeded. */
export async function runProgram(program: string, args: string[], options: SpawnOptions = {}): Promise<boolean> {
  const [exitCode] = await once(spawn(program, args, { cwd: ROOT, stdio: 'inherit', ...options }), 'close');
  return exitCode === 0;
}

/** Expo's commands need no account and no network here, and report to nobody. */
export function expoEnvironment(settings: Record<string, string | undefined> = {}): NodeJS.ProcessEnv {
  return {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
}
