import type { ClockStandIn } from './clock';
import type { FileSystemStandIn } from './fileSystem';
import type { StandInStorage } from './storage';

/** The parts of the simulated device that other stand-ins build on. */
export interface StandInContext {
  storage: StandInStorage;
  clock: ClockStandIn;
  fileSystem: FileSystemStandIn;
}
