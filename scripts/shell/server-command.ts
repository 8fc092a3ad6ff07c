import { findJava } from './programs';

// The JVM's defaults grow with the host's memory and cores. These keep resident memory under 400 MB in `bench:server`.
const MEMORY_OPTIONS = ['-Xms96m', '-Xmn32m', '-Xmx256m', '-XX:+UseSerialGC', '-XX:CICompilerCount=2'];

// Smaller methods, compiled sooner. With the defaults, the JIT compiler still occupies a core after a minute of load.
const JIT_OPTIONS = ['-XX:MaxInlineLevel=5', '-XX:FreqInlineSize=70', '-XX:CompileThresholdScaling=0.3'];

export function serverCommand(jar: string, javaOptions: string[] = []): string[] {
  return [findJava(), ...MEMORY_OPTIONS, ...JIT_OPTIONS, ...javaOptions, '-jar', jar];
}
