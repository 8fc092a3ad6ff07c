import { useRef, type ReactNode, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { Button, type ButtonProps } from '../../ui/button';
import { Column } from '../../ui/layout';
import { FailureNotice, Notice } from '../../ui/notice';
import { Progress } from '../../ui/progress';
import { SPACE } from '../../ui/theme';
import type { RunningJob } from './use-job';

interface JobButtonProps<Value> extends ButtonProps {
  job: RunningJob<Value>;
  /** The page of which the button is a direct child. */
  scroll: RefObject<ScrollView | null>;
  whenCanceled: string;
  whenDone(value: Value): ReactNode;
}

export type JobButtonPlacement = Pick<JobButtonProps<unknown>, 'kind' | 'scroll'>;

/** The button that starts long work, above the work's progress and then its outcome. */
export function JobButton<Value>({ job, scroll, whenCanceled, whenDone, ...button }: JobButtonProps<Value>): ReactNode {
  const { state } = job;
  const revealed = useRef(state.phase);

  // On a small phone, what appears under the button would be off the screen.
  function keepInView({ nativeEvent }: LayoutChangeEvent): void {
    if (state.phase !== 'idle' && state.phase !== revealed.current) {
      scroll.current?.scrollTo({ y: nativeEvent.layout.y - SPACE.xl });
    }
    revealed.current = state.phase;
  }

  return (
    <Column gap="sm" onLayout={keepInView}>
      <Button {...button} busy={job.busy} />
      <Column role="status" aria-live="polite" gap="sm">
        {state.phase === 'running' && (
          <Progress
            label={state.progress.label}
            fraction={state.progress.done / state.progress.total}
            onCancel={job.cancel}
          />
        )}
        {state.phase === 'canceled' && <Notice message={whenCanceled} />}
        {state.phase === 'done' && whenDone(state.value)}
      </Column>
      <FailureNotice message={state.phase === 'failed' ? state.message : null} />
    </Column>
  );
}
