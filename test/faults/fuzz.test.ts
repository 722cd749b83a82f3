import fc from 'fast-check';

import { attachmentType } from '../../src/core/attachments/attachment';
import { readBackupContents } from '../../src/core/backup/backupContents';
import { createBackupKey } from '../../src/core/backup/backupExporter';
import { inspectBackupFile } from '../../src/core/backup/backupFile';
import { BackupImporter } from '../../src/core/backup/backupImporter';
import { BACKUP_VERSION, writeEnvelope } from '../../src/core/backup/envelope';
import { BackupFileError } from '../../src/core/backup/errors';
import { FrameWriter } from '../../src/core/backup/frames';
import { SegmentEncryptor } from '../../src/core/crypto/segmentedEncryption';
import { createMemorySource, withFileWriter } from '../../src/core/files/fileAccess';
import { ImportService } from '../../src/core/import/importService';
import { IntegrityService } from '../../src/core/integrity/integrityService';
import { otpParametersSchema } from '../../src/core/otp/otpAccount';
import { formatOtpLink, parseOtpLink } from '../../src/core/otp/otpLink';
import { OtpError } from '../../src/core/otp/otpParameters';
import { computeCode } from '../../src/core/otp/totp';
import { parseTransferLink } from '../../src/core/otp/transferLink';
import { ENTITY_TYPES } from '../../src/core/storage/entityTypes';
import { BACKUP_PASSWORD } from '../backupVault';
import { createAegisExport, createAndOtpExport, createTwoFasExport } from '../fixtures/codeExports';
import { createKeepNote } from '../fixtures/noteExports';
import { MIXED_BITWARDEN_EXPORT } from '../fixtures/passwordExports';
import { encodeContent } from '../fixtures/readImport';
import { encodeTransferPayload, formatTransferLink } from '../transferLinks';
import { launchApp, withUnlockedApp } from './testApp';
import { createFixtureDisk } from './vaultFixture';

// The tests beside each parser change single bytes. These check that what a parser accepts is usable.

const BOUNDARY_VALUES = [
  null,
  '',
  ' ',
  '\ud800',
  '__proto__',
  'x'.repeat(600),
  0,
  -1,
  0.5,
  2 ** 53,
  8.64e15,
  [],
  {},
];

let fixtureDisk;

beforeAll(async () => {
  fixtureDisk = await createFixtureDisk();
});

/** Generates copies of `json` in which one value, at any depth, is replaced or removed. */
function createJsonMutations(json, otherValues = []) {
  const text = JSON.stringify(json);
  let valueCount = 0;
  JSON.parse(text, (_, value) => ((valueCount += 1), value));
  const replacements = fc.constantFrom(undefined, ...BOUNDARY_VALUES, ...otherValues);
  // The root is visited last, and stays.
  return fc.noBias(fc.tuple(fc.nat(valueCount - 2), replacements)).map(([targetIndex, replacement]) => {
    let index = 0;
    return JSON.parse(text, (_, value) => (index++ === targetIndex ? replacement : value));
  });
}

/** Resolves to null when `operation` throws `errorClass`, and rejects with any other error. */
async function catchTypedError(errorClass, operation) {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof errorClass) return null;
    throw error;
  }
}

async function expectNoDamageAfterLaunch(disk) {
  await withUnlockedApp(disk, async (app) => {
    await app.getService(IntegrityService).scanVault();
    expect(app.store.getDamagedRecords()).toEqual([]);
  });
}

