export interface ClockPort {
  /** Unix time. The user can change it. */
  getCurrentTimeMs(): number;
  /** Time since boot, including sleep. The user cannot change it. */
  getMonotonicTimeMs(): number;
}
