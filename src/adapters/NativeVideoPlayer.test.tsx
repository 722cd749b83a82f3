import { render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { NativeVideoPlayer } from './NativeVideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

function renderPlayer(onError = jest.fn()) {
  const player = { play: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) };
  useVideoPlayer.mockImplementation((_source, setUpPlayer) => {
    setUpPlayer(player);
    return player;
  });
  render(<NativeVideoPlayer uri="file:///cache/a.mp4" onError={onError} />);
  return player;
}

test('plays the file without caching it', () => {
  expect(renderPlayer().play).toHaveBeenCalled();
  expect(useVideoPlayer.mock.lastCall[0]).toEqual({ uri: 'file:///cache/a.mp4', useCaching: false });
});

test('keeps the picture inside the protected window', () => {
  expect(renderPlayer().allowsExternalPlayback).toBe(false);
  expect(screen.root.props).toMatchObject({
    fullscreenOptions: { enable: false },
    allowsPictureInPicture: false,
  });
});

test('reports only the error status', () => {
  const onError = jest.fn();
  const [[, emitStatus]] = renderPlayer(onError).addListener.mock.calls;
  emitStatus({ status: 'readyToPlay' });
  emitStatus({ status: 'error' });
  expect(onError).toHaveBeenCalledTimes(1);
});
