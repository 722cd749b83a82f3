import { useEffect } from 'react';

import { PasswordAuditService } from '../../core/audit/passwordAuditService';
import { useService } from '../shell/vaultHooks';

/** Starts the background audit once the first screen is up. The service then follows every change. */
export function PasswordAuditRunner() {
  const passwordAudit = useService(PasswordAuditService);
  useEffect(() => {
    void passwordAudit.auditEntries();
  }, [passwordAudit]);
  return null;
}
