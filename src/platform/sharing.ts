import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../data/services/sharing';

export function createSharing(): Sharing {
  // The receiving app may read a file well after the share sheet closes, so shared files stay until the next launch.
  const outgoing = new Directory(Paths.cache, 'outgoing');
  if (outgoing.exists) outgoing.delete();

  return {
    async createFile(name, mime) {
      const folder = new Directory(outgoing, randomUUID());
      folder.create({ intermediates: true });
      const file = new File(folder, name);
      file.create();
      return {
        write: async (chunk) => file.write(chunk, { append: true }),
        share: () => shareAsync(file.uri, { mimeType: mime, dialogTitle: name }),
        async discard() {
          if (folder.exists) folder.delete();
        },
      };
    },
  };
}
