import jsQR from 'jsqr';

import { ImageScanError } from '../../src/core/ports/scanner';
import type { StandIns } from '../standIns';
import { chooseBrowserFiles } from './browserFiles';

async function decodeQrImage(blob: Blob): Promise<string[]> {
  const image = new Image();
  image.src = URL.createObjectURL(blob);
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const { naturalWidth: width, naturalHeight: height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.drawImage(image, 0, 0, width, height);
  const code = jsQR(context.getImageData(0, 0, width, height).data, width, height);
  return code ? [code.data] : [];
}

/** Implements `ScannerPort.scanPickedImage` with the browser's file chooser. */
export async function scanBrowserImage(): Promise<string[] | null> {
  const [file] = await chooseBrowserFiles({ allowsMultiple: false, accept: 'image/*' });
  if (!file) return null;
  return decodeQrImage(new Blob([file.bytes], { type: file.mimeType })).catch((error) => {
    throw new ImageScanError(error);
  });
}

export function connectBrowserScanner({ scanner }: StandIns): void {
  scanner.scanPickedImage = scanBrowserImage;
}
