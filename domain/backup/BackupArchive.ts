import { strFromU8, type UnzipFileInfo, unzipSync } from 'fflate';

import { parseInstant } from '../calendar/instant';
import { MAX_FILE_BYTES } from '../records/tables/files';
import { isPlainObject } from '../records/validation';
import { BackupError } from './BackupError';
import { BACKUP_VERSION, type Manifest, MANIFEST_ENTRY_NAME, MAX_BACKUP_BYTES } from './format';

// Each extraction scans the zip's whole directory, so small entries are extracted together.
const BATCH_BYTES = 512 * 1024;

/** Reads the zip's directory, and extracts nothing. */
function readEntrySizes(zip: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  function recordSize({ name, size, originalSize }: UnzipFileInfo): boolean {
    // A corrupt directory can declare billions of entries, all of which read as the same name.
    if (sizes.has(name)) throw new Error(`Duplicate zip entry "${name}"`);
    sizes.set(name, Math.max(size, originalSize));
    return false;
  }
  try {
    unzipSync(zip, { filter: recordSize });
  } catch {
    const hasZipSignature = strFromU8(zip.subarray(0, 2), true) === 'PK';
    throw new BackupError(hasZipSignature ? 'damaged' : 'not_a_backup');
  }
  return sizes;
}

export function parseJsonEntry(content: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(content));
  } catch {
    throw new BackupError('damaged');
  }
}

function parseManifest(input: unknown): Manifest {
  if (!isPlainObject(input) || typeof input.version !== 'number') throw new BackupError('damaged');
  if (input.version > BACKUP_VERSION) throw new BackupError('newer_version');
  const createdAt = typeof input.createdAt === 'string' ? parseInstant(input.createdAt) : null;
  if (!createdAt || !isPlainObject(input.checksums)) throw new BackupError('damaged');
  return { version: input.version, createdAt, checksums: input.checksums as Manifest['checksums'] };
}

/** An untrusted zip that has a manifest. Its methods throw a BackupError for any fault in it. */
export class BackupArchive {
  readonly manifest: Manifest;
  private readonly entrySizes: Map<string, number>;
  /** A backup that was extracted and zipped again has its entries in a top-level directory. */
  private readonly prefix: string;

  constructor(private readonly zip: Uint8Array) {
    this.entrySizes = readEntrySizes(zip);
    const manifestPath = [...this.entrySizes.keys()].find(
      (path) => path.split('/').at(-1) === MANIFEST_ENTRY_NAME,
    );
    if (manifestPath === undefined) throw new BackupError('not_a_backup');
    this.prefix = manifestPath.slice(0, -MANIFEST_ENTRY_NAME.length);
    const getContent = this.extractEntries([MANIFEST_ENTRY_NAME]);
    this.manifest = parseManifest(parseJsonEntry(getContent(MANIFEST_ENTRY_NAME)));
    if (this.sumSizes(this.listNames('')) > MAX_BACKUP_BYTES) throw new BackupError('too_large');
  }

  /** The entries in `directory` that the manifest lists. */
  listNames(directory: string): string[] {
    return Object.keys(this.manifest.checksums).filter((name) => name.startsWith(directory));
  }

  sumSizes(names: readonly string[]): number {
    return names.reduce((total, name) => total + this.getSize(name), 0);
  }

  /** Yields each item with its entry's content, in batches of about `batchBytes`. */
  *readBatches<Item>(
    items: readonly Item[],
    getName: (item: Item) => string,
    batchBytes = BATCH_BYTES,
  ): Generator<[item: Item, content: Uint8Array][]> {
    let batch: Item[] = [];
    let byteCount = 0;
    for (const [index, item] of items.entries()) {
      batch.push(item);
      byteCount += this.getSize(getName(item));
      if (byteCount < batchBytes && index < items.length - 1) continue;
      const getContent = this.extractEntries(batch.map(getName));
      yield batch.map((member) => [member, getContent(getName(member))]);
      batch = [];
      byteCount = 0;
    }
  }

  private getSize(name: string): number {
    const size = this.entrySizes.get(this.prefix + name);
    if (size === undefined) throw new BackupError('damaged');
    return size;
  }

  /** fflate allocates an entry's declared size and no more, so checking that bounds memory. */
  private extractEntries(names: readonly string[]): (name: string) => Uint8Array {
    if (names.some((name) => this.getSize(name) > MAX_FILE_BYTES)) throw new BackupError('damaged');
    const paths = new Set(names.map((name) => this.prefix + name));
    try {
      const contents = unzipSync(this.zip, { filter: ({ name }) => paths.has(name) });
      return (name) => contents[this.prefix + name] as Uint8Array;
    } catch {
      throw new BackupError('damaged');
    }
  }
}
