import { useEffect, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';

import type { Progress, ReportProgress } from '../../core/report/job';
import type { Result } from '../../core/result';

/** Work runs this long before the screen gets a turn to draw and to take a tap. */
const TURN_MS = 50;

export type JobState<Value> =
  | { phase: 'idle' | 'stopping' | 'canceled' }
  | { phase: 'running'; progress: Progress }
  | { phase: 'done'; value: Value }
  | { phase: 'failed'; message: string };

export interface JobControls {
  progress: ReportProgress;
  signal: AbortSignal;
}

export interface RunningJob<Value> {
  state: JobState<Value>;
  busy: boolean;
  start(work: (controls: JobControls) => Promise<Result<Value>>): Promise<void>;
  cancel(): void;
}

/** Long work with progress and Cancel. Leaving the screen cancels it too. */
export function useJob<Value>(): RunningJob<Value> {
  const [state, setState] = useState<JobState<Value>>({ phase: 'idle' });
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(work: (controls: JobControls) => Promise<Result<Value>>): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    let shown = { label: '', at: 0 };

    async function progress(next: Progress): Promise<void> {
      if (!signal.aborted && (next.label !== shown.label || performance.now() - shown.at > TURN_MS)) {
        setState({ phase: 'running', progress: next });
        await yieldToEventLoop();
        shown = { label: next.label, at: performance.now() };
      }
      if (signal.aborted) throw new JobCanceledError();
    }

    try {
      await progress({ label: 'Getting ready', done: 0, total: 1 });
      const result = await work({ progress, signal });
      setState(result.ok ? { phase: 'done', value: result.value } : { phase: 'failed', message: result.message });
    } catch (error) {
      if (error instanceof JobCanceledError) return setState({ phase: 'canceled' });
      setState({ phase: 'failed', message: 'That did not work. Your records are unchanged. Try again.' });
      throw error;
    } finally {
      running.current = null;
    }
  }

  function cancel(): void {
    if (!running.current) return;
    running.current.abort();
    setState({ phase: 'stopping' });
  }

  return { state, busy: state.phase === 'running' || state.phase === 'stopping', start, cancel };
}

async function yieldToEventLoop(): Promise<void> {
  // A hidden browser tab has nothing to draw, and its timers are throttled to one per second or slower.
  if (Platform.OS === 'web' && AppState.currentState === 'background') return;
  await new Promise((resolve) => setTimeout(resolve));
}

export class JobCanceledError extends Error {}
