import type { UnlockedVault } from '../../src/core/session/unlockedVault';
import type { StandIns } from '../standIns';

export async function addSampleNotes(vault: UnlockedVault, standIns: StandIns): Promise<void> {}
