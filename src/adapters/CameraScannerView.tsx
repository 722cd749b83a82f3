export function CameraScannerView() {
  return null;
}
