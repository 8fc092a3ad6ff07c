import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

export function fromRoot(...parts: string[]): string {
  return path.resolve(ROOT, ...parts);
}

export const SERVER_JAR = fromRoot('server/target/server.jar');
export const WEB_DIR = fromRoot('dist/web');
