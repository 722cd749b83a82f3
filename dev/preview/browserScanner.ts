import type { StandIns } from '../standIns';

export function connectBrowserScanner(standIns: StandIns): void {}
