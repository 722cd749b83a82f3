import { createCryptoStandIn } from '../../../dev/standIns/crypto';
import { unwrapKeyWithPassword, wrapKeyWithPassword, WrongPasswordError } from './passwordKeys';
import { KeyDestroyedError, SecretKey } from './secretKey';

const crypto = createCryptoStandIn();

async function wrapAndUnwrap(wrappingPassword, unwrappingPassword) {
  const key = await SecretKey.generateKey(crypto, 'vault');
  const wrapped = await wrapKeyWithPassword(crypto, key, wrappingPassword, 'slot');
  return {
    key,
    wrapped,
    unwrappedKey: await unwrapKeyWithPassword(crypto, 'vault', wrapped, unwrappingPassword, 'slot'),
  };
}

test('derives with 600,000 iterations', async () => {
  expect((await wrapAndUnwrap('password', 'password')).wrapped.kdf.iterationCount).toBe(600_000);
});

test('accepts the decomposed spelling of a password', async () => {
  const { key, unwrappedKey } = await wrapAndUnwrap('caf\u00e9', 'cafe\u0301');
  expect(unwrappedKey.exportKey()).toBe(key.exportKey());
});

test('does not trim a password', async () => {
  await expect(wrapAndUnwrap('password ', 'password')).rejects.toThrow(WrongPasswordError);
});

test('destroy overwrites the key bytes', async () => {
  const keyBytes = crypto.getRandomBytes(32);
  (await SecretKey.importKey(crypto, 'vault', keyBytes)).destroy();
  expect(keyBytes).toEqual(new Uint8Array(32));
});

test('a decryption in flight releases nothing after destroy', async () => {
  const key = await SecretKey.generateKey(crypto, 'vault');
  const pendingValue = key.decryptJson(await key.encryptJson('secret', 'data'), 'data');
  key.destroy();
  await expect(pendingValue).rejects.toThrow(KeyDestroyedError);
});
