import type { User } from '../../dev/stack/api';
import type { MemoryDisk } from '../support/memory-disk';
import { createMemoryServices } from '../support/memory-services';
import { launch, valueOf, type Device } from '../support/running-device';
import type { FaultyNetwork } from './faulty-network';
import { createRandom } from './random';
import type { FuzzedRow } from './visible-rows';

interface HostOptions {
  seed: string;
  user: User;
  disk: MemoryDisk;
  network: FaultyNetwork;
  tabCount: number;
}

/** A phone or a browser: `tabCount` instances of the data layer that share one disk, clock and connection. */
export async function startHost({ seed, user, disk, network, tabCount }: HostOptions) {
  const idRandom = createRandom(`${seed}/ids`);
  const link = network.createLink(createRandom(`${seed}/network`));
  let clockSkewMs = 0;
  let isOnline = true;

  function openTab() {
    const services = createMemoryServices(user.serverUrl, host.disk);
    services.holdTimers();
    services.setNetwork(link);
    services.setOnline(isOnline);
    services.setClock(Date.now() + clockSkewMs);
    return launch({ ...services, newId: idRandom.nextUuid });
  }

  const host = {
    disk,
    tabs: [] as Device[],
    openEditors: [] as FuzzedRow[],
    closeTabs: () => Promise.all(host.tabs.map((tab) => tab.close())),
    async killAndRelaunch() {
      // Copying first discards whatever the closing tabs still write, as a kill would.
      host.disk = host.disk.copy();
      await host.closeTabs();
      host.tabs = await Promise.all(Array.from({ length: tabCount }, openTab));
    },
    setOnline(online: boolean) {
      isOnline = online;
      host.tabs.forEach(({ services }) => services.setOnline(online));
    },
    setClockSkew(skewMs: number) {
      clockSkewMs = skewMs;
      host.tabs.forEach(({ services }) => services.setClock(Date.now() + skewMs));
    },
    async signInIfNeeded() {
      const { session } = host.tabs[0]!;
      if (isOnline && session.state.getState().phase !== 'signed_in') {
        valueOf(await session.signIn(user.email, user.password));
      }
    },
  };
  await host.killAndRelaunch();
  await host.signInIfNeeded();
  return host;
}

export type Host = Awaited<ReturnType<typeof startHost>>;
