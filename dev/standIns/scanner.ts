import type { ScannerPort } from '../../src/core/ports/scanner';
import type { StandInContext } from './context';

export function createScannerStandIn(context: StandInContext): ScannerPort {
  return {};
}
