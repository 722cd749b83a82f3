export function ReminderRunner() {
  return null;
}
