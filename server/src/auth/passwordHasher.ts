import { hash, verify } from '@node-rs/argon2';

export interface PasswordHasher {
  hashPassword(password: string): Promise<string>;
  verifyPassword(passwordHash: string, password: string): Promise<boolean>;
}

/** Argon2id. NFKC makes an accented password match whichever way a keyboard composes it. */
export const argon2PasswordHasher: PasswordHasher = {
  hashPassword: (password) => hash(password.normalize('NFKC'), { memoryCost: 19_456, timeCost: 2 }),
  verifyPassword: (passwordHash, password) => verify(passwordHash, password.normalize('NFKC')),
};
