import type { User } from '../../dev/stack/api';
import { backUpAccount, endSessions, listServerFiles } from '../support/account-backup';
import { MemoryDisk } from '../support/memory-disk';
import type { StackAddresses } from '../support/stack';
import type { Counts } from './counts';
import { createFaultyNetwork } from './faulty-network';
import { startHost, type Host } from './host';
import { Oracle } from './oracle';
import { createRandom } from './random';
import { editRow, USER_ACTION_WEIGHTS, userActions, type ActionContext } from './user-actions';
import { verifyFinalState } from './verification';
import { listConflicts, listDeletedRows } from './visible-rows';

const STEP_COUNT = 80;
const INITIAL_ROW_COUNT = 3;
const TIMER_ROUND_COUNT = 3;
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const CLOCK_SKEWS_MS = [0, -HOUR_MS, HOUR_MS, -400 * DAY_MS, 3_653 * DAY_MS];
const EVENT_WEIGHTS = {
  runUserAction: 54,
  killApp: 4,
  fillStorage: 2,
  toggleConnection: 10,
  skewClock: 4,
  releaseMessage: 14,
  fireTimers: 12,
};

/** An account and its three devices' disks. Runs reuse their sessions, since a sign-in costs a password hash. */
export interface FuzzAccount {
  user: User;
  disks: MemoryDisk[];
}

function copySessionOnly(disk: MemoryDisk) {
  const copy = new MemoryDisk();
  copy.journals.set('session', [...(disk.journals.get('session') ?? [])]);
  return copy;
}

/** Runs `STEP_COUNT` random events on `account`, which must have no rows. Returns the violations found. */
export async function runSimulation(stack: StackAddresses, account: FuzzAccount, seed: string, counts: Counts) {
  const { user } = account;
  const random = createRandom(seed);
  const oracle = new Oracle();
  const network = createFaultyNetwork(counts);
  const hosts: Host[] = [];

  function createContext({ tabs, openEditors }: Host): ActionContext {
    return { device: random.pickItem(tabs)!, openEditors, random, oracle, counts };
  }

  async function addHost(disk: MemoryDisk, tabCount: number) {
    const host = await startHost({ seed: `${seed}/${hosts.length}`, user, disk, network, tabCount });
    hosts.push(host);
    await network.waitUntilIdle();
    return host;
  }

  const events: Record<keyof typeof EVENT_WEIGHTS, (host: Host) => unknown> = {
    runUserAction: (host) => userActions[random.pickWeightedKey(USER_ACTION_WEIGHTS)](createContext(host)),
    async killApp(host) {
      await events.runUserAction(host);
      await host.killAndRelaunch();
      counts.restarts += 1;
    },
    async fillStorage(host) {
      host.disk.full = true;
      await events[random.pickWeightedKey({ runUserAction: 1, releaseMessage: 1, fireTimers: 1 })](host);
      await network.waitUntilIdle();
      host.disk.full = false;
    },
    toggleConnection: (host) => host.setOnline(random.nextBoolean(60)),
    skewClock(host) {
      const skewMs = random.pickItem(CLOCK_SKEWS_MS)!;
      host.setClockSkew(skewMs);
      if (skewMs !== 0) counts.wrongClocks += 1;
    },
    releaseMessage: () => network.releaseRandomMessage(random),
    fireTimers: ({ tabs }) => tabs.forEach(({ services }) => services.skipAhead(HOUR_MS)),
  };

  /** Devices must converge through the app's own timers: nothing here calls `sync`. */
  async function runTimerRounds() {
    for (let round = 0; round < TIMER_ROUND_COUNT; round += 1) {
      for (const host of hosts) {
        await host.signInIfNeeded();
        events.fireTimers(host);
        await network.waitUntilIdle();
      }
    }
  }

  async function createInitialRows() {
    for (let count = 0; count < INITIAL_ROW_COUNT; count += 1) await userActions.addExpense(createContext(hosts[0]!));
    await network.waitUntilIdle();
    await runTimerRounds();
  }

  async function runRandomEvents() {
    const backupStep = random.nextInt(STEP_COUNT / 2);
    // The second restore falls within the run about one time in four.
    const restoreSteps = [STEP_COUNT / 2, STEP_COUNT * 3].map((range) => backupStep + 1 + random.nextInt(range));
    let restoreServer = async () => {};
    for (let step = 0; step < STEP_COUNT; step += 1) {
      if (step === backupStep) restoreServer = await backUpAccount(stack, user.userId);
      if (restoreSteps.includes(step)) {
        await restoreServer();
        if (random.nextBoolean(10)) await endSessions(stack, user.userId);
        counts.restores += 1;
      }
      const host = random.pickItem(hosts)!;
      await host.signInIfNeeded();
      await network.waitUntilIdle();
      await events[random.pickWeightedKey(EVENT_WEIGHTS)](host);
      await network.waitUntilIdle();
    }
  }

  async function convergeDevices() {
    network.disableFaults();
    hosts.forEach((host) => host.setOnline(true));
    await network.waitUntilIdle();
    await runTimerRounds();
    // The rows of a deleted property are visible, and so verifiable, only once it is restored.
    const context = createContext(hosts[0]!);
    for (const item of listDeletedRows(context.device)) if (item.table === 'properties') await editRow(context, item);
    await runTimerRounds();
  }

  try {
    for (const disk of account.disks) await addHost(disk, random.nextBoolean(15) ? 2 : 1);
    await createInitialRows();
    await runRandomEvents();
    await convergeDevices();

    const devices = hosts.flatMap(({ tabs }) => tabs);
    const newDevice = (await addHost(copySessionOnly(hosts[0]!.disk), 1)).tabs[0]!;
    counts.conflictsLeftOpen += listConflicts(newDevice).length;
    return await verifyFinalState(devices, newDevice, oracle, await listServerFiles(stack, user.userId));
  } finally {
    await Promise.all(hosts.map((host) => host.closeTabs()));
    await network.waitUntilIdle();
    account.disks = account.disks.map((disk, index) => copySessionOnly(hosts[index]?.disk ?? disk));
  }
}
