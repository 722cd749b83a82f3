export function NativeVideoPlayer() {
  return null;
}
