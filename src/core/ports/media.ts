export type MediaPort = object;

export type VideoPlayerProps = object;
