const MIME_TYPE_BY_EXTENSION = new Map([
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['gif', 'image/gif'],
  ['webp', 'image/webp'],
  ['avif', 'image/avif'],
  ['heic', 'image/heic'],
  ['heif', 'image/heif'],
  ['bmp', 'image/bmp'],
  ['mp4', 'video/mp4'],
  ['m4v', 'video/x-m4v'],
  ['mov', 'video/quicktime'],
  ['webm', 'video/webm'],
  ['mkv', 'video/x-matroska'],
  ['3gp', 'video/3gpp'],
]);

/** Returns null for a file that a note cannot show. */
export function getMediaMimeType(path: string): string | null {
  return MIME_TYPE_BY_EXTENSION.get(path.slice(path.lastIndexOf('.') + 1).toLowerCase()) ?? null;
}

/** Returns null for a type that a note cannot show. */
export function getMediaExtension(mimeType: string): string | null {
  return [...MIME_TYPE_BY_EXTENSION].find(([, candidate]) => candidate === mimeType)?.[0] ?? null;
}
