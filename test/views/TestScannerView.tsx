export function TestScannerView() {
  return null;
}
