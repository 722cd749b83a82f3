#!/usr/bin/env node
// Recovers a .vaultbak file with Node.js alone. It follows docs/formats.md and shares no code with the app.
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';
import { Writable } from 'node:stream';

const USAGE = `Usage: node decrypt-backup.mjs <backup.vaultbak> <new output directory>

Asks for the backup password, then for the passwords of locked notes. When standard input is not a
terminal, it reads one password per line. The output is NOT encrypted.`;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;
const SEGMENT_LENGTH = 786_432;
const ENCODED_SEGMENT_LENGTH = 1_048_576;
const MAX_HEADER_LENGTH = 16_384;
const MAX_FRAME_LENGTH = 64 * 1024 * 1024;
const ID_PATTERN = /^[\w-]{1,64}$/;
const DAMAGE_MESSAGE = 'Wrong password or damaged file';

function deriveKey(password, salt, iterationCount) {
  if (!Number.isInteger(iterationCount) || iterationCount < 100_000 || iterationCount > 10_000_000) {
    throw new Error(`iterations must be between 100000 and 10000000, got ${Number(iterationCount)}`);
  }
  return pbkdf2Sync(password.normalize('NFC'), Buffer.from(salt, 'base64'), iterationCount, 32, 'sha256');
}

function decryptGcm(key, nonce, ciphertext, associatedData) {
  try {
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_LENGTH });
    decipher.setAAD(associatedData).setAuthTag(ciphertext.subarray(-TAG_LENGTH));
    return Buffer.concat([decipher.update(ciphertext.subarray(0, -TAG_LENGTH)), decipher.final()]);
  } catch {
    throw new Error(DAMAGE_MESSAGE);
  }
}

/** Decrypts Base64 of a nonce, ciphertext and tag. */
function decryptValue(key, encoded, associatedData) {
  const bytes = Buffer.from(encoded, 'base64');
  const nonce = bytes.subarray(0, NONCE_LENGTH);
  return decryptGcm(key, nonce, bytes.subarray(NONCE_LENGTH), Buffer.from(associatedData));
}

function decryptSegment(key, baseNonce, segment, segmentIndex, isLastSegment) {
  const nonce = Buffer.from(baseNonce);
  nonce.writeUInt32BE((nonce.readUInt32BE(8) ^ segmentIndex) >>> 0, 8);
  return decryptGcm(key, nonce, segment, Buffer.of(isLastSegment ? 1 : 0));
}

function readText(descriptor, offset, length) {
  const buffer = Buffer.alloc(length);
  return buffer.toString('latin1', 0, fs.readSync(descriptor, buffer, 0, length, offset));
}

/** Returns the header fields and the byte range of the ciphertext. */
function readEnvelope(descriptor) {
  const head = readText(descriptor, 0, MAX_HEADER_LENGTH);
  const marker = /,\s*"ciphertext"\s*:\s*"/.exec(head);
  const header = marker && JSON.parse(`${head.slice(head.indexOf('{'), marker.index)}}`);
  if (header?.format !== 'vaultbak') throw new Error('The file is not a vaultbak backup');
  if (header.version !== 1) throw new Error(`version must be 1, got ${Number(header.version)}`);
  const tailOffset = Math.max(fs.fstatSync(descriptor).size - MAX_HEADER_LENGTH, 0);
  const trailer = /"\s*}\s*$/.exec(readText(descriptor, tailOffset, MAX_HEADER_LENGTH));
  if (!trailer) throw new Error(DAMAGE_MESSAGE);
  return { header, startOffset: marker.index + marker[0].length, endOffset: tailOffset + trailer.index };
}

