import { argon2, scrypt } from 'react-native-quick-crypto';

import { createCryptoAdapter } from './crypto';
import { createMemoryHardKdfAdapter } from './memoryHardKdf';

// react-native-quick-crypto follows Node's API, so Node's own implementation stands behind the calls.
jest.mock('react-native-quick-crypto', () => {
  const { webcrypto, scrypt: nodeScrypt } = require('node:crypto');
  return {
    __esModule: true,
    default: webcrypto,
    ab2str: (buffer, encoding, start, end) => Buffer.from(buffer).toString(encoding, start, end),
    scrypt: jest.fn(nodeScrypt),
    argon2: jest.fn(),
  };
});
jest.mock('react-native-quick-base64', () => require('base64-js'));

const encodeText = (text) => Uint8Array.from(Buffer.from(text));
const toHex = (bytes) => Buffer.from(bytes).toString('hex');
const kdfInput = {
  password: encodeText('password'),
  salt: encodeText('salt'),
  parallelism: 1,
  outputLength: 32,
};

test('matches the RFC 7914 vector for PBKDF2-SHA256', async () => {
  const parameters = {
    password: encodeText('passwd'),
    salt: encodeText('salt'),
    iterationCount: 1,
    hash: 'SHA-256',
    outputLength: 8,
  };
  expect(toHex(await createCryptoAdapter().derivePbkdf2(parameters))).toBe('55ac046e56e3089f');
});

test('rejects an empty HMAC key', async () => {
  await expect(createCryptoAdapter().computeHmac('SHA-1', new Uint8Array(), encodeText('a'))).rejects.toThrow(
    'must not be empty',
  );
});

test('decodes only the bytes of a view', () => {
  expect(createCryptoAdapter().decodeUtf8(encodeText('[café]').subarray(1, -1))).toBe('café');
});

test('allows scrypt the memory that the parameters of Aegis need', async () => {
  const key = await createMemoryHardKdfAdapter().deriveScrypt({ ...kdfInput, cost: 32_768, blockSize: 8 });
  expect(key).toHaveLength(32);
});

test('rejects when scrypt reports an error', async () => {
  scrypt.mockImplementationOnce((...callArguments) => callArguments.at(-1)(new Error('out of memory')));
  await expect(
    createMemoryHardKdfAdapter().deriveScrypt({ ...kdfInput, cost: 2, blockSize: 8 }),
  ).rejects.toThrow('out of memory');
});

test('passes the Argon2 parameters under their native names', async () => {
  argon2.mockImplementationOnce((variant, parameters, callback) => callback(null, [1]));
  await createMemoryHardKdfAdapter().deriveArgon2({
    ...kdfInput,
    variant: 'argon2d',
    version: 0x13,
    iterationCount: 3,
    memoryKib: 64,
  });
  expect(argon2).toHaveBeenCalledWith(
    'argon2d',
    {
      message: kdfInput.password,
      nonce: kdfInput.salt,
      version: 0x13,
      passes: 3,
      memory: 64,
      parallelism: 1,
      tagLength: 32,
    },
    expect.any(Function),
  );
});
