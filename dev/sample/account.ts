import { calendarDateOf } from '../../src/core/dates';
import { putHome, register, request, requestOk, type Credentials } from '../stack/api';
import { sampleHome } from './home';
import { settingsRow } from './rows';

const SAMPLE_SIGN_IN: Credentials = { email: 'sample@example.com', password: 'twenty years of receipts' };

/** Creates the account through the API unless it exists, so that a developer's edits to it last. Gives its sign-in. */
export async function ensureSampleAccount(stack: { serverUrl: string; mailboxUrl: string }): Promise<Credentials> {
  if ((await request(stack, 'POST /auth/sign-in', SAMPLE_SIGN_IN)).status === 200) return SAMPLE_SIGN_IN;
  const user = await register(stack, SAMPLE_SIGN_IN);
  if (!user) return { ...SAMPLE_SIGN_IN, password: '(the one that you changed it to)' };

  const settings = settingsRow({ id: user.userId, defaultFilingStatus: 'married_joint' });
  await requestOk(user, 'PUT /account/settings', { row: settings });
  const { home, files } = await sampleHome(calendarDateOf(new Date()));
  await putHome(user, home, files);
  return SAMPLE_SIGN_IN;
}