function* readSegments(descriptor, { header, startOffset, endOffset }, key) {
  const baseNonce = Buffer.from(header.nonce, 'base64');
  const segmentCount = Math.max(Math.ceil((endOffset - startOffset) / ENCODED_SEGMENT_LENGTH), 1);
  for (let index = 0; index < segmentCount; index += 1) {
    const offset = startOffset + index * ENCODED_SEGMENT_LENGTH;
    const text = readText(descriptor, offset, Math.min(ENCODED_SEGMENT_LENGTH, endOffset - offset));
    yield decryptSegment(key, baseNonce, Buffer.from(text, 'base64'), index, index === segmentCount - 1);
  }
}

function* readFrames(segments) {
  let buffered = Buffer.alloc(0);
  function readBytes(length) {
    const parts = [buffered];
    for (let bufferedLength = buffered.length; bufferedLength < length;) {
      const { done, value } = segments.next();
      if (done) throw new Error(DAMAGE_MESSAGE);
      parts.push(value);
      bufferedLength += value.length;
    }
    const bytes = parts.length === 1 ? buffered : Buffer.concat(parts);
    buffered = bytes.subarray(length);
    return bytes.subarray(0, length);
  }
  for (;;) {
    const length = readBytes(4).readUInt32BE();
    if (length > MAX_FRAME_LENGTH) throw new Error(`Frame length must be at most ${MAX_FRAME_LENGTH}`);
    yield readBytes(length);
  }
}

/** Returns the records by type name. `onFile` receives each attachment file, still encrypted. */
function readBackup(descriptor, envelope, key, onFile) {
  const frames = readFrames(readSegments(descriptor, envelope, key));
  const manifest = JSON.parse(frames.next().value);
  if (manifest.version !== 1 || manifest.createdAt !== envelope.header.createdAt) {
    throw new Error(DAMAGE_MESSAGE);
  }
  const recordsByType = new Map();
  for (;;) {
    const frame = JSON.parse(frames.next().value);
    if (frame.kind === 'end') return { recordsByType, omittedItems: frame.omittedItems };
    if (frame.kind === 'file') {
      onFile(frame.attachmentId, frames.next().value);
    } else {
      if (!recordsByType.has(frame.type)) recordsByType.set(frame.type, []);
      for (const record of frame.records) recordsByType.get(frame.type).push(record);
    }
  }
}

function decryptAttachment(key, bytes) {
  const segments = [];
  for (let offset = NONCE_LENGTH; offset < bytes.length; offset += SEGMENT_LENGTH) {
    const segment = bytes.subarray(offset, offset + SEGMENT_LENGTH);
    const isLastSegment = offset + SEGMENT_LENGTH >= bytes.length;
    segments.push(
      decryptSegment(key, bytes.subarray(0, NONCE_LENGTH), segment, segments.length, isLastSegment),
    );
  }
  return Buffer.concat(segments);
}

/** Returns null when `decrypt` fails authentication. */
function tryDecryption(decrypt) {
  try {
    return decrypt();
  } catch (error) {
    if (error.message !== DAMAGE_MESSAGE) throw error;
    return null;
  }
}

/** Tries each password that the user gives on every note that is still locked. */
async function findNoteKeys(notes, askPassword) {
  const keysByNoteId = new Map();
  for (const { id, lock } of notes) {
    if (lock.mode === 'biometric') keysByNoteId.set(id, Buffer.from(lock.recoveryKey, 'base64'));
  }
  for (;;) {
    const lockedNotes = notes.filter(({ id, lock }) => lock.mode === 'password' && !keysByNoteId.has(id));
    if (lockedNotes.length === 0) return keysByNoteId;
    const titles = lockedNotes.map(({ title }) => JSON.stringify(title)).join(', ');
    const password = await askPassword(`Locked notes: ${titles}\nA note password (empty to finish): `);
    if (!password) return keysByNoteId;
    for (const { id, lock } of lockedNotes) {
      const wrappingKey = deriveKey(password, lock.kdf.salt, lock.kdf.iterationCount);
      const key = tryDecryption(() => decryptValue(wrappingKey, lock.wrappedKey, `note/${id}/key`));
      if (key) keysByNoteId.set(id, key);
    }
  }
}

