export function PreviewVideoPlayer() {
  return null;
}
