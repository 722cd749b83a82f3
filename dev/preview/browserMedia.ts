import type { StandIns } from '../standIns';

export function connectBrowserMedia(standIns: StandIns): void {}
