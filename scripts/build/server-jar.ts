import { utimes } from 'node:fs/promises';

import { SetupError } from '../shell/command';
import { SERVER_JAR } from '../shell/paths';
import { findJava, findMaven, runProgram } from '../shell/programs';
import { isStale } from './staleness';

/** The server's jar, built again if its source has changed. */
export async function ensureServerJar(): Promise<string> {
  if (!isStale(SERVER_JAR, ['server/pom.xml', 'server/src/main'])) return SERVER_JAR;
  findJava();
  const maven = findMaven();
  console.error('Building the server. The first time, Maven also downloads its libraries.');
  const built = await runProgram(maven, ['-q', '-B', '-f', 'server', '-Dmaven.test.skip', 'package'], {
    stdio: ['ignore', 2, 2],
  });
  if (!built) throw new SetupError('The server did not build: see Maven’s message above.');
  // Maven leaves a jar alone when its contents would be the same.
  await utimes(SERVER_JAR, new Date(), new Date());
  return SERVER_JAR;
}
