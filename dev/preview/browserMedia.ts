import type { MediaSource } from '../../src/core/ports/media';
import type { StandIns } from '../standIns';
import type { MediaBytes, MediaStandIn } from '../standIns/media';
import { chooseBrowserFiles } from './browserFiles';

const ACCEPTED_TYPES: Record<MediaSource, string> = {
  library: 'image/*,video/*',
  photoCamera: 'image/*',
  videoCamera: 'video/*',
};

/** Decodes an image, or the first frame of a video. */
async function decodeFrame({ bytes, mimeType }: MediaBytes): Promise<ImageBitmap> {
  const blob = new Blob([bytes], { type: mimeType });
  if (!mimeType.startsWith('video/')) return createImageBitmap(blob);
  const video = document.createElement('video');
  video.src = URL.createObjectURL(blob);
  try {
    await new Promise((resolve, reject) => {
      video.requestVideoFrameCallback(resolve);
      video.onerror = reject;
    });
    return await createImageBitmap(video);
  } finally {
    URL.revokeObjectURL(video.src);
  }
}

const renderImage: MediaStandIn['renderImage'] = async (input, { mimeType, maxSize }) => {
  const frame = await decodeFrame(input);
  const scale = Math.min(maxSize / Math.max(frame.width, frame.height), 1);
  const width = Math.ceil(frame.width * scale);
  const height = Math.ceil(frame.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(frame, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: mimeType });
  return { mimeType, width, height, bytes: new Uint8Array(await blob.arrayBuffer()) };
};

/** The browser's file chooser plays the library and the camera, and a canvas plays the codecs. */
export function connectBrowserMedia({ media }: StandIns): void {
  media.chooseMedia = (source) =>
    chooseBrowserFiles({ allowsMultiple: source === 'library', accept: ACCEPTED_TYPES[source] });
  media.renderImage = renderImage;
}
