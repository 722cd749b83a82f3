import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { addSampleAccounts } from '../../../dev/sampleVault/accounts';
import { addSampleEntries } from '../../../dev/sampleVault/entries';
import { readImport } from '../../../test/fixtures/readImport';
import {
  createCard,
  createFolder,
  createIdentity,
  createLogin,
  createNote,
  createOtpAccount,
  putRecords,
} from '../../../test/records';
import { createTestVault, executeSql, restartTestVault } from '../../../test/testVault';
import { CancelledError } from '../async/cancellation';
import { createYielder } from '../async/timeSlicing';
import { attachmentType } from '../attachments/attachment';
import { AttachmentFiles } from '../attachments/attachmentFiles';
import { DOCUMENT_TYPES, entryType } from '../entries/entry';
import { createMemorySource } from '../files/fileAccess';
import { createImportPlan } from '../import/importPlan';
import { folderType } from '../notes/folder';
import { NOTE_COLORS, noteType } from '../notes/note';
import { createMediaNode } from '../notes/richText';
import { OTP_ALGORITHMS, otpAccountType } from '../otp/otpAccount';
import { EXPORT_KINDS, ExportService } from './exportService';

const MEDIA_BYTES = Uint8Array.from({ length: 2_500_000 }, (_, index) => index % 251);
const getCategoryName = ({ id, name }) => name ?? id;

async function exportAndImport({ vault, ports }, kind) {
  const file = await vault.getService(ExportService).exportItems(kind, { getCategoryName });
  const bytes = await ports.fileSystem.readFile(ports.fileSystem.getFileUri('temporary', file.fileName));
  return { ...file, bytes, items: await readImport(file.fileName, bytes) };
}

async function putNoteWithMedia({ vault }, overrides = {}) {
  const files = vault.getService(AttachmentFiles);
  return files.withLease(async () => {
    const { key, ...file } = await files.encryptToFile(createMemorySource(MEDIA_BYTES));
    const media = [
      {
        attachmentId: 'clip',
        key,
        kind: 'video',
        mimeType: 'video/mp4',
        width: null,
        height: null,
        thumbnail: null,
      },
    ];
    const document = { type: 'doc', content: [createMediaNode('clip')] };
    const note = createNote({ ...overrides, body: { content: { document, media } } });
    await putRecords(vault.store, attachmentType, [
      { ...file, id: 'clip', noteId: note.id, createdAt: 1, updatedAt: 1 },
    ]);
    await putRecords(vault.store, noteType, [note]);
    return files.getUri(file.fileName);
  });
}

describe('round trip', () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary-ascii' }));
  const name = text.map((value) => value.trim()).filter(Boolean);
  const createRecordArbitrary = (createRecord, fields) =>
    fc.record(fields).map((values) => createRecord({ ...values, id: 'only' }));
  let context;
  beforeAll(async () => {
    context = await createTestVault();
  });

  async function assertRoundTrip(kind, type, recordArbitrary, getExpectedItem) {
    await fc.assert(
      fc.asyncProperty(recordArbitrary, async (record) => {
        await putRecords(context.store, type, [record]);
        expect((await exportAndImport(context, kind)).items).toMatchObject([getExpectedItem(record)]);
      }),
    );
  }

  const entryFields = {
    title: name,
    notes: text,
    isFavorite: fc.boolean(),
    categoryId: fc.constantFrom(null, 'work'),
    customFields: fc.array(fc.record({ name: text, value: text, isHidden: fc.boolean() }), { maxLength: 2 }),
  };
  const passwordHistory = fc
    .array(name, { maxLength: 2 })
    .map((passwords) =>
      passwords.map((password, index) => ({ password, replacedAt: 1_600_000_000_000 - index })),
    );

  test.each([
    ['login', createLogin, { username: text, password: text, url: text, passwordHistory }],
    [
      'card',
      createCard,
      {
        holder: text,
        securityCode: text,
        expiryMonth: fc.option(fc.integer({ min: 1, max: 12 })),
        expiryYear: fc.option(fc.integer({ min: 2000, max: 2099 })),
      },
    ],
    [
      'identity',
      createIdentity,
      {
        documentType: fc.constantFrom(...DOCUMENT_TYPES),
        fullName: text,
        documentNumber: text,
        issuer: text,
        expiryDate: fc.constantFrom(null, '2031-02-03'),
      },
    ],
  ])('any %s imports back unchanged', (_, createEntry, fields) =>
    assertRoundTrip(
      'passwords',
      entryType,
      createRecordArbitrary(createEntry, { ...entryFields, ...fields }),
      ({ id, type, categoryId, deletedAt, otpAccountId, ...entry }) => ({
        ...entry,
        kind: type,
        categoryName: categoryId,
      }),
    ),
  );

  test('any code imports back unchanged', () => {
    const optionalName = fc.oneof(fc.constant(''), name);
    const fields = {
      issuer: optionalName,
      label: optionalName,
      secret: fc.stringMatching(/^[A-Z2-7]{8,64}$/),
      algorithm: fc.constantFrom(...OTP_ALGORITHMS),
      digits: fc.constantFrom(6, 8),
      period: fc.integer({ min: 1, max: 300 }),
    };
    return assertRoundTrip(
      'codes',
      otpAccountType,
      createRecordArbitrary(createOtpAccount, fields),
      ({ id, createdAt, updatedAt, deletedAt, sortOrder, ...account }) => account,
    );
  });

  test('the title, colour, pin and dates of any note import back unchanged', () => {
    const fields = { title: text, color: fc.constantFrom(...NOTE_COLORS), isPinned: fc.boolean() };
    return assertRoundTrip(
      'notes',
      noteType,
      createRecordArbitrary(createNote, fields),
      ({ id, deletedAt, folderId, lock, body, ...note }) => ({ ...note, ...body.content, folderName: null }),
    );
  });
});

