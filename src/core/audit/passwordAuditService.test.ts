import { createCard, createIdentity, createLogin, putRecords } from '../../../test/records';
import { createTestVault, executeSql, restartTestVault } from '../../../test/testVault';
import { entryType } from '../entries/entry';
import { TrashService } from '../trash/trashService';
import { listExpiryFindings, listPasswordFindings } from './auditReport';
import { entryAuditType } from './entryAudit';
import { PasswordAuditService } from './passwordAuditService';

const STRONG_PASSWORD = 'tK7#vq2Rm!xW9pLd';
const OTHER_STRONG_PASSWORD = 'Zr4$mB8wq!Hn2xTe';
const WEAK_PASSWORD = 'password1';

let ports, session, vault, store, audit;

async function getReport() {
  await audit.auditEntries();
  return audit.state.getState().report;
}

async function getFindings() {
  return listPasswordFindings(await getReport()).map(({ kind, entry }) => `${kind}: ${entry.title}`);
}

async function restartApp() {
  ({ session, vault, store } = await restartTestVault(ports));
  audit = vault.getService(PasswordAuditService);
}

const putEntries = (entries) => putRecords(store, entryType, entries);

beforeEach(async () => {
  ({ ports, session, vault, store } = await createTestVault());
  audit = vault.getService(PasswordAuditService);
});

test('lists reused and weak passwords', async () => {
  await putEntries([
    createLogin({ title: 'B', password: STRONG_PASSWORD }),
    createLogin({ title: 'A', password: STRONG_PASSWORD }),
    createLogin({ title: 'C', password: WEAK_PASSWORD }),
    createLogin({ title: 'D', password: OTHER_STRONG_PASSWORD }),
  ]);
  expect(await getFindings()).toEqual(['reused: A', 'reused: B', 'weak: C']);
});

test('scores the share of passwords that are neither weak nor reused', async () => {
  const passwords = [WEAK_PASSWORD, WEAK_PASSWORD, STRONG_PASSWORD, '', ''];
  await putEntries(passwords.map((password) => createLogin({ password })));
  expect(await getReport()).toMatchObject({ passwordCount: 3, healthyCount: 1, healthScore: 33 });
});

test('ignores a trashed login', async () => {
  const trashedLogin = createLogin();
  await putEntries([createLogin(), trashedLogin]);
  await getReport();
  await vault.getService(TrashService).moveToTrash('entry', [trashedLogin.id]);
  expect(await getFindings()).toEqual([]);
});

test('deletes the audit of a purged entry', async () => {
  const login = createLogin();
  await putEntries([login]);
  await getReport();
  await vault.getService(TrashService).purgeItems({ entry: [login.id] });
  await getReport();
  expect(store.getSummaries(entryAuditType)).toEqual([]);
});

test('audits a saved login without being asked', async () => {
  const auditedReport = new Promise((resolve) =>
    audit.state.subscribe(({ report }) => report?.auditedCount === 1 && resolve(report)),
  );
  await putEntries([createLogin({ password: WEAK_PASSWORD })]);
  expect((await auditedReport).healthScore).toBe(0);
});

test('notices an imported password with an unchanged updatedAt, even when a lock follows at once', async () => {
  const login = createLogin({ title: 'A' });
  await putEntries([login]);
  await getReport();
  await putEntries([{ ...login, password: WEAK_PASSWORD }]);
  await session.lockVault();
  await restartApp();
  expect(await getFindings()).toEqual(['weak: A']);
});

test('discards the audit of an entry that was replaced while it was being read', async () => {
  const login = createLogin({ title: 'A' });
  const { computeHmac } = ports.crypto;
  jest.spyOn(ports.crypto, 'computeHmac').mockImplementationOnce(async (...parameters) => {
    await putEntries([{ ...login, password: WEAK_PASSWORD }]);
    return computeHmac(...parameters);
  });
  await putEntries([login]);
  expect(await getFindings()).toEqual(['weak: A']);
});