describe('links', () => {
  let app;

  beforeAll(async () => {
    app = await launchApp(new Map());
  });

  async function expectUsableAccount(account) {
    otpParametersSchema.parse(account);
    expect(await computeCode(app.ports.crypto, account, 1)).toHaveLength(account.digits);
    expect(parseOtpLink(formatOtpLink(account), { isImport: true }).secret).toBe(account.secret);
  }

  test('an otpauth link with inserted tokens gives a usable account or OtpError', () => {
    const parts =
      'otpauth://|totp|/|Site|:|user|?|secret=|JBSWY3DP|EHPK3PXP|&|digits=|6|&|period=|30|&|issuer=|Site'.split(
        '|',
      );
    const tokens = [...parts, ...'%|%00|%ff|%3A|=|#|+| |-1|0|1e3|A|&amp;|algorithm=|\ud800|😀|\n'.split('|')];
    const edits = fc.array(fc.tuple(fc.nat(parts.length), fc.nat(1), fc.constantFrom(...tokens)), {
      maxLength: 4,
    });
    return fc.assert(
      fc.asyncProperty(edits, fc.boolean(), async (editList, isImport) => {
        const editedParts = [...parts];
        for (const edit of editList) editedParts.splice(...edit);
        const account = await catchTypedError(OtpError, () =>
          parseOtpLink(editedParts.join(''), { isImport }),
        );
        if (account) await expectUsableAccount(account);
      }),
      { numRuns: 2000 },
    );
  });

  test('a transfer code with changed bytes gives usable accounts or OtpError', () => {
    const payload = encodeTransferPayload([
      { name: 'Site:me', issuer: 'Site' },
      { name: 'other', digits: 2 },
    ]);
    const edits = fc.array(fc.tuple(fc.nat(payload.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 });
    return fc.assert(
      fc.asyncProperty(edits, async (editList) => {
        const editedPayload = Buffer.from(payload);
        for (const [index, byte] of editList) editedPayload[index] = byte;
        const part = await catchTypedError(OtpError, () =>
          parseTransferLink(formatTransferLink(editedPayload)),
        );
        for (const account of part?.accounts ?? []) await expectUsableAccount(account);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('an authentic backup with malformed frames', () => {
  const URI = 'file:///temporary/backup';
  const fileLengthsById = new Map();
  let backupKey, intactFrames;

  /** Encrypts `frames` as a backup and reads it. Each file has its true length and holds zeros. */
  async function readFrames({ ports }, frames) {
    const header = {
      createdAt: '2027-01-10T00:00:00.000Z',
      kdf: backupKey.kdf,
      nonce: ports.crypto.getRandomBytes(12),
    };
    await withFileWriter(ports.fileSystem, URI, (file) =>
      writeEnvelope(ports.crypto, file, header, async (sink) => {
        const encryptor = new SegmentEncryptor(backupKey.key, header.nonce, sink);
        const writer = new FrameWriter(encryptor);
        await writer.writeJsonFrame({
          kind: 'manifest',
          version: BACKUP_VERSION,
          createdAt: header.createdAt,
        });
        for (const frame of frames) {
          await writer.writeJsonFrame(frame ?? null);
          if (frame?.kind !== 'file') continue;
          const bytes = new Uint8Array(fileLengthsById.get(frame.attachmentId) ?? 0);
          await writer.writeFileFrame(createMemorySource(bytes), bytes.length);
        }
        await encryptor.finishStream();
      }),
    );
    return readBackupContents(ports, { ...(await inspectBackupFile(ports, URI)), key: backupKey.key });
  }

  async function expectRefusalOrValidImport(frames, shouldMerge) {
    const disk = await withUnlockedApp(fixtureDisk, async (app) => {
      const contents = await catchTypedError(BackupFileError, () => readFrames(app, frames));
      if (!contents) return null;
      const importer = app.getService(BackupImporter);
      await (shouldMerge
        ? importer.mergeBackup(await importer.previewMerge(contents))
        : importer.replaceVault(contents));
      return app.disk;
    });
    if (disk) await expectNoDamageAfterLaunch(disk);
  }

  beforeAll(() =>
    withUnlockedApp(fixtureDisk, async (app) => {
      backupKey = await createBackupKey(app.ports.crypto, BACKUP_PASSWORD);
      intactFrames = [];
      for (const type of ENTITY_TYPES) {
        for await (const batch of app.store.scanRecords(type)) {
          const records = batch.map(({ record }) => ({ ...record, updatedAt: record.updatedAt + 1 }));
          intactFrames.push({ kind: 'records', type: type.name, records });
        }
      }
      for (const { id, fileName } of app.store.getSummaries(attachmentType)) {
        fileLengthsById.set(
          id,
          app.disk.get(app.ports.fileSystem.getFileUri('attachments', fileName)).length,
        );
        intactFrames.push({ kind: 'file', attachmentId: id });
      }
      intactFrames.push({ kind: 'end', omittedItems: [] });
      expect((await readFrames(app, intactFrames)).records.getRecords(attachmentType).size).toBe(4);
    }),
  );

  test('a replaced value is refused or imported whole', () => {
    const mutations = createJsonMutations(intactFrames, ['plain', 'locked', 'login', 'AAAA', 'media']);
    return fc.assert(fc.asyncProperty(mutations, fc.boolean(), expectRefusalOrValidImport), { numRuns: 200 });
  });

  test('a moved, repeated or missing frame is refused or imported whole', () => {
    const frameIndexes = fc.nat(intactFrames.length - 1);
    const mutations = fc
      .tuple(frameIndexes, fc.nat(1), fc.array(frameIndexes, { maxLength: 2 }))
      .map(([start, deletedCount, indexes]) => {
        const frames = [...intactFrames];
        frames.splice(start, deletedCount, ...indexes.map((index) => intactFrames[index]));
        return frames;
      });
    return fc.assert(fc.asyncProperty(mutations, fc.boolean(), expectRefusalOrValidImport), { numRuns: 50 });
  });
});

test.each([
  ['bitwarden.json', MIXED_BITWARDEN_EXPORT],
  ['aegis.json', createAegisExport()],
  ['codes.2fas', createTwoFasExport()],
  ['andotp.json', createAndOtpExport()],
  ['keep.json', createKeepNote({ listContent: [{ text: 'a' }], labels: [{ name: 'b' }] })],
])('whatever is accepted of %s with a replaced value can be stored', async (name, content) => {
  const disk = await withUnlockedApp(fixtureDisk, async (app) => {
    const imports = app.getService(ImportService);
    const mutations = createJsonMutations(JSON.parse(Buffer.from(encodeContent(content)).toString()));
    await fc.assert(
      fc.asyncProperty(mutations, async (json) => {
        app.ports.documents.chooseFiles = async () => [{ name, bytes: encodeContent(json) }];
        const [{ items = [] }] = await imports.parseDocuments(await imports.pickDocuments());
        const storableItems = items.filter(({ kind }) => kind !== 'unsupported');
        await imports.createPlan(items);
        await imports.commitItems(storableItems, { getCategoryName: ({ id }) => id });
      }),
      { numRuns: 80 },
    );
    return app.disk;
  });
  await expectNoDamageAfterLaunch(disk);
});
