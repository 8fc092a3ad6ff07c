import { useState, type ReactNode } from 'react';
import * as z from 'zod';

import { typedNewPassword, typedPassword } from '../../core/credentials';
import type { Result } from '../../core/result';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/notice';
import { useToast } from '../../ui/toast';
import { useAccountEmail, useSession } from '../shared/app-context';
import { CodeForm } from '../shared/code-form';
import { FormNewPassword, FormPassword } from '../shared/credential-fields';
import { Screen } from '../shared/screen';
import { useAction } from '../shared/use-action';
import { useGoBack } from '../shared/use-go-back';
import { useRequestForm } from '../shared/use-request-form';

const schema = z.object({ current: typedPassword, next: typedNewPassword });

export function ChangePasswordScreen(): ReactNode {
  const session = useSession();
  const email = useAccountEmail();
  const toast = useToast();
  const goBack = useGoBack();
  const mailing = useAction();
  const [mailed, setMailed] = useState(false);
  const mailCode = (): Promise<Result> => session.requestPasswordReset(email);
  const onDone = (): void => {
    toast('Your password is changed.');
    goBack();
  };
  const { field, submission } = useRequestForm({
    schema,
    initial: { current: '', next: '' },
    submitLabel: 'Change password',
    send: ({ current, next }) => session.changePassword(current, next),
    onDone,
  });
  return (
    <Screen title="Change password">
      {mailed ? (
        <CodeForm
          email={email}
          submitLabel="Change password"
          asksNewPassword
          confirm={(proof, password) => session.confirmPasswordReset(proof, password)}
          resend={mailCode}
          onDone={onDone}
        />
      ) : (
        <>
          <FormPassword {...field} name="current" label="Current password" />
          <FormNewPassword {...field} name="next" label="New password" />
          {submission}
          <FailureNotice message={mailing.failure} />
          <Button
            kind="text"
            label="Forgot it? Email me a code"
            busy={mailing.busy}
            onPress={async () => setMailed(await mailing.run(mailCode))}
          />
        </>
      )}
    </Screen>
  );
}
