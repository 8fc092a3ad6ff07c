import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type Control, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from 'zod';

import type { Result } from '../../core/result';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/notice';
import { useAction } from './use-action';

interface RequestFormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  initial: DefaultValues<Values>;
  submitLabel: string;
  send(values: Output): Promise<Result<unknown>>;
  onDone?(values: NoInfer<Output>): void;
}

export interface RequestForm<Values extends FieldValues, Output> {
  /** Spread on each field. Enter submits. */
  field: { control: Control<Values, unknown, Output>; onSubmitEditing(): void };
  /** The server's refusal, if any, and the button. */
  submission: ReactNode;
}

/** A short form that asks something of the server. It may hold a password, so it keeps no draft. */
export function useRequestForm<Values extends FieldValues, Output>(
  options: RequestFormOptions<Values, Output>,
): RequestForm<Values, Output> {
  const { schema, initial, submitLabel, send, onDone } = options;
  const action = useAction();
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues: initial });
  const handleValid = form.handleSubmit(async (values) => {
    if (await action.run(() => send(values))) onDone?.(values);
  });
  const submit = (): void => void handleValid();
  return {
    field: { control: form.control, onSubmitEditing: submit },
    submission: (
      <>
        <FailureNotice message={action.failure} />
        <Button kind="filled" label={submitLabel} busy={action.busy} onPress={submit} />
      </>
    ),
  };
}
