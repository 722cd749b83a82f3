import { randomFillSync } from 'node:crypto';

import {
  attachFile,
  createOpenNote,
  NOTE_ID,
  NOTE_PASSWORD,
  openSession,
  saveText,
} from '../../../test/notes';
import { createDocument } from '../../../test/records';
import { restartTestVault } from '../../../test/testVault';
import { CancelledError } from '../async/cancellation';
import { attachmentType, MAX_ATTACHMENT_SIZE_BYTES } from '../attachments/attachment';
import { AttachmentTooLargeError } from '../attachments/attachmentFiles';
import { DecryptionError } from '../crypto/secretKey';
import { SEGMENT_PLAINTEXT_LENGTH } from '../crypto/segmentedEncryption';
import { NoteMediaService, UnreadableImageError } from './noteMediaService';
import { VERSION_INTERVAL_MS } from './noteSession';
import { getMediaIds } from './richText';

let note, ports, mediaService;
beforeEach(async () => {
  note = await createOpenNote('text');
  ports = note.ports;
  mediaService = note.vault.getService(NoteMediaService);
});

const createImageFile = () =>
  ports.media.createFile({ mimeType: 'image/png', bytes: Uint8Array.of(1, 2, 3) });
const countStoredFiles = async () => (await ports.fileSystem.listFileNames('attachments')).length;

test('a video of 50 MB round-trips unchanged, one segment at a time', async () => {
  const bytes = randomFillSync(new Uint8Array(MAX_ATTACHMENT_SIZE_BYTES));
  const { attachmentId } = await attachFile(note, bytes, 'video/mp4');
  const { vault } = await restartTestVault(ports);
  const media = (await openSession(vault)).draft.getMedia(attachmentId);
  const onProgress = jest.fn();
  const uri = await vault.getService(NoteMediaService).createPlaybackFile(media, { onProgress });
  expect(Buffer.compare(await ports.fileSystem.readFile(uri), bytes)).toBe(0);
  expect(onProgress).toHaveBeenCalledTimes(Math.ceil(bytes.length / SEGMENT_PLAINTEXT_LENGTH));
});

test('refuses a larger file before reading it', async () => {
  const file = await createImageFile();
  const reader = { sizeBytes: MAX_ATTACHMENT_SIZE_BYTES + 1, readBytes: jest.fn(), closeFile: jest.fn() };
  ports.fileSystem.openReader = async () => reader;
  ports.media.renderImage = jest.fn();
  await expect(note.session.attachMedia(file)).rejects.toThrow(AttachmentTooLargeError);
  expect(reader.readBytes).not.toHaveBeenCalled();
  expect(ports.media.renderImage).not.toHaveBeenCalled();
});

test('stores the re-encoded image instead of the picked file', async () => {
  ports.media.renderImage = async (_input, { mimeType }) => ({ mimeType, bytes: Uint8Array.of(9, 9, 9) });
  const media = await attachFile(note);
  expect(await mediaService.readDataUri(media, media.mimeType)).toBe('data:image/png;base64,CQkJ');
});

test('leaves no plaintext file after attaching and showing an image', async () => {
  await mediaService.readPreview(await attachFile(note));
  expect(await ports.fileSystem.listFileNames('temporary')).toEqual([]);
});

test('stores a video whose thumbnail fails', async () => {
  ports.media.renderImage = () => Promise.reject(new Error('unsupported codec'));
  const media = await attachFile(note, Uint8Array.of(1), 'video/mp4');
  expect(await mediaService.readPreview(media)).toMatchObject({ kind: 'video', uri: null });
});

test('previews a small image that has no thumbnail', async () => {
  const media = { ...(await attachFile(note)), thumbnail: null };
  expect((await mediaService.readPreview(media)).uri).toBe('data:image/png;base64,AQID');
});

test('locking a note drops its cached cover', async () => {
  await attachFile(note);
  expect(await mediaService.readCover(NOTE_ID)).not.toBeNull();
  await note.session.changeLock(await note.locks.createPasswordLock(NOTE_ID, NOTE_PASSWORD));
  expect(await mediaService.readCover(NOTE_ID)).toBeNull();
});

test('leaves no playback file when the video is damaged', async () => {
  const media = await attachFile(note, Uint8Array.of(1), 'video/mp4');
  await expect(mediaService.createPlaybackFile({ ...media, key: media.thumbnail.key })).rejects.toThrow(
    DecryptionError,
  );
  expect(await ports.fileSystem.listFileNames('temporary')).toEqual([]);
});

describe('a failed attachment leaves no file and no media', () => {
  async function expectNoTrace() {
    expect(await ports.fileSystem.listUris()).toEqual([]);
    expect(note.session.draft.getRevision().content.media).toEqual([]);
  }

  test('when the image cannot be decoded', async () => {
    ports.media.renderImage = () => Promise.reject(new Error('not an image'));
    await expect(note.session.attachMedia(await createImageFile())).rejects.toThrow(UnreadableImageError);
    await expectNoTrace();
  });

  test('when it is cancelled', async () => {
    const options = { signal: AbortSignal.abort() };
    await expect(note.session.attachMedia(await createImageFile(), options)).rejects.toThrow(CancelledError);
    await expectNoTrace();
  });

  test('when the commit fails', async () => {
    ports.database.isDiskFull = true;
    await expect(note.session.attachMedia(await createImageFile())).rejects.toThrow();
    await expectNoTrace();
  });
});

test('keeps media whose node the editor never reported', async () => {
  const attachmentId = await note.session.attachMedia(await createImageFile());
  await saveText(note.session, 'typed meanwhile');
  expect(getMediaIds((await openSession(note.vault)).draft.getDocument())).toEqual([attachmentId]);
});

describe('removed media', () => {
  test('comes back with Undo after a save', async () => {
    const media = await attachFile(note);
    const documentWithMedia = note.session.draft.getDocument();
    await saveText(note.session, 'removed');
    note.session.setDocument(documentWithMedia);
    await note.session.closeSession();
    expect((await mediaService.readCover(NOTE_ID)).uri).toBe(
      await mediaService.readDataUri(media.thumbnail, 'image/jpeg'),
    );
  });

  test('is kept while a version shows it', async () => {
    await attachFile(note);
    ports.clock.advanceTime(VERSION_INTERVAL_MS);
    note.session.setDocument(createDocument('removed'));
    await note.session.closeSession();
    expect(await countStoredFiles()).toBe(2);
  });

  test('is deleted at close when nothing can bring it back', async () => {
    await attachFile(note);
    note.session.setDocument(createDocument('removed'));
    await note.session.closeSession();
    expect(note.store.getSummaries(attachmentType)).toEqual([]);
    expect(await countStoredFiles()).toBe(0);
  });
});
