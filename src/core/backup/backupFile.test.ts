import fc from 'fast-check';

import {
  BACKUP_PASSWORD,
  createMediaBytes,
  exportBackup,
  openBackup,
  saveNoteWithMedia,
} from '../../../test/backupVault';
import { createFolder, createNote } from '../../../test/records';
import { createTestVault } from '../../../test/testVault';
import { WrongPasswordError } from '../crypto/passwordKeys';
import { SegmentEncryptor } from '../crypto/segmentedEncryption';
import { withFileWriter } from '../files/fileAccess';
import { noteType } from '../notes/note';
import { LockoutError } from '../session/passwordThrottle';
import { readBackupContents } from './backupContents';
import { createBackupKey } from './backupExporter';
import { inspectBackupFile } from './backupFile';
import { writeEnvelope } from './envelope';
import { BackupFileError } from './errors';

const SEGMENT_TEXT_LENGTH = 1024 * 1024;
const URI = 'file:///temporary/input';
let context;
let backupKey;
let envelope;

function encodeFrame(value) {
  const payload = Buffer.isBuffer(value) ? value : Buffer.from(JSON.stringify(value));
  const prefix = Buffer.alloc(4);
  prefix.writeUInt32BE(payload.length);
  return Buffer.concat([prefix, payload]);
}

const END_FRAME = encodeFrame({ kind: 'end', omittedItems: [] });

/** Resolves to the text of an authentic backup whose plaintext after the manifest is `chunks`. */
async function createBackupText(...chunks) {
  const { crypto, fileSystem } = context.ports;
  const header = {
    createdAt: '2027-01-10T05:00:00.000Z',
    kdf: backupKey.kdf,
    nonce: crypto.getRandomBytes(12),
  };
  const manifest = encodeFrame({ kind: 'manifest', version: 1, createdAt: header.createdAt });
  await withFileWriter(fileSystem, URI, (file) =>
    writeEnvelope(crypto, file, header, async (sink) => {
      const encryptor = new SegmentEncryptor(backupKey.key, header.nonce, sink);
      await encryptor.writeBytes(Buffer.concat([manifest, ...chunks]));
      await encryptor.finishStream();
    }),
  );
  return Buffer.from(await fileSystem.readFile(URI)).toString();
}

async function readText(text) {
  await context.ports.fileSystem.writeFile(URI, new Uint8Array(Buffer.from(text)));
  const file = await inspectBackupFile(context.ports, URI);
  return readBackupContents(context.ports, { ...file, key: backupKey.key });
}

function expectRefusal(text, reason) {
  return expect(readText(text)).rejects.toMatchObject({ name: 'BackupFileError', reason });
}

beforeAll(async () => {
  context = await createTestVault();
  backupKey = await createBackupKey(context.ports.crypto, BACKUP_PASSWORD);
  const records = [createNote({ text: 'x'.repeat(2_500_000) })];
  envelope = JSON.parse(
    await createBackupText(encodeFrame({ kind: 'records', type: 'note', records }), END_FRAME),
  );
});

describe('envelope', () => {
  test('has the documented fields, with ciphertext last', async () => {
    const fields = JSON.parse(Buffer.from((await exportBackup(context)).bytes).toString());
    expect(Object.keys(fields)).toEqual(['format', 'version', 'createdAt', 'kdf', 'nonce', 'ciphertext']);
    expect(fields).toMatchObject({ format: 'vaultbak', version: 1, kdf: { iterations: 600_000 } });
  });

  test('accepts other whitespace and key order', async () => {
    const { format, version, ciphertext, ...otherFields } = envelope;
    const text = `\ufeff ${JSON.stringify({ ...otherFields, version, format, ciphertext }, null, 2)}\r\n`;
    expect((await readText(text)).records.getRecords(noteType).size).toBe(1);
  });

  test.each([
    ['an empty file', '', 'notABackup'],
    ['a CSV file', 'name,url,username,password\n', 'notABackup'],
    ['other JSON', '{"encrypted":false,"ciphertext":"AAAA"}', 'notABackup'],
    ['a newer version with another layout', '{"version":2,"format":"vaultbak","data":[]}', 'newerVersion'],
  ])('refuses %s', (_, text, reason) => expectRefusal(text, reason));

  test.each([0, 12, 99_999, 10_000_001, 2 ** 53, 600_000.5])('refuses %d iterations', (iterations) =>
    expectRefusal(JSON.stringify({ ...envelope, kdf: { ...envelope.kdf, iterations } }), 'iterationCount'),
  );

  test('refuses a changed createdAt', () =>
    expectRefusal(JSON.stringify({ ...envelope, createdAt: '2020-01-01T00:00:00.000Z' }), 'damaged'));

  test('refuses a field after ciphertext', () =>
    expectRefusal(JSON.stringify({ ...envelope, extra: 1 }), 'damaged'));

  test.each([
    ['swapped', [0, 2, 1, 3]],
    ['missing', [0, 2, 3]],
    ['repeated', [0, 1, 1, 2, 3]],
    ['cut off', [0, 1, 2]],
  ])('refuses %s segments', (_, segmentIndexes) => {
    const ciphertext = segmentIndexes
      .map((index) =>
        envelope.ciphertext.slice(index * SEGMENT_TEXT_LENGTH, (index + 1) * SEGMENT_TEXT_LENGTH),
      )
      .join('');
    return expectRefusal(JSON.stringify({ ...envelope, ciphertext }), 'damaged');
  });

  test('refuses every truncation', async () => {
    const text = await createBackupText(END_FRAME);
    for (let length = 0; length < text.length; length += 1) {
      await expect(readText(text.slice(0, length))).rejects.toThrow(BackupFileError);
    }
  });

  test('refuses a changed character anywhere in the ciphertext', async () => {
    const text = await createBackupText(END_FRAME);
    const indexes = fc.integer({ min: text.indexOf('"ciphertext"'), max: text.length - 7 });
    await fc.assert(
      fc.asyncProperty(indexes, fc.constantFrom(...'Aq7="\\é\0'), async (index, character) => {
        fc.pre(text[index] !== character);
        await expectRefusal(text.slice(0, index) + character + text.slice(index + 1), 'damaged');
      }),
    );
  });
});

