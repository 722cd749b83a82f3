import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { entryType } from '../src/core/entries/entry';
import {
  BACKUP_PASSWORD,
  createMediaBytes,
  exportBackup,
  lockNote,
  NOTE_PASSWORD,
  saveNoteWithMedia,
} from './backupVault';
import { createDocument, createLogin, putRecords } from './records';
import { createTestVault } from './testVault';

const MEDIA_BYTES = createMediaBytes(1_000_000);
const LOGIN = createLogin({ password: 'pässword 🔑' });
const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'decrypt-backup-'));
const backupPath = path.join(directory, 'backup.vaultbak');
const attachmentIds = {};
let runCount = 0;

function runScript(passwords, inputPath = backupPath) {
  runCount += 1;
  const outputDirectory = path.join(directory, `output-${runCount}`);
  const { status, stderr } = spawnSync(
    process.execPath,
    ['scripts/decrypt-backup.mjs', inputPath, outputDirectory],
    {
      input: passwords.join('\n'),
      encoding: 'utf8',
    },
  );
  const readRecords = () => JSON.parse(fs.readFileSync(path.join(outputDirectory, 'records.json'), 'utf8'));
  return {
    status,
    stderr,
    outputDirectory,
    readRecords,
    readBody: (noteId) => readRecords().note.find(({ id }) => id === noteId).body,
    readMedia: (noteId) =>
      fs.readFileSync(path.join(outputDirectory, 'media', `${attachmentIds[noteId]}.mp4`)),
  };
}

beforeAll(async () => {
  const context = await createTestVault();
  await putRecords(context.store, entryType, [LOGIN]);
  for (const mode of ['none', 'password', 'biometric']) {
    attachmentIds[mode] = (await saveNoteWithMedia(context, mode, MEDIA_BYTES, `Text of ${mode}`)).id;
    if (mode !== 'none') await lockNote(context, mode, mode);
  }
  fs.writeFileSync(backupPath, (await exportBackup(context)).bytes);
});
afterAll(() => fs.rmSync(directory, { recursive: true }));

test('recovers the records', () => {
  expect(runScript([BACKUP_PASSWORD]).readRecords().entry).toEqual([LOGIN]);
});

test.each(['none', 'password', 'biometric'])('recovers the text and media of a note with lock %s', (mode) => {
  const { readBody, readMedia } = runScript([BACKUP_PASSWORD, 'wrong note password', NOTE_PASSWORD]);
  expect(readBody(mode).content.document).toEqual(createDocument(`Text of ${mode}`));
  expect(readMedia(mode).equals(MEDIA_BYTES)).toBe(true);
});

test('names a note that stays locked', () => {
  const { stderr, readBody } = runScript([BACKUP_PASSWORD]);
  expect(stderr).toContain('Still encrypted: "Title of password"');
  expect(readBody('password')).toEqual({ ciphertext: expect.any(String) });
});

test('writes nothing for a wrong password', () => {
  const { status, stderr, outputDirectory } = runScript(['wrong password']);
  expect(stderr).toContain('Wrong password or damaged file');
  expect([status, fs.existsSync(outputDirectory)]).toEqual([1, false]);
});

test('writes nothing for a file that was altered near its end', () => {
  const alteredPath = path.join(directory, 'altered.vaultbak');
  const bytes = fs.readFileSync(backupPath);
  fs.writeFileSync(alteredPath, bytes.fill('A', bytes.length - 60, bytes.length - 40));
  const { status, outputDirectory } = runScript([BACKUP_PASSWORD], alteredPath);
  expect([status, fs.existsSync(outputDirectory)]).toEqual([1, false]);
});
