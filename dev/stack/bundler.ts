import { expoEnvironment, packageProgram } from '../../scripts/shell/programs';
import type { DevAddresses } from './addresses';
import { LOOPBACK } from './ports';
import { fillDevPublicFolder } from './public-folder';
import { startService, type Service } from './service';

/** Metro bundles on the first request, and a browser shows a blank page meanwhile, so this makes that request. */
async function prebundleWebApp(metroUrl: string): Promise<void> {
  const html = await (await fetch(metroUrl, { headers: { Accept: 'text/html' } })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`The page at ${metroUrl} has no script element.`);
  await (await fetch(metroUrl + bundlePath)).arrayBuffer();
}

/** Starts Metro, which serves the dev entry to browsers and to development builds on phones. */
export async function startBundler(addresses: DevAddresses, onOutput: (text: string) => void): Promise<Service> {
  const { networkHost, serverUrl } = addresses;
  const port = String(addresses.ports.DEV_APP_PORT);
  const metroUrl = `http://${LOOPBACK}:${port}`;
  await fillDevPublicFolder();
  const metro = await startService({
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
    readyUrl: `${metroUrl}/status`,
    onOutput,
  });
  await prebundleWebApp(metroUrl);
  return metro;
}
