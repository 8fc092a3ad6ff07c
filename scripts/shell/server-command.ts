import { findJava } from './programs';

const MEMORY_OPTIONS = ['-Xmx256m', '-XX:+UseSerialGC'];

export function serverCommand(jar: string, javaOptions: string[] = []): string[] {
  return [findJava(), ...MEMORY_OPTIONS, ...javaOptions, '-jar', jar];
}
