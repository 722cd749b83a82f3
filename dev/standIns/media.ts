import type { MediaPort } from '../../src/core/ports/media';
import type { StandInContext } from './context';

export function createMediaStandIn(context: StandInContext): MediaPort {
  return {};
}
