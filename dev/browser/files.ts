import { createStore, del, get, keys, set } from 'idb-keyval';

import type { Files, OutgoingFile, PickedFile } from '@/device/files';

const store = createStore('waypurse-files', 'files');

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function showFileChooser(mimeTypes: readonly string[] = []): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** A download stands in for the share sheet and for the system's viewer. */
async function downloadFile({ name, mimeType, chunks }: OutgoingFile): Promise<void> {
  const parts = [];
  for await (const chunk of chunks) parts.push(chunk.slice());
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) throw new Error(`No file exists at "${path}"`);
  return blob;
}

export const files: Files = {
  pickFile: showFileChooser,
  pickPhoto: () => showFileChooser(['image/*']),
  shareFile: downloadFile,
  openFile: downloadFile,
  clearTemporaryFiles: async () => {},
  writeFile: (path, content) => set(path, new Blob([content.slice()]), store),
  readFile: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  hasFile: async (path) => (await get(path, store)) !== undefined,
  listFiles: async (directory) =>
    (await keys<string>(store)).filter((path) => path.startsWith(`${directory}/`)),
  removeFile: (path) => del(path, store),
  getFileUri: async (path) => URL.createObjectURL(await readBlob(path)),
  getFormDataFile: readBlob,
};
