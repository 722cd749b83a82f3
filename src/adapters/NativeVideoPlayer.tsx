import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '../core/ports/media';

/** Full screen, picture in picture and AirPlay are off, because they leave the app's protected window. */
export function NativeVideoPlayer({ uri, onError }: VideoPlayerProps) {
  const player = useVideoPlayer({ uri, useCaching: false }, (newPlayer) => {
    newPlayer.allowsExternalPlayback = false;
    newPlayer.play();
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      surfaceType="textureView"
      fullscreenOptions={{ enable: false }}
      allowsPictureInPicture={false}
      allowsVideoFrameAnalysis={false}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { flex: 1 } });
