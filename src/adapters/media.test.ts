import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { createMediaAdapter } from './media';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker/src/ImagePicker.types'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator/src/ImageManipulator.types'),
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const adapter = createMediaAdapter();
const PHOTO = {
  uri: 'file:///cache/a.heic',
  kind: 'image',
  mimeType: 'image/heic',
  width: 3000,
  height: 4000,
};
const VIDEO = {
  uri: 'file:///cache/a.mov',
  kind: 'video',
  mimeType: 'video/quicktime',
  width: 1920,
  height: 1080,
};

let image, context, frame, player;
beforeEach(() => {
  jest.resetAllMocks();
  image = {
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/new', width: 30, height: 40 })),
    release: jest.fn(),
  };
  context = { resize: jest.fn(), renderAsync: jest.fn(async () => image), release: jest.fn() };
  frame = { release: jest.fn() };
  player = {
    status: 'loading',
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    generateThumbnailsAsync: jest.fn(async () => [frame]),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  createVideoPlayer.mockReturnValue(player);
});

const emitPlayerStatus = (status) => player.addListener.mock.calls[0][1]({ status });

test('records video only on Android', () => {
  expect(adapter.canRecordVideo).toBe(Platform.OS === 'android');
});

describe('pickMedia', () => {
  test('converts library assets without asking for a permission', async () => {
    const assets = [
      { ...PHOTO, type: 'image' },
      { uri: 'file:///cache/b', type: 'video', mimeType: 'application/mp4', width: -1, height: 0 },
    ];
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
    expect((await adapter.pickMedia('library')).files).toEqual([
      PHOTO,
      { uri: 'file:///cache/b', kind: 'video', mimeType: 'video/mp4', width: null, height: null },
    ]);
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('returns no files when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await adapter.pickMedia('library')).toEqual({ status: 'finished', files: [] });
  });

  test('does not open the camera without permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await adapter.pickMedia('photoCamera')).toEqual({ status: 'cameraDenied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['photoCamera', 'images'],
    ['videoCamera', 'videos'],
  ])('opens %s for %s alone', async (source, expectedType) => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    await adapter.pickMedia(source);
    expect(launchCameraAsync.mock.calls[0][0].mediaTypes).toEqual([expectedType]);
  });
});

describe('reencodeImage', () => {
  test.each([
    ['image/heic', 'jpeg'],
    ['image/png', 'png'],
  ])('saves %s as %s at full size', async (mimeType, format) => {
    const result = await adapter.reencodeImage({ ...PHOTO, mimeType });
    expect(result).toMatchObject({ uri: 'file:///cache/new', mimeType: `image/${format}` });
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
    expect(context.resize).not.toHaveBeenCalled();
  });

  test('releases the bitmap when saving fails', async () => {
    image.saveAsync.mockRejectedValue(new Error('no space'));
    await expect(adapter.reencodeImage(PHOTO)).rejects.toThrow('no space');
    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});

describe('createThumbnail', () => {
  test.each([
    [3000, 4000, [[{ height: 1024 }]]],
    [4000, 3000, [[{ width: 1024 }]]],
    [800, 600, []],
  ])('limits the longer side of a %i by %i image', async (width, height, expectedCalls) => {
    await adapter.createThumbnail({ ...PHOTO, width, height }, 1024);
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test('takes the first frame once the video has loaded', async () => {
    const pendingThumbnail = adapter.createThumbnail(VIDEO, 1024);
    await Promise.resolve();
    expect(player.generateThumbnailsAsync).not.toHaveBeenCalled();
    emitPlayerStatus('readyToPlay');
    expect((await pendingThumbnail).mimeType).toBe('image/jpeg');
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(frame);
    expect(frame.release).toHaveBeenCalled();
  });

  test('releases the player when the video cannot be loaded', async () => {
    const pendingThumbnail = adapter.createThumbnail(VIDEO, 1024);
    emitPlayerStatus('error');
    await expect(pendingThumbnail).rejects.toThrow('failed to load');
    expect(player.release).toHaveBeenCalled();
  });

  test('rejects when the video never loads', async () => {
    jest.useFakeTimers();
    const pendingThumbnail = adapter.createThumbnail(VIDEO, 1024);
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
    await expect(pendingThumbnail).rejects.toThrow('failed to load');
  });
});
