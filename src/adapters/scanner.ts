import { Camera, scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ImageScanError, type ScannerPort } from '../core/ports/scanner';

/** On Android, `data` is ML Kit's display value, which may omit content; `raw` is absent on iOS. */
export function getBarcodeText({ raw, data }: { raw?: string; data: string }): string {
  return raw ?? data;
}

export function createScannerAdapter(): ScannerPort {
  return {
    hasCameraPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
    requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,

    async scanPickedImage() {
      // Lossy compression would blur a dense code.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
      const copyUri = assets?.[0]?.uri;
      if (!copyUri) return null;
      try {
        return (await scanFromURLAsync(copyUri, ['qr'])).map(getBarcodeText);
      } catch (error) {
        throw new ImageScanError(error);
      } finally {
        new File(copyUri).delete();
      }
    },
  };
}
