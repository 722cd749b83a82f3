import { type BarcodeSettings, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { ScannerViewProps } from '../core/ports/scanner';
import { getBarcodeText } from './scanner';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function CameraScannerView({ isTorchOn, onScan, onError }: ScannerViewProps) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={(barcode) => onScan(getBarcodeText(barcode))}
      onMountError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
