import fc from 'fast-check';

import { attachmentType } from '../../src/core/attachments/attachment';
import { createBackupKey } from '../../src/core/backup/backupExporter';
import { entryType } from '../../src/core/entries/entry';
import { noteType, noteVersionType } from '../../src/core/notes/note';
import { taskType } from '../../src/core/tasks/task';
import { BACKUP_PASSWORD } from '../backupVault';
import { MASTER_PASSWORD } from '../testVault';
import { COMMANDS } from './modelCommands';
import { readWholeNote } from './noteActions';
import { launchApp, START_TIME_MS } from './testApp';
import { findStrayFiles } from './vaultFixture';
import { VaultModel } from './vaultModel';

const SEQUENCE_COUNT = 1000;
/** Gives every sequence items and a backup to work on. */
const INITIAL_STEPS = ['createLogin', 'createNote', 'attachPhoto', 'saveBackup'].map((name) => ({
  name,
  index: 0,
}));

const step = fc.record({ name: fc.constantFrom(...Object.keys(COMMANDS)), index: fc.nat(5) });

async function readVisibleItems(app) {
  const { store } = app;
  const items = {};
  for (const { id, deletedAt, isFavorite } of store.getSummaries(entryType)) {
    const { password } = await store.getRecord(entryType, id);
    items[id] = { kind: 'entry', isTrashed: deletedAt !== null, text: password, isMarked: isFavorite };
  }
  for (const { id, deletedAt } of store.getSummaries(taskType)) {
    const { title, noteId } = await store.getRecord(taskType, id);
    items[id] = { kind: 'task', isTrashed: deletedAt !== null, text: title, noteId };
  }
  for (const { id, deletedAt, isPinned, lockMode } of store.getSummaries(noteType)) {
    const { text, files } = await readWholeNote(app, id);
    const isLocked = lockMode !== 'none';
    items[id] = { kind: 'note', isTrashed: deletedAt !== null, text, isMarked: isPinned, isLocked, files };
  }
  return items;
}

function findOrphanRecords({ store }) {
  return [noteVersionType, attachmentType]
    .flatMap((type) => store.getSummaries(type))
    .filter(({ noteId }) => !store.getSummary(noteType, noteId));
}

async function runSteps(run, steps) {
  for (const { name, index } of steps) {
    run.model.stepIndex += 1;
    run.app.currentTimeMs = START_TIME_MS + run.model.stepIndex * 1000;
    await COMMANDS[name](run, { index, text: `Text ${run.model.stepIndex}` });
  }
}

async function createInitialRun() {
  const app = await launchApp(new Map(), { seed: 'setup' });
  await app.session.credentials.enableBiometric(await app.session.createVault(MASTER_PASSWORD), 'prompt');
  const run = {
    app,
    model: new VaultModel(),
    backupKey: await createBackupKey(app.ports.crypto, BACKUP_PASSWORD),
  };
  await runSteps(run, INITIAL_STEPS);
  return { disk: await app.killApp(), model: run.model, backupKey: run.backupKey };
}

test(`${SEQUENCE_COUNT} random operation sequences agree with the model`, async () => {
  const { disk, model, backupKey } = await createInitialRun();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 10 }), async (steps) => {
      const run = {
        app: await launchApp(disk),
        model: Object.assign(new VaultModel(), structuredClone(model)),
        backupKey,
      };
      try {
        await run.app.unlockVault();
        await runSteps(run, steps);
        expect(await readVisibleItems(run.app)).toEqual(run.model.getVisibleItems());
        expect(run.app.store.getDamagedRecords()).toEqual([]);
        expect(findOrphanRecords(run.app)).toEqual([]);
        expect(await findStrayFiles(run.app)).toEqual([]);
      } finally {
        await run.app.killApp();
      }
    }),
    { numRuns: SEQUENCE_COUNT },
  );
}, 600_000);
