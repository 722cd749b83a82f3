import {
  createBitwardenExport,
  createBitwardenLogin,
  MIXED_BITWARDEN_EXPORT,
  OTP_SECRET,
  protectBitwardenExport,
} from '../../../test/fixtures/passwordExports';
import { createTestVault, restartTestVault } from '../../../test/testVault';
import { CancelledError } from '../async/cancellation';
import { attachmentType } from '../attachments/attachment';
import { AttachmentFiles } from '../attachments/attachmentFiles';
import { encodeUtf8 } from '../crypto/bytes';
import { categoryType } from '../entries/category';
import { entryType } from '../entries/entry';
import { folderType } from '../notes/folder';
import { noteType } from '../notes/note';
import { NoteLockService } from '../notes/noteLockService';
import { NoteMediaService } from '../notes/noteMediaService';
import { otpAccountType } from '../otp/otpAccount';
import { LockoutError } from '../session/passwordThrottle';
import { ImportService } from './importService';
import { createLogin, createNote, createTextDocument } from './itemBuilders';

let ports, vault, store, service;

beforeEach(async () => {
  ({ ports, vault, store } = await createTestVault());
  service = vault.getService(ImportService);
});

const getCategoryName = ({ id, name }) => name ?? id;

async function pickFiles(contentsByName) {
  ports.documents.chooseFiles = async () =>
    Object.entries(contentsByName).map(([name, content]) => ({
      name,
      bytes: typeof content === 'string' ? encodeUtf8(content) : content,
    }));
  return service.parseDocuments(await service.pickDocuments());
}

async function importItems(items, options = {}) {
  const plan = await service.createPlan(items);
  await service.commitItems(plan.newItems, { getCategoryName, ...options });
  return plan;
}

async function importText(text) {
  const [{ items }] = await pickFiles({ 'export.json': text });
  return importItems(items);
}

function createMediaNote(readBytes, mimeType = 'image/png') {
  return createNote({
    title: 'Photo',
    document: { type: 'doc', content: [{ type: 'media', attrs: { attachmentId: 'source' } }] },
    media: [{ sourceId: 'source', mimeType, sizeBytes: 3, readBytes }],
  });
}

const readFirstRecord = (type) => store.getRecord(type, store.getSummaries(type)[0].id);
const updateFirstEntry = (changes) =>
  store.transact((transaction) =>
    transaction.updateRecord(entryType, store.getSummaries(entryType)[0].id, (entry) => ({
      ...entry,
      ...changes,
    })),
  );