describe('frames', () => {
  const attachment = { id: 'a', noteId: 'n', fileName: 'f', sizeBytes: 1, createdAt: 0, updatedAt: 0 };
  const encodeRecords = (type, ...records) => encodeFrame({ kind: 'records', type, records });

  test.each([
    ['an oversized frame', [Buffer.from('ffffffff', 'hex')], 'oversizedFrame'],
    ['an unknown record type', [encodeRecords('setting'), END_FRAME], 'newerVersion'],
    ['an id that is a path', [encodeRecords('folder', createFolder({ id: '../x' })), END_FRAME], 'damaged'],
    [
      'a fileName that is a path',
      [encodeRecords('attachment', { ...attachment, fileName: '../../vault.db' }), END_FRAME],
      'damaged',
    ],
    [
      'a file of the wrong length',
      [
        encodeRecords('attachment', attachment),
        encodeFrame({ kind: 'file', attachmentId: 'a' }),
        encodeFrame(Buffer.alloc(5)),
        END_FRAME,
      ],
      'damaged',
    ],
    ['a missing end frame', [encodeRecords('folder')], 'damaged'],
    ['data after the end frame', [END_FRAME, END_FRAME], 'damaged'],
  ])('refuses %s', async (_, chunks, reason) => expectRefusal(await createBackupText(...chunks), reason));

  test('refuses a document that is nested too deeply to validate', async () => {
    const document = `${'{"type":"blockquote","content":['.repeat(50_000)}${']}'.repeat(50_000)}`;
    const note = JSON.stringify(createNote({ body: { content: { document: 'DOCUMENT', media: [] } } }));
    const frame = `{"kind":"records","type":"note","records":[${note.replace('"DOCUMENT"', document)}]}`;
    await expectRefusal(await createBackupText(encodeFrame(Buffer.from(frame)), END_FRAME), 'damaged');
  });

  test('refuses arbitrary frames with a typed error', () =>
    fc.assert(
      fc.asyncProperty(fc.jsonValue(), fc.uint8Array(), async (value, bytes) => {
        const text = await createBackupText(encodeRecords('entry', value), Buffer.from(bytes));
        await expect(readText(text)).rejects.toThrow(BackupFileError);
      }),
    ));
});

describe('password', () => {
  test('is throttled after five wrong attempts', async () => {
    const throttledContext = await createTestVault();
    const { bytes } = await exportBackup(throttledContext);
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await expect(openBackup(throttledContext, bytes, 'wrong')).rejects.toThrow(WrongPasswordError);
    }
    await expect(openBackup(throttledContext, bytes)).rejects.toThrow(LockoutError);
  });

  test('must have 10 characters for a new backup', () =>
    expect(createBackupKey(context.ports.crypto, '123456789')).rejects.toThrow(RangeError));

  test('is not enough to open a backup whose media was altered', async () => {
    await saveNoteWithMedia(context, 'note', createMediaBytes(2_000_000));
    const { bytes } = await exportBackup(context);
    bytes.fill(0x41, bytes.length - 100, bytes.length - 80);
    await expect(openBackup(context, bytes)).rejects.toMatchObject({ reason: 'damaged' });
  });
});
