import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import type { MediaFile, MediaPickResult, MediaPort } from '../core/ports/media';

const MAX_SELECTION_COUNT = 20;
/** About 50 MB of 1080p video, so that a recording is not refused after it was made. */
const MAX_RECORDING_SECONDS = 20;
const DEFAULT_MIME_TYPES = { image: 'image/jpeg', video: 'video/mp4' };
const IMAGE_QUALITY = 0.92;
const THUMBNAIL_QUALITY = 0.7;
const VIDEO_LOAD_TIMEOUT_MS = 10_000;

interface RenderOptions {
  format: SaveFormat;
  compress: number;
  size?: { width: number } | { height: number };
}

/** The picker reports an unknown dimension as 0 or -1. */
function convertDimension(pixelCount: number): number | null {
  return pixelCount > 0 ? pixelCount : null;
}

function convertAsset({ uri, type, mimeType, width, height }: ImagePickerAsset): MediaFile {
  const kind = type === 'video' || mimeType?.startsWith('video/') ? 'video' : 'image';
  return {
    uri,
    kind,
    mimeType: mimeType?.startsWith(`${kind}/`) ? mimeType : DEFAULT_MIME_TYPES[kind],
    width: convertDimension(width),
    height: convertDimension(height),
  };
}

function convertResult({ assets }: ImagePickerResult): MediaPickResult {
  return { status: 'finished', files: (assets ?? []).map(convertAsset) };
}

/** Saving encodes the decoded bitmap, so no metadata of `source` reaches the new file. */
async function renderImage(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
  { format, compress, size }: RenderOptions,
): Promise<MediaFile> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    const image = await context.renderAsync();
    const { uri, width, height } = await image.saveAsync({ format, compress }).finally(() => image.release());
    return { uri, width, height, kind: 'image', mimeType: `image/${format}` };
  } finally {
    context.release();
  }
}

function getThumbnailSize({ width, height }: MediaFile, maxSize: number): RenderOptions['size'] {
  if (width === null || height === null) return { width: maxSize };
  if (Math.max(width, height) <= maxSize) return undefined;
  return width >= height ? { width: maxSize } : { height: maxSize };
}

/** iOS returns no thumbnails until the player holds the item, which it loads asynchronously. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => handleStatus('error'), VIDEO_LOAD_TIMEOUT_MS);
    const subscription = player.addListener('statusChange', ({ status }) => handleStatus(status));
    handleStatus(player.status);

    function handleStatus(status: VideoPlayer['status']) {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      subscription.remove();
      if (status === 'readyToPlay') resolve();
      else reject(new Error(`The video failed to load or exceeded ${VIDEO_LOAD_TIMEOUT_MS} ms`));
    }
  });
}

async function createVideoThumbnail(uri: string, maxSize: number): Promise<MediaFile> {
  const player = createVideoPlayer(uri);
  try {
    await waitUntilLoaded(player);
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth: maxSize, maxHeight: maxSize });
    if (!frame) throw new Error('generateThumbnailsAsync returned no frame');
    return await renderImage(frame, { format: SaveFormat.JPEG, compress: THUMBNAIL_QUALITY }).finally(() =>
      frame.release(),
    );
  } finally {
    player.release();
  }
}

export function createMediaAdapter(): MediaPort {
  return {
    canRecordVideo: Platform.OS === 'android',

    async pickMedia(source) {
      // The system photo picker needs no permission.
      if (source === 'library') {
        return convertResult(
          await launchImageLibraryAsync({
            mediaTypes: ['images', 'videos'],
            allowsMultipleSelection: true,
            selectionLimit: MAX_SELECTION_COUNT,
            quality: 1,
            preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
          }),
        );
      }
      if (!(await requestCameraPermissionsAsync()).granted) return { status: 'cameraDenied' };
      const mediaType = source === 'videoCamera' ? 'videos' : 'images';
      return convertResult(
        await launchCameraAsync({
          mediaTypes: [mediaType],
          quality: 1,
          videoMaxDuration: MAX_RECORDING_SECONDS,
        }),
      );
    },

    reencodeImage: ({ uri, mimeType }) =>
      renderImage(uri, {
        format: mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: IMAGE_QUALITY,
      }),

    createThumbnail: (file, maxSize) =>
      file.kind === 'video'
        ? createVideoThumbnail(file.uri, maxSize)
        : renderImage(file.uri, {
            format: SaveFormat.JPEG,
            compress: THUMBNAIL_QUALITY,
            size: getThumbnailSize(file, maxSize),
          }),
  };
}
