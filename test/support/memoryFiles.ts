import type { Files, OutgoingFile, PickedFile } from '@/device/files';

async function collectFile({ name, mimeType, chunks }: OutgoingFile) {
  const parts = [];
  for await (const chunk of chunks) parts.push(Buffer.from(chunk));
  return { name, mimeType, content: Buffer.concat(parts) };
}

class MemoryFiles implements Files {
  readonly storedFiles = new Map<string, Uint8Array>();
  readonly sharedFiles = [];
  readonly openedFiles = [];
  private nextSelection: PickedFile | null = null;

  /** Sets what the next picker returns. Without it, a picker is cancelled. */
  selectNextFile(name: string, content: Uint8Array | string) {
    const bytes = new Uint8Array(Buffer.from(content));
    this.nextSelection = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  }

  async pickFile() {
    const selection = this.nextSelection;
    this.nextSelection = null;
    return selection;
  }

  pickPhoto() {
    return this.pickFile();
  }

  async shareFile(file: OutgoingFile) {
    this.sharedFiles.push(await collectFile(file));
  }

  async openFile(file: OutgoingFile) {
    this.openedFiles.push(await collectFile(file));
  }

  async clearTemporaryFiles() {}

  async writeFile(path: string, content: Uint8Array) {
    this.storedFiles.set(path, new Uint8Array(content));
  }

  async readFile(path: string) {
    const content = this.storedFiles.get(path);
    if (!content) throw new Error(`No file exists at "${path}"`);
    return content;
  }

  async hasFile(path: string) {
    return this.storedFiles.has(path);
  }

  async listFiles(directory: string) {
    return [...this.storedFiles.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async removeFile(path: string) {
    this.storedFiles.delete(path);
  }

  async getFileUri(path: string) {
    return `file:///${path}`;
  }

  async getFormDataFile(path: string, mimeType: string) {
    return new Blob([await this.readFile(path)], { type: mimeType });
  }
}

export function createMemoryFiles() {
  return new MemoryFiles();
}
