import { AttachmentFiles } from '../../src/core/attachments/attachmentFiles';
import { FolderService } from '../../src/core/notes/folderService';
import { noteType } from '../../src/core/notes/note';
import { NoteLockService } from '../../src/core/notes/noteLockService';
import { NoteMediaService } from '../../src/core/notes/noteMediaService';
import { type NoteProperties, NoteService } from '../../src/core/notes/noteService';
import { createMediaNode, type RichTextNode } from '../../src/core/notes/richText';
import type { UnlockedVault } from '../../src/core/session/unlockedVault';
import type { StandIns } from '../standIns';
import { drawLandscape, type LandscapeColors } from './landscape';

const SAMPLE_NOTE_PASSWORD = 'abc12345';
const DAY_MS = 24 * 60 * 60 * 1000;

interface SampleNote extends Partial<Pick<NoteProperties, 'color' | 'isPinned'>> {
  name: string;
  title: string;
  folderName?: string;
  ageInDays: number;
  blocks: RichTextNode[];
  /** Follows the first block. */
  picture?: LandscapeColors;
  password?: string;
}

function createText(text: string, mark?: 'bold' | 'italic'): RichTextNode {
  return { type: 'text', text, marks: mark && [{ type: mark }] };
}

function createParagraph(...parts: (string | RichTextNode)[]): RichTextNode {
  return {
    type: 'paragraph',
    content: parts.map((part) => (typeof part === 'string' ? createText(part) : part)),
  };
}

function createHeading(text: string): RichTextNode {
  return { type: 'heading', attrs: { level: 2 }, content: [createText(text)] };
}

function createBulletList(...items: string[]): RichTextNode {
  return {
    type: 'bulletList',
    content: items.map((item) => ({ type: 'listItem', content: [createParagraph(item)] })),
  };
}

function createChecklist(checkedByItem: Record<string, boolean>): RichTextNode {
  return {
    type: 'taskList',
    content: Object.entries(checkedByItem).map(([item, checked]) => ({
      type: 'taskItem',
      attrs: { checked },
      content: [createParagraph(item)],
    })),
  };
}

const SAMPLE_NOTES: SampleNote[] = [
  {
    name: 'lisbon',
    title: 'Lisbon in May',
    folderName: 'Travel',
    color: 'yellow',
    isPinned: true,
    ageInDays: 0,
    picture: { sky: '#FBD9AF', sun: '#F59E5B', mountains: '#5F918B', ground: '#2B5F61' },
    blocks: [
      createParagraph(
        'Flight lands ',
        createText('14:20', 'bold'),
        '. Take tram 28 early, ',
        createText('before the queues', 'italic'),
        '.',
      ),
      createHeading('To see'),
      createBulletList('Tile museum', 'Sunset from the castle'),
      createHeading('To pack'),
      createChecklist({ Passport: true, 'Walking shoes': false }),
    ],
  },
  {
    name: 'lease',
    title: 'Lease renewal',
    folderName: 'Personal',
    color: 'blue',
    ageInDays: 0,
    blocks: [createParagraph('Ask about the deposit and the notice period before signing.')],
  },
  {
    name: 'recovery',
    title: 'Recovery codes',
    folderName: 'Work',
    ageInDays: 1,
    password: SAMPLE_NOTE_PASSWORD,
    blocks: [createBulletList('4821-0937', '7710-2268', '3056-9142')],
  },
  {
    name: 'coast',
    title: 'Coast walk',
    folderName: 'Travel',
    ageInDays: 4,
    picture: { sky: '#CFE6F7', sun: '#FFF4C9', mountains: '#7FA9C9', ground: '#2F6690' },
    blocks: [createParagraph('14 km, last bus back at 18:05')],
  },
  {
    name: 'gifts',
    title: 'Gift ideas',
    folderName: 'Personal',
    color: 'purple',
    ageInDays: 8,
    blocks: [createParagraph('Film camera, pottery class, the good olive oil, tiles from the Lisbon market')],
  },
  {
    name: 'sourdough',
    title: 'Sourdough',
    color: 'green',
    ageInDays: 13,
    blocks: [createParagraph('500 g flour, 360 g water, 10 g salt')],
  },
  {
    name: 'boiler',
    title: 'Boiler',
    ageInDays: 21,
    blocks: [createParagraph('Pressure should sit at 1.5 bar when cold')],
  },
];

async function addSampleNote(
  vault: UnlockedVault,
  standIns: StandIns,
  sample: SampleNote,
  folderId: string | null,
) {
  const { name, title, color = 'none', isPinned = false, ageInDays, blocks, picture, password } = sample;
  const access = { noteId: `sample-note-${name}`, key: null };
  const pictureFile = picture && (await standIns.media.createFile(await drawLandscape(picture)));
  const encrypted =
    pictureFile && (await vault.getService(NoteMediaService).encryptMedia(access.noteId, pictureFile));
  const media = encrypted ? [encrypted.media] : [];
  const mediaNodes = media.map(({ attachmentId }) => createMediaNode(attachmentId));
  const document: RichTextNode = {
    type: 'doc',
    content: [...blocks.slice(0, 1), ...mediaNodes, ...blocks.slice(1)],
  };

  await vault
    .getService(NoteService)
    .saveNote(
      access,
      { title, content: { document, media } },
      { attachments: encrypted?.attachments, initialProperties: { folderId, color, isPinned } },
    );
  if (password) {
    const locks = vault.getService(NoteLockService);
    const keyedLock = await locks.createPasswordLock(access.noteId, password);
    await locks.changeLock(access, keyedLock);
    keyedLock.key?.destroy();
  }
  const updatedAt = standIns.clock.getCurrentTimeMs() - ageInDays * DAY_MS;
  await vault.store.transact((transaction) =>
    transaction.updateRecord(noteType, access.noteId, (note) => ({
      ...note,
      createdAt: updatedAt,
      updatedAt,
    })),
  );
}

export async function addSampleNotes(vault: UnlockedVault, standIns: StandIns): Promise<void> {
  const folderIdsByName = new Map<string | undefined, string>();
  for (const name of ['Personal', 'Work', 'Travel']) {
    folderIdsByName.set(name, await vault.getService(FolderService).createFolder(name));
  }
  await vault.getService(AttachmentFiles).withLease(async () => {
    for (const sample of SAMPLE_NOTES) {
      await addSampleNote(vault, standIns, sample, folderIdsByName.get(sample.folderName) ?? null);
    }
  });
}
