import type { UnlockedVault } from '../../src/core/session/unlockedVault';
import type { StandIns } from '../standIns';
import { addSampleAccounts } from './accounts';
import { addSampleEntries } from './entries';
import { addSampleNotes } from './notes';
import { addSampleTasks } from './tasks';

export const SAMPLE_PASSWORD = 'correct horse battery';

export async function populateSampleVault(vault: UnlockedVault, standIns: StandIns): Promise<void> {
  await addSampleAccounts(vault, standIns);
  await addSampleEntries(vault, standIns);
  await addSampleNotes(vault, standIns);
  await addSampleTasks(vault, standIns);
}
