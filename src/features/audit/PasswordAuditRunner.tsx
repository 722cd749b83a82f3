export function PasswordAuditRunner() {
  return null;
}
