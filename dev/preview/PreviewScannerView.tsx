export function PreviewScannerView() {
  return null;
}
