import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Creates an empty directory that is removed when this process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'waypurse-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
