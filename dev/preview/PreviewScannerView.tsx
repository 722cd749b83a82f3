import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScannerViewProps } from '../../src/core/ports/scanner';
import { usePorts } from '../../src/features/shell/appContext';
import type { ScannerStandIn } from '../standIns/scanner';

/** Reports the codes that are presented to the scanner stand-in. */
export function PreviewScannerView({ isTorchOn, onScan }: ScannerViewProps) {
  const scanner = usePorts().scanner as ScannerStandIn;
  useEffect(() => scanner.subscribeToCamera(onScan), [scanner, onScan]);
  return (
    <View
      testID="camera"
      style={[StyleSheet.absoluteFill, { backgroundColor: isTorchOn ? '#59635F' : '#232B28' }]}
    />
  );
}
