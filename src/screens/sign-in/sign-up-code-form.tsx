import type { ReactNode } from 'react';

import { useSession } from '../shared/app-context';
import { CodeForm } from '../shared/code-form';

export interface Credentials {
  email: string;
  password: string;
}

export function SignUpCodeForm({ email, password }: Credentials): ReactNode {
  const session = useSession();
  return (
    <CodeForm
      email={email}
      submitLabel="Confirm email"
      confirm={(proof) => session.confirmSignUp(proof, password)}
      resend={() => session.signUp(email, password)}
    />
  );
}
