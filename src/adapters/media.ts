import type { MediaPort } from '../core/ports/media';

export function createMediaAdapter(): MediaPort {
  return {};
}
