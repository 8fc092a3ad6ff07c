import { sharedStack } from '../support/stack';
import { fuzzSync } from './fuzz-sync';

describe('a short fuzz run', () => {
  let result: Awaited<ReturnType<typeof fuzzSync>>;
  beforeAll(async () => {
    result = await fuzzSync(sharedStack(), 1, 18);
  }, 240_000);

  test('finds no lost edit, lost file or divergence', () => {
    expect(result.messages).toEqual([]);
  });

  test('exercises every kind of action and fault', () => {
    const zeroCountNames = Object.entries(result.counts).flatMap(([name, count]) => (count === 0 ? [name] : []));
    expect(zeroCountNames).toEqual(['lostEdits', 'lostFiles', 'divergences']);
  });
});
