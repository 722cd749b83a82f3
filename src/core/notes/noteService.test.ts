import { createNote, putRecords } from '../../../test/records';
import { createTestVault, executeSql, restartTestVault } from '../../../test/testVault';
import { DamagedRecordError } from '../storage/errors';
import { noteType } from './note';
import { NoteService } from './noteService';

test('updates the intact notes of a selection and reports the damaged one', async () => {
  const { ports, store: initialStore } = await createTestVault();
  await putRecords(initialStore, noteType, [createNote({ id: 'damaged' }), createNote({ id: 'intact' })]);
  await executeSql(ports, "UPDATE records SET ciphertext = zeroblob(64) WHERE id = 'damaged'");
  const { vault, store } = await restartTestVault(ports);
  const update = vault.getService(NoteService).updateProperties(['damaged', 'intact'], { color: 'blue' });
  await expect(update).rejects.toThrow(DamagedRecordError);
  expect(store.getSummary(noteType, 'intact').color).toBe('blue');
});
