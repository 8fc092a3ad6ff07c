import { calendarDateOf } from '../../src/core/dates';
import { putHome, register, request, requestOk, type Credentials } from '../stack/api';
import { sampleHome } from './home';
import { settingsRow } from './rows';

const SAMPLE_CREDENTIALS: Credentials = { email: 'sample@example.com', password: 'twenty years of receipts' };

/** Creates the account through the API unless it exists, which preserves edits to it. Returns the credentials to print. */
export async function ensureSampleAccount(
  stack: { serverUrl: string; mailboxUrl: string },
  credentials: Credentials = SAMPLE_CREDENTIALS,
): Promise<Credentials> {
  if ((await request(stack, 'POST /auth/sign-in', credentials)).status === 200) return credentials;
  const user = await register(stack, credentials);
  if (!user) return { ...credentials, password: '(the one that you changed it to)' };

  const settings = settingsRow({ id: user.userId, defaultFilingStatus: 'married_joint' });
  await requestOk(user, 'PUT /account/settings', { row: settings });
  const { home, files } = await sampleHome(calendarDateOf(new Date()));
  await putHome(user, home, files);
  return credentials;
}
