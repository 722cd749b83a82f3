export type MediaKind = 'image' | 'video';

export type MediaSource = 'library' | 'photoCamera' | 'videoCamera';

/** A plaintext temporary file, which the caller deletes after use. */
export interface MediaFile {
  uri: string;
  kind: MediaKind;
  mimeType: string;
  /** Null when the platform does not report it. */
  width: number | null;
  height: number | null;
}

/** `files` is empty when the user cancels. */
export type MediaPickResult = { status: 'finished'; files: MediaFile[] } | { status: 'cameraDenied' };

export interface MediaPort {
  /** False on iOS, where recording needs the microphone permission that the app does not hold. */
  canRecordVideo: boolean;
  /** Opens system UI; call it inside `AutoLock.runWithSystemUi`. */
  pickMedia(source: MediaSource): Promise<MediaPickResult>;
  /** Writes the pixels, upright and without metadata, to a new file: PNG for a PNG, otherwise JPEG. */
  reencodeImage(image: MediaFile): Promise<MediaFile>;
  /** Writes a JPEG of the image or of the video's first frame, whose longer side is at most `maxSize` pixels. */
  createThumbnail(file: MediaFile, maxSize: number): Promise<MediaFile>;
}

export interface VideoPlayerProps {
  /** A plaintext temporary file. Playback starts at once. */
  uri: string;
  onError: () => void;
}
