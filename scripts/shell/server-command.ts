import { findJava } from './programs';

// The JVM's defaults grow with the host's memory and cores. These keep resident memory under 400 MB in `bench:server`.
const MEMORY_OPTIONS = ['-Xms96m', '-Xmn32m', '-Xmx256m', '-XX:+UseSerialGC', '-XX:CICompilerCount=2'];

export function serverCommand(jar: string, javaOptions: string[] = []): string[] {
  return [findJava(), ...MEMORY_OPTIONS, ...javaOptions, '-jar', jar];
}
