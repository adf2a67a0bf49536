import type { Battery } from '@/src/recording/Battery';

export class FakeBattery implements Battery {
  unpluggedLevel: number | null = null;

  getUnpluggedLevel(): Promise<number | null> {
    return Promise.resolve(this.unpluggedLevel);
  }
}
