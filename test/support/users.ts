import { randomUUID } from 'node:crypto';

import { register, type Credentials } from '../../dev/stack/api';

export function newCredentials(): Credentials {
  return { email: `owner-${randomUUID().slice(0, 13)}@example.com`, password: 'correct horse battery staple' };
}

/** A new, confirmed account that holds nothing. */
export async function signUp(stack: Parameters<typeof register>[0], credentials: Partial<Credentials> = {}) {
  const user = await register(stack, { ...newCredentials(), ...credentials });
  if (!user) throw new Error('That address already has an account.');
  return user;
}
