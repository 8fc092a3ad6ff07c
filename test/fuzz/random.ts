import { createHash } from 'node:crypto';

/** A deterministic pseudo-random generator: SHA-256 of `seed` and a counter. */
export function createRandom(seed: string) {
  let counter = 0;
  const nextBytes = () => createHash('sha256').update(`${seed}/${counter++}`).digest();
  /** From 0 to `limit`, exclusive. */
  const nextInt = (limit: number) => nextBytes().readUInt32BE() % limit;
  return {
    nextBytes,
    nextInt,
    nextBoolean: (percentTrue: number) => nextInt(100) < percentTrue,
    nextUuid() {
      const hex = nextBytes().toString('hex', 0, 16);
      return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
    },
    pickItem: <Item>(items: readonly Item[]): Item | undefined => items[nextInt(items.length || 1)],
    pickWeightedKey<Key extends string>(weights: Record<Key, number>) {
      const keys = Object.entries<number>(weights).flatMap(([key, weight]) => Array(weight).fill(key));
      return keys[nextInt(keys.length)] as Key;
    },
  };
}

export type Random = ReturnType<typeof createRandom>;
