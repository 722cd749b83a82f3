import type { ScannerPort } from '../core/ports/scanner';

export function createScannerAdapter(): ScannerPort {
  return {};
}
