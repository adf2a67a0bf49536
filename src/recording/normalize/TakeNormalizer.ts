import { createStore } from 'zustand/vanilla';

import { getCaptureHub } from '@/src/audio/CaptureHub';
import { getEntitlementStore } from '@/src/billing/EntitlementStore';
import { memoizeByServices } from '@/src/services/memoizeByServices';
import type { Services } from '@/src/services/Services';

import { normalizeWav } from './normalizeWav';
import { getRemainingSec } from '../takes/freeSpace';
import type { Take } from '../takes/Take';
import { countStoredFrames, inspectTakeFile } from '../takes/takeFile';
import { getTakeLibrary, type TakeLibrary } from '../takes/TakeLibrary';
import { getAudioPath } from '../takes/takePaths';

/** After anything but `normalized`, the take is unchanged. */
export type NormalizeOutcome =
  'normalized' | 'cancelled' | 'busy' | 'free-limit' | 'low-space' | 'silent' | 'failed';

export type NormalizeProgress = { takeId: string; percent: number };

/** Lets touches and renders run between two chunks. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Normalizes one take at a time, and carries on when its screen is left. */
export class TakeNormalizer {
  readonly progress = createStore<NormalizeProgress | null>(() => null);
  private readonly library: TakeLibrary;
  private isCancelled = false;

  constructor(private readonly services: Services) {
    this.library = getTakeLibrary(services);
  }

  async normalize(takeId: string): Promise<NormalizeOutcome> {
    if (this.progress.getState() || this.isTakeRunning()) return 'busy';
    this.isCancelled = false;
    this.progress.setState({ takeId, percent: 0 }, true);
    const outcome = await this.replaceTake(takeId).catch(() => 'failed' as const);
    try {
      this.library.removeOtherVersion(this.library.getTake(takeId));
    } catch {
      // The next launch removes it.
    }
    this.progress.setState(null, true);
    return outcome;
  }

  cancel(): void {
    this.isCancelled = true;
  }

  /** A running take gets the free space and the JS thread to itself. */
  private isTakeRunning(): boolean {
    return getCaptureHub(this.services).isTakeRunning.getState();
  }

  private async replaceTake(takeId: string): Promise<NormalizeOutcome> {
    const { fileStore } = this.services;
    const take = this.library.getTake(takeId);
    // The copy would overwrite its own source.
    if (take.normalized) return 'normalized';
    const { normalizeDurationSec } = getEntitlementStore(this.services).getAllowances();
    if (take.durationSec > normalizeDurationSec) return 'free-limit';
    if (getRemainingSec(fileStore.getFreeByteCount(), take) < take.durationSec) return 'low-space';

    const changes = { normalized: true, filePath: getAudioPath(takeId, true, take.title) };
    const outcome = await this.writeCopy(take, changes.filePath);
    if (outcome !== 'normalized') return outcome;
    if (inspectTakeFile(fileStore, { ...take, ...changes }) !== 'intact') return 'failed';
    await this.library.updateTake(takeId, () => changes);
    return 'normalized';
  }

  private async writeCopy(take: Take, targetPath: string): Promise<NormalizeOutcome> {
    const { fileStore } = this.services;
    const frameCount = countStoredFrames(fileStore, take);
    const steps = normalizeWav(fileStore, {
      sourcePath: take.filePath,
      targetPath,
      format: take,
      frameCount,
    });
    let step = steps.next();
    while (!step.done) {
      const percent = Math.floor(100 * step.value);
      if (percent !== this.progress.getState()?.percent) this.progress.setState({ percent });
      await yieldToEventLoop();
      step = this.isCancelled || this.isTakeRunning() ? steps.return('cancelled') : steps.next();
    }
    return step.value;
  }
}

export const getTakeNormalizer = memoizeByServices((services) => new TakeNormalizer(services));
