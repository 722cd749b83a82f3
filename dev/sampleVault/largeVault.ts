import { RecordGenerator } from '../../bench/seededRecords.mjs';
import { entryType } from '../../src/core/entries/entry';
import { noteType } from '../../src/core/notes/note';
import { otpAccountType } from '../../src/core/otp/otpAccount';
import type { UnlockedVault } from '../../src/core/session/unlockedVault';
import type { Identified, RecordType } from '../../src/core/storage/recordType';
import { taskType } from '../../src/core/tasks/task';

/** Adds the benchmark's seeded records: 10,000 logins, 5,000 notes, 5,000 tasks and 500 codes. */
export async function populateLargeVault({ store }: UnlockedVault): Promise<void> {
  const generator = new RecordGenerator();

  function addRecords<TRecord extends Identified>(
    type: RecordType<TRecord>,
    recordCount: number,
    createRecord: (index: number) => unknown,
  ) {
    return store.transact((transaction) => {
      for (let index = 0; index < recordCount; index += 1)
        transaction.putRecord(type, type.schema.parse(createRecord(index)));
    });
  }

  await addRecords(entryType, 10_000, () => generator.createLogin());
  await addRecords(noteType, 5000, () => generator.createNote());
  await addRecords(taskType, 5000, () => generator.createTask());
  await addRecords(otpAccountType, 500, (index) => generator.createOtpAccount(index));
}
