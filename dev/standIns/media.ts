import type { Bytes } from '../../src/core/ports/crypto';
import type { MediaFile, MediaPort, MediaSource } from '../../src/core/ports/media';
import type { StandInContext } from './context';

export interface MediaBytes {
  mimeType: string;
  bytes: Bytes;
  width?: number;
  height?: number;
}

export interface MediaStandIn extends MediaPort {
  isCameraAllowed: boolean;
  /** Plays the user in the picker. The preview opens the browser's file chooser; tests assign their own. */
  chooseMedia(source: MediaSource): Promise<MediaBytes[]>;
  /** Plays the phone's codecs. The preview draws on a canvas; by default the first `maxSize` bytes are copied. */
  renderImage(input: MediaBytes, output: { mimeType: string; maxSize: number }): Promise<MediaBytes>;
  /** Writes a temporary file, as the picker does. */
  createFile(content: MediaBytes): Promise<MediaFile>;
}

export function createMediaStandIn({ fileSystem }: StandInContext): MediaStandIn {
  let fileCount = 0;

  async function renderFile(file: MediaFile, mimeType: string, maxSize: number): Promise<MediaFile> {
    const input = { mimeType: file.mimeType, bytes: await fileSystem.readFile(file.uri) };
    return standIn.createFile(await standIn.renderImage(input, { mimeType, maxSize }));
  }

  const standIn: MediaStandIn = {
    canRecordVideo: true,
    isCameraAllowed: true,
    chooseMedia: async () => [],
    renderImage: async ({ bytes }, { mimeType, maxSize }) => ({ mimeType, bytes: bytes.slice(0, maxSize) }),

    async createFile({ mimeType, bytes, width = null, height = null }) {
      fileCount += 1;
      const uri = fileSystem.getFileUri('temporary', `media-${fileCount}`);
      await fileSystem.writeFile(uri, bytes);
      return { uri, kind: mimeType.startsWith('video/') ? 'video' : 'image', mimeType, width, height };
    },

    async pickMedia(source) {
      if (source !== 'library' && !standIn.isCameraAllowed) return { status: 'cameraDenied' };
      const contents = await standIn.chooseMedia(source);
      return { status: 'finished', files: await Promise.all(contents.map(standIn.createFile)) };
    },

    reencodeImage: (image) =>
      renderFile(image, image.mimeType === 'image/png' ? 'image/png' : 'image/jpeg', Infinity),
    createThumbnail: (file, maxSize) => renderFile(file, 'image/jpeg', maxSize),
  };
  return standIn;
}
