import { File, type Directory } from 'expo-file-system';

import type { FileFolder } from '../../data/services/data-services';

export function createPhoneFolder(directory: Directory): FileFolder {
  function existing(id: string): File | null {
    const file = new File(directory, id);
    return file.exists ? file : null;
  }

  return {
    async write(id, bytes) {
      const partial = `${id}.part`;
      try {
        const file = new File(directory, partial);
        file.create({ overwrite: true });
        file.write(bytes);
        // When storage runs out, Android writes what fits and reports nothing.
        if (file.size !== bytes.length) throw new Error('The file was written only in part.');
        file.moveSync(new File(directory, id), { overwrite: true });
      } finally {
        existing(partial)?.delete();
      }
    },
    read: async (id) => existing(id)?.bytes() ?? null,
    async locate(id) {
      const file = existing(id);
      return file && { uri: file.uri, release: () => {} };
    },
    remove: async (id) => existing(id)?.delete(),
  };
}
