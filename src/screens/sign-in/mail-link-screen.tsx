import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import * as z from 'zod';

import { typedNewPassword, typedPassword } from '../../core/credentials';
import type { Result } from '../../core/result';
import type { MailProof, Session } from '../../data/session';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useSession, useSessionState } from '../shared/app-context';
import { FormNewPassword, FormPassword } from '../shared/credential-fields';
import { Screen } from '../shared/screen';
import { useRequestForm } from '../shared/use-request-form';

const linkSchema = z.object({
  purpose: z.enum(['sign-up', 'magic-link', 'password-reset', 'email-change']),
  token: z.string().min(1),
});

type MailLink = z.infer<typeof linkSchema>;

const PASSWORD_RULES = { none: z.string(), chosen: typedPassword, new: typedNewPassword };

interface Purpose {
  title: string;
  prompt: string;
  password: keyof typeof PASSWORD_RULES;
  submitLabel: string;
  done: string;
  confirm(session: Session, proof: MailProof, password: string): Promise<Result>;
}

const PURPOSES: Record<MailLink['purpose'], Purpose> = {
  'sign-up': {
    title: 'Confirm your email',
    prompt: 'Enter the password that you chose when you signed up.',
    password: 'chosen',
    submitLabel: 'Confirm email',
    done: 'Your email address is confirmed.',
    confirm: (session, proof, password) => session.confirmSignUp(proof, password),
  },
  'magic-link': {
    title: 'Sign in by email',
    prompt: 'Press the button to sign in on this device. The link works once.',
    password: 'none',
    submitLabel: 'Sign in',
    done: 'You are signed in.',
    confirm: (session, proof) => session.confirmMagicLink(proof),
  },
  'password-reset': {
    title: 'Reset your password',
    prompt: 'Choose a new password. Your other devices will be signed out.',
    password: 'new',
    submitLabel: 'Set password',
    done: 'Your password is changed.',
    confirm: (session, proof, password) => session.confirmPasswordReset(proof, password),
  },
  'email-change': {
    title: 'Confirm your new email',
    prompt: 'Press the button to use this address for your account from now on.',
    password: 'none',
    submitLabel: 'Confirm email',
    done: 'Your email address is changed.',
    confirm: (session, proof) => session.confirmEmailChange(proof),
  },
};

/** Mail scanners open links, so nothing happens here until the button is pressed. */
export function MailLinkScreen(): ReactNode {
  const link = linkSchema.safeParse(useLocalSearchParams()).data;
  const isSignedIn = useSessionState().phase === 'signed_in';
  if (!link) return <LinkError message="This link is incomplete. Go back, and type the code from the email instead." />;
  if (link.purpose === 'email-change' && !isSignedIn) {
    return (
      <LinkError message="This link works only where you are signed in. Type the code from the email on the device where you asked for the change." />
    );
  }
  return <LinkForm key={link.token} {...link} />;
}

function LinkError({ message }: { message: string }): ReactNode {
  return (
    <Screen title="Email link">
      <Notice tone="danger" message={message} />
    </Screen>
  );
}

function LinkForm({ purpose, token }: MailLink): ReactNode {
  const router = useRouter();
  const session = useSession();
  const toast = useToast();
  const { title, prompt, password, submitLabel, done, confirm } = PURPOSES[purpose];
  const { field, submission } = useRequestForm({
    schema: z.object({ password: PASSWORD_RULES[password] }),
    initial: { password: '' },
    submitLabel,
    send: (typed) => confirm(session, { token }, typed.password),
    onDone: () => {
      toast(done);
      router.replace('/');
    },
  });
  return (
    <Screen title={title}>
      <Text>{prompt}</Text>
      {password === 'chosen' && <FormPassword {...field} name="password" label="Password" />}
      {password === 'new' && <FormNewPassword {...field} name="password" label="New password" />}
      {submission}
    </Screen>
  );
}
