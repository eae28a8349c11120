import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '@/device/files';

/** Resolved on each use, because iOS moves the app's container when the app is updated. */
function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

export const fileStorage: FileStorage = {
  async writeFile(path, content) {
    // Synchronous throughout, so that `listFiles` never reports a write in progress.
    const partialFile = resolveFile(`${path}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(content);
    partialFile.moveSync(resolveFile(path), { overwrite: true });
  },
  readFile: (path) => resolveFile(path).bytes(),
  hasFile: async (path) => resolveFile(path).exists,
  async listFiles(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(({ name }) => `${path}/${name}`) : [];
  },
  async removeFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },
  getFileUri: async (path) => resolveFile(path).uri,
  async getFormDataFile(path, mimeType) {
    const { uri, name } = resolveFile(path);
    return { uri, name, type: mimeType };
  },
};
