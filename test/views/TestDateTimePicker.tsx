export function TestDateTimePicker() {
  return null;
}