describe('picked files', () => {
  test('deletes the copies of the picker', async () => {
    await pickFiles({ 'a.json': MIXED_BITWARDEN_EXPORT, 'b.json': '{' });
    expect(await ports.fileSystem.listFileNames('temporary')).toEqual([]);
  });

  test('reads the other files when one is refused', async () => {
    const results = await pickFiles({ 'a.csv': '', 'b.csv': 'name,password\nLab,pw' });
    expect(results).toMatchObject([{ error: { reason: 'empty' } }, { items: [{ title: 'Lab' }] }]);
  });

  test('does not refuse an image that a picked note shows', async () => {
    const results = await pickFiles({
      'map.png': Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0),
      'trip.md': '![](map.png)',
    });
    expect(results).toMatchObject([{ items: [{ media: [{ mimeType: 'image/png' }] }] }]);
  });

  test('refuses oversized files without reading them', async () => {
    const readBytes = jest.fn();
    ports.fileSystem.openReader = async () => ({
      sizeBytes: 2 ** 30,
      readBytes,
      closeFile: async () => undefined,
    });
    await expect(pickFiles({ 'a.csv': 'x' })).rejects.toMatchObject({ reason: 'fileTooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('blocks attempts after five wrong passwords', async () => {
    const [{ file }] = await pickFiles({ 'a.json': protectBitwardenExport(MIXED_BITWARDEN_EXPORT, 'right') });
    for (let attempt = 0; attempt < 5; attempt += 1)
      await service.parseWithPassword(file, 'wrong').catch(() => null);
    await expect(service.parseWithPassword(file, 'right')).rejects.toThrow(LockoutError);
  });
});

describe('duplicates', () => {
  test('adds nothing when a file is imported again', async () => {
    await importText(MIXED_BITWARDEN_EXPORT);
    const plan = await importText(MIXED_BITWARDEN_EXPORT);
    expect([plan.newItems.length, plan.duplicates.length]).toEqual([0, 7]);
  });

  test.each([
    { password: 'pw ' },
    { username: 'Me' },
    { notes: 'text' },
    { customFields: [{ name: 'a', value: 'b', isHidden: false }] },
    { passwordHistory: [{ password: 'old', replacedAt: 1 }] },
    { otp: { issuer: 'Lab', label: '', secret: OTP_SECRET, algorithm: 'SHA1', digits: 6, period: 30 } },
  ])('keeps a login that differs in %j', async (changes) => {
    const login = createLogin({ title: 'Lab', username: 'me', password: 'pw' });
    await importItems([login]);
    expect((await importItems([{ ...login, ...changes }])).newItems).toHaveLength(1);
  });

  test('imports equal logins of two source folders once each', async () => {
    const logins = ['A', 'B'].map((categoryName) => createLogin({ title: 'Lab', categoryName }));
    await importItems(logins);
    await importItems(logins);
    expect(store.getSummaries(entryType)).toHaveLength(2);
  });

  test('recognises a login that was moved to another category', async () => {
    await importItems([createLogin({ title: 'Lab' })]);
    await updateFirstEntry({ categoryId: 'work', isFavorite: true });
    expect((await importItems([createLogin({ title: 'Lab' })])).newItems).toEqual([]);
  });

  test('imports a login whose only copy is in the trash', async () => {
    await importItems([createLogin({ title: 'Lab' })]);
    await updateFirstEntry({ deletedAt: 1 });
    expect((await importItems([createLogin({ title: 'Lab' })])).newItems).toHaveLength(1);
  });

  test('compares the bytes of pictures', async () => {
    await importItems([createMediaNote(async () => Uint8Array.of(1, 2, 3))]);
    const notes = [3, 4].map((lastByte) => createMediaNote(async () => Uint8Array.of(1, 2, lastByte)));
    const plan = await importItems(notes);
    expect([plan.duplicates[0].media, plan.newItems[0].media]).toEqual(notes.map(({ media }) => media));
  });
});

describe('locked notes', () => {
  async function importAndLock(fields) {
    const note = createNote({ document: createTextDocument('combination 4821'), ...fields });
    await importItems([note]);
    const locks = vault.getService(NoteLockService);
    const [{ id: noteId }] = store.getSummaries(noteType);
    await locks.changeLock({ noteId, key: null }, await locks.createPasswordLock(noteId, 'abc12345'));
    return note;
  }

  test.each([{ title: 'Safe' }, { title: '' }, { title: '', createdAt: 1000 }])(
    'adds no unlocked copy of %j',
    async (fields) => {
      const plan = await importItems([await importAndLock(fields)]);
      expect(plan.leftOut).toMatchObject([{ title: fields.title, reason: 'lockedNote' }]);
      expect(store.getSummaries(noteType)).toMatchObject([{ lockMode: 'password' }]);
    },
  );

  test('recognises a renamed note by its creation time', async () => {
    const note = await importAndLock({ title: 'Renamed', createdAt: 1000 });
    expect((await importItems([{ ...note, title: 'Safe' }])).newItems).toEqual([]);
  });

  test('imports an untitled note with another creation time', async () => {
    const note = await importAndLock({ createdAt: 1000 });
    expect((await importItems([{ ...note, createdAt: 2000 }])).newItems).toHaveLength(1);
  });
});

describe('thumbnails', () => {
  const importLargePhoto = () => importItems([createMediaNote(async () => new Uint8Array(5_000_000))]);

  test('gives a large photo a cover in the notes list', async () => {
    await importLargePhoto();
    const cover = await vault.getService(NoteMediaService).readCover(store.getSummaries(noteType)[0].id);
    expect(cover.uri).toMatch(/^data:image\/jpeg;base64,A/);
  });

  test('leaves no plaintext file', async () => {
    await importLargePhoto();
    expect(await ports.fileSystem.listFileNames('temporary')).toEqual([]);
  });

  test('stores a photo that the phone cannot decode', async () => {
    ports.media.renderImage = () => Promise.reject(new Error('unsupported codec'));
    await importLargePhoto();
    expect((await readFirstRecord(noteType)).body.content.media).toMatchObject([{ thumbnail: null }]);
  });
});

describe('storing', () => {
  test('keeps the items across a restart', async () => {
    await importText(MIXED_BITWARDEN_EXPORT);
    const restarted = await restartTestVault(ports);
    const counts = [entryType, noteType, otpAccountType].map(
      (type) => restarted.store.getSummaries(type).length,
    );
    expect(counts).toEqual([4, 2, 1]);
  });

  test('links the code of a login to a new account', async () => {
    await importText(createBitwardenExport([createBitwardenLogin({ login: { totp: OTP_SECRET } })]));
    const { otpAccountId } = await readFirstRecord(entryType);
    expect(await store.getRecord(otpAccountType, otpAccountId)).toMatchObject({
      issuer: 'Library',
      secret: OTP_SECRET,
    });
  });

  test('links to an account that the vault already has', async () => {
    const otp = { issuer: 'Lab', label: 'me', secret: OTP_SECRET, algorithm: 'SHA1', digits: 6, period: 30 };
    await importItems([{ kind: 'otpAccount', ...otp }]);
    await importItems([createLogin({ title: 'Lab', otp })]);
    const accountIds = store.getSummaries(otpAccountType).map(({ id }) => id);
    expect(accountIds).toEqual([(await readFirstRecord(entryType)).otpAccountId]);
  });

  test('files a source folder under the built-in category of that name', async () => {
    await importItems([createLogin({ title: 'Lab', categoryName: 'WORK' })]);
    expect((await readFirstRecord(entryType)).categoryId).toBe('work');
  });

  test('keeps long folder paths apart', async () => {
    await importItems(
      ['one', 'two'].map((name) => createNote({ folderName: `${'long/'.repeat(20)}${name}` })),
    );
    expect(
      store
        .getSummaries(folderType)
        .map(({ name }) => name.slice(-4))
        .sort(),
    ).toEqual(['/one', '/two']);
  });

  test('caps a source time in the future', async () => {
    await importItems([createLogin({ title: 'Lab', updatedAt: 8e15 })]);
    expect((await readFirstRecord(entryType)).updatedAt).toBeLessThanOrEqual(ports.clock.getCurrentTimeMs());
  });

  test('encrypts a picture under the id that its node names', async () => {
    await importItems([createMediaNote(async () => Uint8Array.of(1, 2, 3))]);
    const { document, media } = (await readFirstRecord(noteType)).body.content;
    const { fileName } = store.getSummary(attachmentType, document.content[0].attrs.attachmentId);
    const writeBytes = jest.fn();
    await vault.getService(AttachmentFiles).decryptFile({ fileName, key: media[0].key }, { writeBytes });
    expect([...writeBytes.mock.calls[0][0]]).toEqual([1, 2, 3]);
  });

  test('imports a note without its damaged picture and reports it', async () => {
    const plan = await importItems([createMediaNote(() => Promise.reject(new Error('invalid Base64')))]);
    expect(plan.leftOut).toMatchObject([{ title: 'Photo', reason: 'missingAttachment', isPartial: true }]);
    expect((await readFirstRecord(noteType)).body.content.media).toEqual([]);
  });

  test('leaves no record and no file when it is cancelled during the commit', async () => {
    const controller = new AbortController();
    const items = [createMediaNote(async () => Uint8Array.of(1, 2, 3)), createLogin({ categoryName: 'New' })];
    const onProgress = (fraction) => fraction > 0.5 && controller.abort();
    await expect(importItems(items, { signal: controller.signal, onProgress })).rejects.toThrow(
      CancelledError,
    );
    expect([entryType, noteType, categoryType].map((type) => store.getSummaries(type).length)).toEqual([
      0, 0, 5,
    ]);
    expect(await ports.fileSystem.listFileNames('attachments')).toEqual([]);
  });
});
