import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ImageScanError } from '../core/ports/scanner';
import { CameraScannerView } from './CameraScannerView';
import { createScannerAdapter } from './scanner';

const mockDeleteFile = jest.fn();

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
  scanFromURLAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.delete = () => mockDeleteFile(uri);
  },
}));

const COPY_URI = 'file:///cache/ImagePicker/copy.png';
const scanner = createScannerAdapter();

beforeEach(() => {
  jest.resetAllMocks();
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: COPY_URI }] });
  scanFromURLAsync.mockResolvedValue([]);
});

describe('permission', () => {
  test.each([true, false])('reports granted: %s after a request', async (granted) => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
    expect(await scanner.requestCameraPermission()).toBe(granted);
  });

  test('checks without prompting', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await scanner.hasCameraPermission()).toBe(false);
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('scanPickedImage', () => {
  test('scans an uncompressed copy for QR codes', async () => {
    await scanner.scanPickedImage();
    expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
    expect(scanFromURLAsync).toHaveBeenCalledWith(COPY_URI, ['qr']);
  });

  test('prefers the raw value to the display value', async () => {
    scanFromURLAsync.mockResolvedValue([{ data: 'display', raw: 'android' }, { data: 'ios' }]);
    expect(await scanner.scanPickedImage()).toEqual(['android', 'ios']);
  });

  test('resolves to null when the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await scanner.scanPickedImage()).toBeNull();
  });

  test('deletes the copy after a scan', async () => {
    await scanner.scanPickedImage();
    expect(mockDeleteFile).toHaveBeenCalledWith(COPY_URI);
  });

  test('rejects with ImageScanError and deletes the copy when ML Kit is unavailable', async () => {
    scanFromURLAsync.mockRejectedValue(new Error('MLKit is not available on this device.'));
    await expect(scanner.scanPickedImage()).rejects.toThrow(ImageScanError);
    expect(mockDeleteFile).toHaveBeenCalledWith(COPY_URI);
  });
});

describe('CameraScannerView', () => {
  test('configures the back camera for QR codes, with the torch', () => {
    render(<CameraScannerView isTorchOn />);
    expect(screen.root.props).toMatchObject({
      facing: 'back',
      enableTorch: true,
      barcodeScannerSettings: { barcodeTypes: ['qr'] },
    });
  });

  test('reports the text of a code', () => {
    const onScan = jest.fn();
    render(<CameraScannerView onScan={onScan} />);
    fireEvent(screen.root, 'barcodeScanned', { data: 'display', raw: 'otpauth://totp/me' });
    expect(onScan).toHaveBeenCalledWith('otpauth://totp/me');
  });

  test('reports a camera that cannot start', () => {
    const onError = jest.fn();
    render(<CameraScannerView onError={onError} />);
    fireEvent(screen.root, 'mountError', { message: 'Camera in use' });
    expect(onError).toHaveBeenCalledTimes(1);
  });
});
