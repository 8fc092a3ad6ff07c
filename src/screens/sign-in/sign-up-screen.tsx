import { useState, type ReactNode } from 'react';
import * as z from 'zod';

import { typedEmail, typedNewPassword } from '../../core/credentials';
import { Text } from '../../ui/text';
import { useSession } from '../shared/app-context';
import { FormEmail, FormNewPassword } from '../shared/credential-fields';
import { Screen } from '../shared/screen';
import { useRequestForm } from '../shared/use-request-form';
import { SignUpCodeForm, type Credentials } from './sign-up-code-form';
import { UnknownUserNotice } from './signed-out-notice';

const schema = z.object({ email: typedEmail, password: typedNewPassword });

export function SignUpScreen(): ReactNode {
  const session = useSession();
  const [sent, setSent] = useState<Credentials | null>(null);
  const { field, submission } = useRequestForm({
    schema,
    initial: { email: '', password: '' },
    submitLabel: 'Create account',
    send: ({ email, password }) => session.signUp(email, password),
    onDone: setSent,
  });
  return (
    <Screen title="Create an account" onBack={sent ? () => setSent(null) : undefined}>
      {sent ? (
        <SignUpCodeForm {...sent} />
      ) : (
        <>
          <Text>
            An account keeps your records safe and the same on all your devices. They are never sold or shared.
          </Text>
          <UnknownUserNotice />
          <FormEmail {...field} name="email" label="Email" />
          <FormNewPassword {...field} name="password" label="Password" />
          {submission}
        </>
      )}
    </Screen>
  );
}