describe('in a new vault', () => {
  let context;
  beforeEach(async () => {
    context = await createTestVault();
  });

  test.each(EXPORT_KINDS)('importing exported %s into the same vault adds nothing', async (kind) => {
    await addSampleAccounts(context.vault, context.ports);
    await addSampleEntries(context.vault, context.ports);
    await putRecords(context.store, noteType, [createNote()]);
    await putNoteWithMedia(context);
    const { items, itemCount } = await exportAndImport(context, kind);
    const plan = await createImportPlan(context.vault, context.ports.crypto, items, createYielder());
    expect(plan).toMatchObject({ newItems: [], leftOut: [], duplicates: { length: itemCount } });
    expect(itemCount).toBeGreaterThan(1);
  });

  test('a login carries its linked code', async () => {
    await putRecords(context.store, otpAccountType, [createOtpAccount({ id: 'code', issuer: 'Linked' })]);
    await putRecords(context.store, entryType, [createLogin({ otpAccountId: 'code' })]);
    expect((await exportAndImport(context, 'passwords')).items).toMatchObject([
      { otp: { issuer: 'Linked', secret: 'JBSWY3DPEHPK3PXP' } },
    ]);
  });

  test('the trash stays out of the file', async () => {
    await putRecords(context.store, otpAccountType, [createOtpAccount({ id: 'code', deletedAt: 1 })]);
    await putRecords(context.store, entryType, [
      createLogin({ otpAccountId: 'code' }),
      createLogin({ deletedAt: 1 }),
    ]);
    expect((await exportAndImport(context, 'passwords')).items).toMatchObject([{ otp: null }]);
  });

  test('a video imports back byte for byte, in its folder', async () => {
    await putRecords(context.store, folderType, [createFolder({ id: 'folder', name: '../a/b' })]);
    await putNoteWithMedia(context, { folderId: 'folder' });
    const { items } = await exportAndImport(context, 'notes');
    expect(items).toMatchObject([{ folderName: '../a/b', media: [{ mimeType: 'video/mp4' }] }]);
    expect(Buffer.from(await items[0].media[0].readBytes()).equals(MEDIA_BYTES)).toBe(true);
  });

  test('file names are distinct and cannot leave the zip', async () => {
    const titles = ['Plan', 'plan', 'Plan 2', '../../etc/x', '', 'CON', '.hidden'];
    await putRecords(
      context.store,
      noteType,
      titles.map((title, index) => createNote({ id: `note-${index}`, title })),
    );
    expect(Object.keys(unzipSync((await exportAndImport(context, 'notes')).bytes))).toEqual([
      'Plan.md',
      'plan 2.md',
      'Plan 2 2.md',
      'etc x.md',
      'Untitled.md',
      'CON_.md',
      'hidden.md',
    ]);
  });

  test('a locked note is named and stays out of the file', async () => {
    const lock = { mode: 'biometric', keystoreWrappedKey: 'AAAA', recoveryKey: 'AAAA' };
    await putRecords(context.store, noteType, [
      createNote({ title: 'Diary', lock, body: { ciphertext: 'AAAA' } }),
      createNote(),
    ]);
    expect(await exportAndImport(context, 'notes')).toMatchObject({
      itemCount: 1,
      items: [{ title: 'Note' }],
      omittedItems: [{ title: 'Diary', reason: 'locked' }],
    });
  });

  test('a note with a damaged video is exported without it and named', async () => {
    await context.ports.fileSystem.writeFile(await putNoteWithMedia(context), new Uint8Array(100));
    expect(await exportAndImport(context, 'notes')).toMatchObject({
      items: [{ media: [] }],
      omittedItems: [{ title: 'Note', reason: 'damagedMedia' }],
    });
  });

  test('a damaged entry and a damaged linked code are named', async () => {
    await putRecords(context.store, otpAccountType, [createOtpAccount({ id: 'damaged' })]);
    await putRecords(context.store, entryType, [
      createLogin({ id: 'damaged', title: 'Bank' }),
      createLogin({ otpAccountId: 'damaged' }),
    ]);
    await executeSql(context.ports, "UPDATE records SET ciphertext = zeroblob(64) WHERE id = 'damaged'");
    expect(await exportAndImport(await restartTestVault(context.ports), 'passwords')).toMatchObject({
      items: [{ title: 'Example' }],
      omittedItems: [
        { title: 'Example', reason: 'damagedCode' },
        { title: 'Bank', reason: 'damaged' },
      ],
    });
  });

  test('cancelling leaves no file', async () => {
    await putRecords(context.store, entryType, [createLogin(), createLogin()]);
    const controller = new AbortController();
    const options = { getCategoryName, signal: controller.signal, onProgress: () => controller.abort() };
    await expect(context.vault.getService(ExportService).exportItems('passwords', options)).rejects.toThrow(
      CancelledError,
    );
    expect(await context.ports.fileSystem.listFileNames('temporary')).toEqual([]);
  });

  test('a shared file stays for the receiving app until the lock', async () => {
    await putRecords(context.store, entryType, [createLogin()]);
    const service = context.vault.getService(ExportService);
    const file = await service.exportItems('passwords', { getCategoryName });
    await service.shareFile(file);
    await service.deleteUnsharedFile(file);
    expect(await context.ports.fileSystem.listFileNames('temporary')).toEqual([file.fileName]);
    await context.session.lockVault('user');
    expect(await context.ports.fileSystem.listFileNames('temporary')).toEqual([]);
  });
});
