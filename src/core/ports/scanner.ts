/** The image could not be decoded, or the device has no decoder: Android needs the Play Store for one. */
export class ImageScanError extends Error {
  override name = 'ImageScanError';

  constructor(cause: unknown) {
    super('The picked image could not be scanned for QR codes', { cause });
  }
}

export interface ScannerPort {
  hasCameraPermission(): Promise<boolean>;
  /** May open system UI. Resolves to true when the permission is granted. */
  requestCameraPermission(): Promise<boolean>;
  /**
   * Opens the photo picker and resolves to the text of every QR code in the image, or to null when the user
   * cancels. No copy of the image remains. Rejects with `ImageScanError`.
   */
  scanPickedImage(): Promise<string[] | null>;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}
