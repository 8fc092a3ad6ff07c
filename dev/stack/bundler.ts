import { expoEnvironment, packageProgram } from '../../scripts/shell/programs';
import type { DevAddresses } from './addresses';
import { LOOPBACK } from './ports';
import { fillDevPublicFolder } from './public-folder';
import { startService, type Service } from './service';

/** Metro, serving the dev entry to browsers and to development builds on phones. */
export async function startBundler(addresses: DevAddresses, onOutput: (text: string) => void): Promise<Service> {
  const { networkHost, serverUrl } = addresses;
  const port = String(addresses.ports.DEV_APP_PORT);
  await fillDevPublicFolder();
  return startService({
    name: 'Metro',
    command: [
      packageProgram('expo'),
      'start',
      'dev',
      '--dev-client',
      '--port',
      port,
      '--host',
      networkHost ? 'lan' : 'localhost',
    ],
    env: expoEnvironment({
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: networkHost ?? undefined,
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    }),
    readyUrl: `http://${LOOPBACK}:${port}/status`,
    onOutput,
  });
}
