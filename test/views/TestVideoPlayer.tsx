import { View } from 'react-native';

export function TestVideoPlayer(props) {
  return <View testID="video-player" {...props} />;
}
