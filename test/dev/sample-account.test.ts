import { ensureSampleAccount } from '../../dev/sample/account';
import { requestOk } from '../../dev/stack/api';
import { sharedStack } from '../support/stack';
import { newCredentials } from '../support/users';

async function createSampleAccount() {
  const stack = sharedStack();
  const credentials = await ensureSampleAccount(stack, newCredentials());
  const user = { ...stack, ...(await requestOk(stack, 'POST /auth/sign-in', credentials)) };
  const { properties } = await requestOk(user, 'GET /account');
  const records = await requestOk(user, `GET /properties/${properties[0].id}/records`);
  return { stack, credentials, user, records };
}

test('the sample account has rows in every table', async () => {
  const { records } = await createSampleAccount();
  for (const table of ['expenses', 'documents', 'adjustments', 'projects', 'saleEstimates']) {
    expect(records.rows[table]).not.toHaveLength(0);
  }
});

test('every sample document has its file', async () => {
  const { records } = await createSampleAccount();
  expect(records.missingFiles).toEqual([]);
});

test('a second run adds no second property', async () => {
  const { stack, credentials, user } = await createSampleAccount();
  await ensureSampleAccount(stack, credentials);
  expect((await requestOk(user, 'GET /account')).properties).toHaveLength(1);
});

test('after a password change, a second run does not report the old password', async () => {
  const { stack, credentials, user } = await createSampleAccount();
  const passwords = { currentPassword: credentials.password, newPassword: 'a different password' };
  await requestOk(user, 'POST /account/password', passwords);
  expect((await ensureSampleAccount(stack, credentials)).password).toBe('(the one that you changed it to)');
});
