import { useState, type ComponentProps, type ReactNode } from 'react';
import * as z from 'zod';

import { typedEmail } from '../../core/credentials';
import type { Result } from '../../core/result';
import { Text } from '../../ui/text';
import { useSession } from '../shared/app-context';
import { CodeForm } from '../shared/code-form';
import { FormEmail } from '../shared/credential-fields';
import { Screen } from '../shared/screen';
import { useRequestForm } from '../shared/use-request-form';

export function MagicLinkScreen(): ReactNode {
  const session = useSession();
  return (
    <MailedCodeScreen
      title="Sign in by email"
      introduction="No password needed. If this address has an account, we send it a link and a code."
      request={(email) => session.requestMagicLink(email)}
      submitLabel="Sign in"
      confirm={(proof) => session.confirmMagicLink(proof)}
    />
  );
}

export function ResetPasswordScreen(): ReactNode {
  const session = useSession();
  return (
    <MailedCodeScreen
      title="Reset your password"
      introduction="If this address has an account, we send it a code for choosing a new password. Your other devices will be signed out."
      request={(email) => session.requestPasswordReset(email)}
      submitLabel="Set password"
      asksNewPassword
      confirm={(proof, password) => session.confirmPasswordReset(proof, password)}
    />
  );
}

interface MailedCodeScreenProps extends Omit<ComponentProps<typeof CodeForm>, 'email' | 'resend'> {
  title: string;
  introduction: string;
  request(email: string): Promise<Result>;
}

const schema = z.object({ email: typedEmail });

function MailedCodeScreen({ title, introduction, request, ...codeForm }: MailedCodeScreenProps): ReactNode {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { field, submission } = useRequestForm({
    schema,
    initial: { email: '' },
    submitLabel: 'Send the email',
    send: ({ email }) => request(email),
    onDone: ({ email }) => setSentTo(email),
  });
  if (sentTo !== null) {
    return (
      <Screen title={title} onBack={() => setSentTo(null)}>
        <CodeForm {...codeForm} email={sentTo} resend={() => request(sentTo)} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <Text>{introduction}</Text>
      <FormEmail {...field} name="email" label="Email" />
      {submission}
    </Screen>
  );
}
