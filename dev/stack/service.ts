import { spawn } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';

import { SetupError } from '../../scripts/shell/command';
import { ROOT } from '../../scripts/shell/paths';

const START_LIMIT_MS = 120_000;
const STOP_LIMIT_MS = 30_000;
const KEPT_LOG_LENGTH = 1_000_000;

interface ServiceOptions {
  name: string;
  command: string[];
  env: Partial<NodeJS.ProcessEnv>;
  /** Answers 200 once the service is ready. */
  readyUrl: string;
  onOutput?(text: string): void;
}

export interface Service {
  name: string;
  pid: number;
  /** The exit code, or null if a signal ended it. */
  exited: Promise<number | null>;
  log(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

function answers(url: string): Promise<boolean> {
  return fetch(url, { signal: AbortSignal.timeout(5_000) }).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts a program that serves HTTP, and waits until it is ready. It does not outlive this process. */
export async function startService({ name, command, env, readyUrl, onOutput }: ServiceOptions): Promise<Service> {
  const child = spawn(command[0]!, command.slice(1), {
    cwd: ROOT,
    env: env as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);

  let log = '';
  const record = (text: string): void => {
    log = (log + text).slice(-KEPT_LOG_LENGTH);
    onOutput?.(text);
  };
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', record);
  child.on('error', (error) => record(error.message));

  let running = true;
  const exited = new Promise<number | null>((resolve) => child.once('close', resolve)).finally(() => {
    running = false;
    process.off('exit', kill);
  });

  const deadline = performance.now() + START_LIMIT_MS;
  while (!(await answers(readyUrl))) {
    if (!running || performance.now() > deadline) {
      kill();
      throw new SetupError(`${name} did not start.${onOutput ? '' : `\n${log.trim()}`}`);
    }
    await pause(100);
  }

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    const timer = setTimeout(kill, STOP_LIMIT_MS);
    child.kill(signal);
    await exited;
    clearTimeout(timer);
  }
  return { name, pid: child.pid!, exited, log: () => log, stop };
}
