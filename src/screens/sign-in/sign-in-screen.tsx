import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';

import { typedEmail, typedPassword } from '../../core/credentials';
import { Button } from '../../ui/button';
import { Drawing } from '../../ui/drawing';
import { Column, Divider, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { useSession } from '../shared/app-context';
import { FormEmail, FormPassword } from '../shared/credential-fields';
import { Screen } from '../shared/screen';
import { useRequestForm } from '../shared/use-request-form';
import { APP_NAME } from '../shared/window-title';
import { SignUpCodeForm, type Credentials } from './sign-up-code-form';
import { SignedOutNotice } from './signed-out-notice';

const schema = z.object({ email: typedEmail, password: typedPassword });

export function SignInScreen(): ReactNode {
  const router = useRouter();
  const session = useSession();
  const [unconfirmed, setUnconfirmed] = useState<Credentials | null>(null);
  const { field, submission } = useRequestForm({
    schema,
    initial: { email: '', password: '' },
    submitLabel: 'Sign in',
    send: async (credentials) => {
      const result = await session.signIn(credentials.email, credentials.password);
      if (!result.ok && result.code === 'unconfirmed') setUnconfirmed(credentials);
      return result;
    },
  });

  if (unconfirmed) {
    return (
      <Screen title="Confirm your email" onBack={() => setUnconfirmed(null)}>
        <Notice tone="danger" message="This email address is not confirmed yet." />
        <SignUpCodeForm {...unconfirmed} />
      </Screen>
    );
  }
  return (
    <Screen title={APP_NAME} onBack={null}>
      <Column gap="sm" align="center">
        <Drawing name="home" />
        <Heading variant="title" center>
          Every improvement counts
        </Heading>
        <Text variant="secondary" center>
          Keep the work and the receipts today, and have the proof on the day you sell.
        </Text>
      </Column>
      <SignedOutNotice />
      <Column>
        <FormEmail {...field} name="email" label="Email" />
        <FormPassword {...field} name="password" label="Password" />
        {submission}
        <Row wrap justify="space-between" gap="none">
          <Button kind="text" label="Forgot password?" onPress={() => router.push('/reset-password')} />
          <Button kind="text" label="Email me a link" onPress={() => router.push('/magic-link')} />
        </Row>
        <Divider />
        <Button label="Create an account" onPress={() => router.push('/sign-up')} />
      </Column>
    </Screen>
  );
}
