import { hash } from 'node:crypto';

/** SHA-256, for values that are compared but must not be readable in the database. */
export function computeDigest(text: string): string {
  return hash('sha256', text, 'base64url');
}
