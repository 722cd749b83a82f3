import { useStore } from 'zustand';

import { type AuditState, PasswordAuditService } from '../../core/audit/passwordAuditService';
import { useService } from '../shell/vaultHooks';

export function useAuditState(): AuditState {
  return useStore(useService(PasswordAuditService).state);
}
