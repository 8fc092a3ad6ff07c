import { useState, type ReactNode } from 'react';
import * as z from 'zod';

import { typedEmail, typedPassword } from '../../core/credentials';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useAccountEmail, useSession } from '../shared/app-context';
import { CodeForm } from '../shared/code-form';
import { FormEmail, FormPassword } from '../shared/credential-fields';
import { Screen } from '../shared/screen';
import { useGoBack } from '../shared/use-go-back';
import { useRequestForm } from '../shared/use-request-form';

const schema = z.object({ newEmail: typedEmail, password: typedPassword });

export function ChangeEmailScreen(): ReactNode {
  const session = useSession();
  const email = useAccountEmail();
  const toast = useToast();
  const goBack = useGoBack();
  const [sent, setSent] = useState<z.infer<typeof schema> | null>(null);
  const { field, submission } = useRequestForm({
    schema,
    initial: { newEmail: '', password: '' },
    submitLabel: 'Send a code',
    send: ({ password, newEmail }) => session.requestEmailChange(password, newEmail),
    onDone: setSent,
  });
  return (
    <Screen title="Change email address">
      {sent ? (
        <CodeForm
          email={sent.newEmail}
          submitLabel="Confirm email"
          confirm={(proof) => session.confirmEmailChange(proof)}
          resend={() => session.requestEmailChange(sent.password, sent.newEmail)}
          onDone={() => {
            toast('Your email address is changed.');
            goBack();
          }}
        />
      ) : (
        <>
          <Text>
            You sign in as <Text strong>{email}</Text>. That changes once you confirm the new address.
          </Text>
          <FormEmail {...field} name="newEmail" label="New email" />
          <FormPassword {...field} name="password" label="Password" />
          {submission}
        </>
      )}
    </Screen>
  );
}
