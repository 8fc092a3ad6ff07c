import type { Sharing } from '../../src/data/services/sharing';

export interface StandInSharing extends Sharing {
  /** The files that reached the share sheet, in order. */
  shared: { name: string; mime: string; bytes: Uint8Array }[];
  discardedNames: string[];
}

export function createStandInSharing(): StandInSharing {
  const shared: StandInSharing['shared'] = [];
  const discardedNames: string[] = [];
  return {
    shared,
    discardedNames,
    async createFile(name, mime) {
      const chunks: Buffer[] = [];
      return {
        write: async (chunk) => void chunks.push(Buffer.from(chunk)),
        share: async () => void shared.push({ name, mime, bytes: new Uint8Array(Buffer.concat(chunks)) }),
        discard: async () => void discardedNames.push(name),
      };
    },
  };
}
