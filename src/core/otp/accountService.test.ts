import fc from 'fast-check';
import jsQR from 'jsqr';

import { createOtpAccount, putRecords } from '../../../test/records';
import { createTestVault, executeSql, restartTestVault } from '../../../test/testVault';
import { encodeAccountQrCode } from './accountQrCode';
import { AccountService, sortActiveAccounts } from './accountService';
import { otpAccountType } from './otpAccount';
import { parseOtpLink } from './otpLink';
import { createOtpParameters } from './otpParameters';

function createParameters(issuer) {
  return createOtpParameters({ issuer, secret: 'JBSWY3DPEHPK3PXP' });
}

async function createService(storedAccounts = []) {
  const context = await createTestVault();
  await putRecords(context.store, otpAccountType, storedAccounts.map(createOtpAccount));
  return { ...context, service: context.vault.getService(AccountService) };
}

function getIssuers(store) {
  return sortActiveAccounts(store.getSummaries(otpAccountType)).map(({ issuer }) => issuer);
}

test('appends accounts in their given order, durably', async () => {
  const { service, ports } = await createService([{ issuer: 'Stored', sortOrder: 9 }]);
  await service.addAccounts(['Zeta', 'Alpha'].map(createParameters));
  expect(getIssuers((await restartTestVault(ports)).store)).toEqual(['Stored', 'Zeta', 'Alpha']);
});

test('adds a repeated account once, even from concurrent calls', async () => {
  const { service, store } = await createService();
  const account = createParameters('Site');
  await Promise.all([service.addAccounts([account, account]), service.addAccounts([account])]);
  expect(getIssuers(store)).toEqual(['Site']);
});

test('adds an account whose only copy is in the trash', async () => {
  const account = createParameters('Site');
  const { service } = await createService([{ ...account, deletedAt: Date.now() }]);
  expect(await service.addAccounts([account])).toBe(1);
});

test('adds an account whose only copy is damaged', async () => {
  const account = createParameters('Site');
  const { ports } = await createService([{ ...account, id: 'damaged' }]);
  await executeSql(ports, "UPDATE records SET ciphertext = zeroblob(64) WHERE id = 'damaged'");
  const { vault } = await restartTestVault(ports);
  expect(await vault.getService(AccountService).addAccounts([account])).toBe(1);
});

test('an update keeps the secret', async () => {
  const { service, store } = await createService([{ id: 'stored', secret: 'MFRGG' }]);
  await service.updateAccount('stored', createParameters('Renamed'));
  expect(await store.getRecord(otpAccountType, 'stored')).toMatchObject({
    issuer: 'Renamed',
    secret: 'MFRGG',
  });
});

test('moves behave like moves in an array, also among equal sort orders', async () => {
  const issuers = [...'abcde'];
  const { service, store } = await createService();
  const moves = fc.array(fc.tuple(fc.constantFrom(...issuers), fc.nat(4)), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(moves, async (moveList) => {
      await putRecords(
        store,
        otpAccountType,
        issuers.map((id, createdAt) => createOtpAccount({ id, issuer: id, createdAt })),
      );
      let expectedIssuers = issuers;
      for (const [id, targetIndex] of moveList) {
        await service.moveAccount(id, targetIndex);
        expectedIssuers = expectedIssuers.filter((issuer) => issuer !== id).toSpliced(targetIndex, 0, id);
      }
      expect(getIssuers(store)).toEqual(expectedIssuers);
    }),
    { numRuns: 30 },
  );
});

test('sorts by name without regard to case or accents', async () => {
  const accounts = ['zoo', 'Étoile', 'apple'].map((issuer, sortOrder) => ({ issuer, sortOrder }));
  const { service, store } = await createService(accounts);
  await service.sortAccountsByName();
  expect(getIssuers(store)).toEqual(['apple', 'Étoile', 'zoo']);
});

describe('encodeAccountQrCode', () => {
  const PIXELS_PER_MODULE = 4;

  function decodeModules(modules) {
    const size = modules.length * PIXELS_PER_MODULE;
    const pixels = modules.flatMap((row) => {
      const pixelRow = row.flatMap((isDark) => Array(4 * PIXELS_PER_MODULE).fill(isDark ? 0 : 255));
      return Array(PIXELS_PER_MODULE).fill(pixelRow).flat();
    });
    return parseOtpLink(jsQR(Uint8ClampedArray.from(pixels), size, size).data);
  }

  test('decodes to the same account', () => {
    const account = { ...createParameters('Café: Nord'), label: 'zoë', digits: 8 };
    expect(decodeModules(encodeAccountQrCode(account))).toEqual(account);
  });

  test('keeps the secret when the names exceed the capacity of a QR code', () => {
    const account = { ...createParameters('🔑'.repeat(500)), label: '🔒'.repeat(500) };
    expect(decodeModules(encodeAccountQrCode(account)).secret).toBe(account.secret);
  });
});
