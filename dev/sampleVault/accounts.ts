import type { UnlockedVault } from '../../src/core/session/unlockedVault';
import type { StandIns } from '../standIns';

export async function addSampleAccounts(vault: UnlockedVault, standIns: StandIns): Promise<void> {}
