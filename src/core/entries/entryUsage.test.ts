import { createLogin, createOtpAccount, putRecords } from '../../../test/records';
import { createTestVault, restartTestVault } from '../../../test/testVault';
import { otpAccountType } from '../otp/otpAccount';
import { TrashService } from '../trash/trashService';
import { entryType } from './entry';
import { CODE_OFFER_TIMEOUT_MS, EntryUsage, MAX_RECENT_ID_COUNT } from './entryUsage';

async function createUsage() {
  const context = await createTestVault();
  await putRecords(context.store, otpAccountType, [createOtpAccount({ id: 'account' })]);
  await putRecords(context.store, entryType, [
    createLogin({ id: 'linked', title: 'Linked', otpAccountId: 'account' }),
    createLogin({ id: 'unlinked' }),
  ]);
  return { ...context, usage: context.vault.getService(EntryUsage) };
}

describe('recent use', () => {
  test('lists each entry once, most recent first', async () => {
    const { usage } = await createUsage();
    for (const id of ['linked', 'unlinked', 'linked']) await usage.recordUse(id, 'other');
    expect(usage.getRecentIds()).toEqual(['linked', 'unlinked']);
  });

  test('is bounded', async () => {
    const { usage } = await createUsage();
    for (let index = 0; index <= MAX_RECENT_ID_COUNT; index += 1)
      await usage.recordUse(`id-${index}`, 'other');
    expect(usage.getRecentIds()).toHaveLength(MAX_RECENT_ID_COUNT);
  });

  test('does not write the entry', async () => {
    const { usage, store } = await createUsage();
    const summaries = store.getSummaries(entryType);
    await usage.recordUse('linked', 'password');
    expect(store.getSummaries(entryType)).toBe(summaries);
  });
});

describe('code offer', () => {
  const expectedOffer = { title: 'Linked', accountId: 'account' };

  test('is made once', async () => {
    const { usage } = await createUsage();
    await usage.recordUse('linked', 'password');
    expect([await usage.takeCodeOffer(), await usage.takeCodeOffer()]).toEqual([expectedOffer, null]);
  });

  test('survives a restart', async () => {
    const { usage, ports } = await createUsage();
    await usage.recordUse('linked', 'password');
    const { vault } = await restartTestVault(ports);
    expect(await vault.getService(EntryUsage).takeCodeOffer()).toEqual(expectedOffer);
  });

  test('is not made for a username', async () => {
    const { usage } = await createUsage();
    await usage.recordUse('linked', 'other');
    expect(await usage.takeCodeOffer()).toBeNull();
  });

  test.each([
    ['the timeout', ({ ports }) => ports.clock.advanceTime(CODE_OFFER_TIMEOUT_MS + 1)],
    ['copying the code', ({ usage }) => usage.recordUse('linked', 'code')],
    ['copying another password', ({ usage }) => usage.recordUse('unlinked', 'password')],
    [
      'trashing the account',
      ({ vault }) => vault.getService(TrashService).moveToTrash('otpAccount', ['account']),
    ],
    ['trashing the login', ({ vault }) => vault.getService(TrashService).moveToTrash('entry', ['linked'])],
  ])('ends after %s', async (_, endOffer) => {
    const context = await createUsage();
    await context.usage.recordUse('linked', 'password');
    await endOffer(context);
    expect(await context.usage.takeCodeOffer()).toBeNull();
  });
});
