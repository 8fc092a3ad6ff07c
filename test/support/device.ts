import type { Credentials } from '../../dev/stack/api';
import { createMemoryServices } from './memory-services';
import { launch, valueOf } from './running-device';

/** A new device, signed in on the real server and synced. Close it when done. */
export async function launchSignedInDevice({ serverUrl }: { serverUrl: string }, { email, password }: Credentials) {
  const device = await launch(createMemoryServices(serverUrl));
  valueOf(await device.session.signIn(email, password));
  await device.sync();
  return device;
}
