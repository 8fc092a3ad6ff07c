import type { ReactNode } from 'react';
import * as z from 'zod';

import { typedCode, typedNewPassword } from '../../core/credentials';
import type { Result } from '../../core/result';
import type { MailProof } from '../../data/session';
import { Button } from '../../ui/button';
import { FormText } from '../../ui/form/form-fields';
import { Column } from '../../ui/layout';
import { FailureNotice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { FormNewPassword } from './credential-fields';
import { useAction } from './use-action';
import { useRequestForm } from './use-request-form';

interface CodeFormProps {
  email: string;
  submitLabel: string;
  asksNewPassword?: boolean;
  confirm(proof: MailProof, newPassword: string): Promise<Result>;
  resend(): Promise<Result>;
  onDone?(): void;
}

/** The second half of anything proved by a mailed code. */
export function CodeForm({ email, submitLabel, asksNewPassword, confirm, resend, onDone }: CodeFormProps): ReactNode {
  const toast = useToast();
  const resending = useAction();
  const { field, submission } = useRequestForm({
    schema: z.object({ code: typedCode, password: asksNewPassword ? typedNewPassword : z.string() }),
    initial: { code: '', password: '' },
    submitLabel,
    send: ({ code, password }) => confirm({ email, code }, password),
    onDone,
  });
  const sendAgain = async (): Promise<void> => {
    if (await resending.run(resend)) toast('A new code is on its way.');
  };
  return (
    <>
      <Column gap="xs">
        <Heading>Check your email</Heading>
        <Text>
          Look for our message to <Text strong>{email}</Text>. Type its code here, or open its link. Both last ten
          minutes.
        </Text>
      </Column>
      <FormText
        {...field}
        name="code"
        label="Code"
        inputMode="numeric"
        enterKeyHint="done"
        autoComplete="one-time-code"
        autoFocus
      />
      {asksNewPassword && <FormNewPassword {...field} name="password" label="New password" />}
      {submission}
      <FailureNotice message={resending.failure} />
      <Button kind="text" label="Send a new code" busy={resending.busy} onPress={sendAgain} />
    </>
  );
}
