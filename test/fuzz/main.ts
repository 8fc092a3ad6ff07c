import { runCommand, SetupError } from '../../scripts/shell/command';
import { startStack } from '../support/stack';
import { fuzzSync } from './fuzz-sync';

runCommand(async () => {
  const [seed = NaN, runCount = NaN] = process.argv.slice(2).map(Number);
  if (!Number.isSafeInteger(seed) || !Number.isSafeInteger(runCount) || runCount < 1) {
    throw new SetupError('Usage: npm run -s fuzz:sync -- SEED RUNS, where SEED is an integer and RUNS a positive one.');
  }
  const stack = await startStack();
  const { counts, messages } = await fuzzSync(stack, seed, runCount).finally(stack.stop);
  messages.forEach((message) => console.log(message));
  console.log(JSON.stringify(counts));
  if (messages.length > 0) process.exitCode = 1;
});