/** Decrypts the bodies in place and returns the key and extension of each file that they refer to. */
function openBodies(notesAndVersions, keysByNoteId) {
  const filesByAttachmentId = new Map();
  for (const record of notesAndVersions) {
    const noteId = record.noteId ?? record.id;
    const key = record.body.ciphertext && keysByNoteId.get(noteId);
    const json =
      key && tryDecryption(() => decryptValue(key, record.body.ciphertext, `note/${noteId}/content`));
    if (json) record.body = { content: JSON.parse(json) };
    if (!record.body.content) console.error(`Still encrypted: ${JSON.stringify(record.title)}`);
    for (const { attachmentId, key: fileKey, mimeType, thumbnail } of record.body.content?.media ?? []) {
      const extension = mimeType === 'video/quicktime' ? 'mov' : (/\/(\w+)/.exec(mimeType)?.[1] ?? 'bin');
      filesByAttachmentId.set(attachmentId, { key: fileKey, extension });
      if (thumbnail)
        filesByAttachmentId.set(thumbnail.attachmentId, { key: thumbnail.key, extension: 'jpeg' });
    }
  }
  return filesByAttachmentId;
}

async function recoverBackup(backupPath, outputDirectory, askPassword) {
  if (fs.existsSync(outputDirectory)) throw new Error(`${outputDirectory} already exists`);
  const descriptor = fs.openSync(backupPath, 'r');
  const envelope = readEnvelope(descriptor);
  const { salt, iterations } = envelope.header.kdf;
  const key = deriveKey(await askPassword('Backup password: '), salt, iterations);

  // The first pass authenticates the whole file before anything is written.
  const { recordsByType, omittedItems } = readBackup(descriptor, envelope, key, () => undefined);
  const notes = recordsByType.get('note') ?? [];
  const versions = recordsByType.get('noteVersion') ?? [];
  const filesByAttachmentId = openBodies([...notes, ...versions], await findNoteKeys(notes, askPassword));

  const mediaDirectory = path.join(outputDirectory, 'media');
  fs.mkdirSync(mediaDirectory, { recursive: true, mode: 0o700 });
  const writeFile = (filePath, data) => fs.writeFileSync(filePath, data, { mode: 0o600 });
  writeFile(
    path.join(outputDirectory, 'records.json'),
    JSON.stringify(Object.fromEntries(recordsByType), null, 2),
  );
  readBackup(descriptor, envelope, key, (attachmentId, bytes) => {
    if (!ID_PATTERN.test(attachmentId)) throw new Error(DAMAGE_MESSAGE);
    const file = filesByAttachmentId.get(attachmentId);
    const plaintext = file && tryDecryption(() => decryptAttachment(Buffer.from(file.key, 'base64'), bytes));
    if (!plaintext) console.error(`Still encrypted: attachment ${attachmentId}`);
    const extension = plaintext ? file.extension : 'encrypted';
    writeFile(path.join(mediaDirectory, `${attachmentId}.${extension}`), plaintext ?? bytes);
  });
  for (const item of omittedItems) console.error(`Damaged before the backup: ${JSON.stringify(item)}`);
  for (const [typeName, records] of recordsByType) console.log(`${typeName}: ${records.length}`);
}

const [backupPath, outputDirectory] = process.argv.slice(2);
if (!outputDirectory) {
  console.error(USAGE);
  process.exit(2);
}

// readline echoes typed characters to `output`, so a discarding stream hides the passwords.
const output = new Writable({ write: (chunk, encoding, onWritten) => onWritten() });
const input = readline.createInterface({ input: process.stdin, output, terminal: process.stdin.isTTY });
input.on('SIGINT', () => process.exit(130));
const lines = input[Symbol.asyncIterator]();
try {
  await recoverBackup(backupPath, outputDirectory, async (prompt) => {
    process.stderr.write(prompt);
    const { value = '' } = await lines.next();
    process.stderr.write('\n');
    return value;
  });
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  input.close();
}
