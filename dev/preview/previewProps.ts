import type { VaultSession } from '../../src/core/session/vaultSession';
import type { StandIns } from '../standIns';

export interface PreviewProps {
  session: VaultSession;
  standIns: StandIns;
}
