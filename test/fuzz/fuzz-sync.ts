import { backUpAccount } from '../support/account-backup';
import { MemoryDisk } from '../support/memory-disk';
import type { StackAddresses } from '../support/stack';
import { signUp } from '../support/users';
import { createCounts, type Violation } from './counts';
import { runSimulation } from './simulation';

const MAX_CONCURRENCY = 6;

/** Runs one simulation for each of `runCount` consecutive seeds. Returns the counts and a message for each violation. */
export async function fuzzSync(stack: StackAddresses, firstSeed: number, runCount: number) {
  const counts = createCounts();
  const messages: string[] = [];
  const sharedSeedIterator = Array.from({ length: runCount }, (_, index) => firstSeed + index).values();

  async function runWorker() {
    const account = { user: await signUp(stack), disks: [new MemoryDisk(), new MemoryDisk(), new MemoryDisk()] };
    const resetAccount = await backUpAccount(stack, account.user.userId);
    for (const seed of sharedSeedIterator) {
      const violations = await runSimulation(stack, account, String(seed), counts).catch(
        (error: Error): Violation[] => [{ kind: 'divergences', detail: error.stack ?? error.message }],
      );
      for (const { kind, detail } of violations) {
        counts[kind] += 1;
        messages.push(`Seed ${seed}: ${detail}`);
      }
      counts.runs += 1;
      await resetAccount();
    }
  }

  await Promise.all(Array.from({ length: Math.min(MAX_CONCURRENCY, runCount) }, runWorker));
  return { counts, messages };
}
