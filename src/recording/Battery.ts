export interface Battery {
  /** From 0 to 1. Null while the phone is plugged in or the level is unknown. */
  getUnpluggedLevel(): Promise<number | null>;
}
