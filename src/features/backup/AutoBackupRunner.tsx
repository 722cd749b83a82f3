export function AutoBackupRunner() {
  return null;
}
