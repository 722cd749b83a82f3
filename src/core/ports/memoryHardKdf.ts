import type { Bytes } from './crypto';

export interface Argon2Parameters {
  variant: 'argon2d' | 'argon2id';
  version: 0x10 | 0x13;
  password: Bytes;
  salt: Bytes;
  iterationCount: number;
  memoryKib: number;
  parallelism: number;
  outputLength: number;
}

export interface ScryptParameters {
  password: Bytes;
  salt: Bytes;
  cost: number;
  blockSize: number;
  parallelism: number;
  outputLength: number;
}

/** Key derivation functions used by other apps' exports. The caller limits the cost parameters. */
export interface MemoryHardKdfPort {
  deriveArgon2(parameters: Argon2Parameters): Promise<Bytes>;
  deriveScrypt(parameters: ScryptParameters): Promise<Bytes>;
}
