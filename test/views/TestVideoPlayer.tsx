export function TestVideoPlayer() {
  return null;
}
