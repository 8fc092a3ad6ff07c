import { putHome, request } from '../../dev/stack/api';
import { aHome } from '../support/records';
import { sharedStack } from '../support/stack';
import { signUp } from '../support/users';

test('concurrent batches that each parse to 20 MB do not exhaust the heap', async () => {
  const user = await signUp(sharedStack());
  const home = aHome();
  await putHome(user, home);
  const batch = { changes: [], ignoredField: Array(95_000).fill({ key: 'value' }) };

  const responses = await Promise.all(
    Array.from({ length: 40 }, () => request(user, `PUT /properties/${home.property.id}/records`, batch)),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(40).fill(200));
});