test('reports from stored audits after a restart, decrypting no entry', async () => {
  await putEntries([createLogin({ password: WEAK_PASSWORD }), createCard()]);
  await getReport();
  await restartApp();
  const findSpy = jest.spyOn(store, 'findRecord');
  expect(await getReport()).toMatchObject({ healthScore: 0, datedEntries: [{ expiryDate: '2039-08-31' }] });
  expect(findSpy.mock.calls.filter(([type]) => type === entryType)).toEqual([]);
});

test('audits more entries than one batch holds', async () => {
  await putEntries(Array.from({ length: 600 }, () => createLogin()));
  expect(await getReport()).toMatchObject({ passwordCount: 600, pendingCount: 0 });
});

test('finishes despite a damaged entry', async () => {
  const damagedLogin = createLogin();
  await putEntries([damagedLogin, createLogin()]);
  await getReport();
  await executeSql(ports, "DELETE FROM records WHERE type = 'auditDigestKey'");
  await executeSql(ports, "UPDATE records SET ciphertext = x'00' WHERE type = 'entry' AND id = ?", [
    damagedLogin.id,
  ]);
  await restartApp();
  expect(await getReport()).toMatchObject({ passwordCount: 1, pendingCount: 0 });
});

test('still finds reuse after the digest key is damaged', async () => {
  await putEntries([createLogin({ title: 'A' })]);
  await getReport();
  await executeSql(ports, "UPDATE records SET ciphertext = x'00' WHERE type = 'auditDigestKey'");
  await restartApp();
  await putEntries([createLogin({ title: 'B' })]);
  expect(await getFindings()).toEqual(['reused: A', 'reused: B']);
});

test('gives one password different digests in two vaults', async () => {
  const otherVault = (await createTestVault()).vault;
  const digests = [];
  for (const currentVault of [vault, otherVault]) {
    await putRecords(currentVault.store, entryType, [createLogin()]);
    await currentVault.getService(PasswordAuditService).auditEntries();
    digests.push(currentVault.store.getSummaries(entryAuditType)[0].password.digest);
  }
  expect(digests[0]).not.toBe(digests[1]);
});

test('reports a full disk and recovers', async () => {
  await putEntries([createLogin()]);
  ports.database.isDiskFull = true;
  await audit.auditEntries();
  expect(audit.state.getState().hasFailed).toBe(true);
  ports.database.isDiskFull = false;
  await audit.auditEntries();
  expect(audit.state.getState()).toMatchObject({ hasFailed: false, report: { healthScore: 100 } });
});

test('drops the report at lock', async () => {
  await putEntries([createLogin()]);
  await getReport();
  await session.lockVault();
  expect(audit.state.getState().report).toBeNull();
});

test('lists expired and expiring entries, earliest first', async () => {
  await putEntries([
    createIdentity({ title: 'Passport', expiryDate: '2027-03-01' }),
    createCard({ title: 'Old card', expiryMonth: 12, expiryYear: 2026 }),
    createCard({ title: 'New card' }),
  ]);
  const findings = listExpiryFindings(await getReport(), new Date('2027-01-10T12:00').getTime());
  expect(findings.map(({ kind, entry }) => `${kind}: ${entry.title}`)).toEqual([
    'expired: Old card',
    'expiring: Passport',
  ]);
});

describe('judgePassword', () => {
  const login = createLogin({ title: 'A', password: STRONG_PASSWORD });

  beforeEach(async () => {
    await putEntries([login]);
    await getReport();
  });

  test('does not count a login as reusing its own password', async () => {
    expect(await audit.judgePassword(login.id, STRONG_PASSWORD)).toEqual({
      score: 4,
      reuse: null,
      isReuseKnown: true,
    });
  });

  test('names the login that already has an unsaved password', async () => {
    const { reuse } = await audit.judgePassword(null, STRONG_PASSWORD);
    expect(reuse).toMatchObject({ otherEntry: { title: 'A' }, additionalCount: 0 });
  });
});
