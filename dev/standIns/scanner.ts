import type { ScannerPort } from '../../src/core/ports/scanner';

export interface ScannerStandIn extends ScannerPort {
  isCameraAllowed: boolean;
  /** Plays the user who holds a QR code with `text` in front of the camera. */
  presentCode(text: string): void;
  /** Returns the function that removes `listener`. */
  subscribeToCamera(listener: (text: string) => void): () => void;
}

/** `scanPickedImage` acts as a cancelled picker until the preview or a test assigns its own. */
export function createScannerStandIn(): ScannerStandIn {
  const listeners = new Set<(text: string) => void>();
  const standIn: ScannerStandIn = {
    isCameraAllowed: true,
    hasCameraPermission: async () => standIn.isCameraAllowed,
    requestCameraPermission: async () => standIn.isCameraAllowed,
    scanPickedImage: async () => null,
    presentCode: (text) => [...listeners].forEach((listener) => listener(text)),
    subscribeToCamera(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return standIn;
}
