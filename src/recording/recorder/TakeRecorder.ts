import { createStore } from 'zustand/vanilla';

import { getCaptureHub, type CaptureHub, type TakeListener } from '@/src/audio/CaptureHub';
import type { CaptureControl, CaptureFailure } from '@/src/audio/Microphone';
import { getEntitlementStore } from '@/src/billing/EntitlementStore';
import { getRemainingCount, type Allowances } from '@/src/billing/freeLimits';
import { memoizeByServices } from '@/src/services/memoizeByServices';
import type { Services } from '@/src/services/Services';

import { InputProbe } from './InputProbe';
import { LevelMonitor, NO_LEVELS, type Levels } from './LevelMonitor';
import { TakeWriter, type HaltReason } from './TakeWriter';
import { getRemainingSec } from '../takes/freeSpace';
import { getTakeLibrary, type TakeLibrary } from '../takes/TakeLibrary';
import type { WavFormat } from '../wav/wavFormat';

/** What rules out a take before the microphone is opened. */
export type StartObstacle = 'take-limit' | 'low-space' | 'write-error';

/** Anything but `recorded` means that nothing was stored and no free take was used. */
export type RecordOutcome =
  'recorded' | 'cancelled' | 'mono-input' | StartObstacle | CaptureFailure;

/** Why the last take ended without the user asking, or that it still needs its repair. */
export type TakeNotice = HaltReason | CaptureFailure | 'recovered' | 'unsaved';

export type RecorderState = {
  status: 'idle' | 'starting' | 'recording' | 'paused' | 'saving';
  format: WavFormat;
  elapsedSec: number;
  freeByteCount: number;
  notice: TakeNotice | null;
};

type StopRequest = 'user' | HaltReason | CaptureFailure;

/** Estimates of free space use this until the microphone has reported its own rate. */
const NOMINAL_FORMAT: WavFormat = { channels: 2, sampleRate: 48000 };
/** A free take is not spent on less room than this. */
const MIN_REMAINING_SEC = 10;

/** Runs one take at a time. It lives outside React, which Android can unmount during a take. */
export class TakeRecorder {
  readonly state = createStore<RecorderState>(() => ({
    status: 'idle',
    format: NOMINAL_FORMAT,
    elapsedSec: 0,
    freeByteCount: 0,
    notice: null,
  }));
  readonly levels = createStore<Levels>(() => NO_LEVELS);
  private readonly hub: CaptureHub;
  private readonly library: TakeLibrary;
  private recovery: Promise<void> | null = null;
  private requestStop: ((reason: StopRequest) => void) | null = null;

  constructor(private readonly services: Services) {
    this.hub = getCaptureHub(services);
    this.library = getTakeLibrary(services);
    this.refreshFreeSpace();
  }

  /** Succeeds once per process and before any take starts, so it never touches a running one. */
  recover(): Promise<void> {
    this.recovery ??= this.library.recoverTakes().then(
      (hasRepairedTake) => {
        if (hasRepairedTake) this.state.setState({ notice: 'recovered' });
      },
      (error: unknown) => {
        this.recovery = null;
        throw error;
      },
    );
    return this.recovery;
  }

  refreshFreeSpace(): void {
    this.state.setState({ freeByteCount: this.services.fileStore.getFreeByteCount() });
  }

  async findObstacle(): Promise<StartObstacle | null> {
    try {
      await this.recover();
      const takeCount = this.library.store.createdCount.getState();
      if (getRemainingCount(this.getAllowances().takeCount, takeCount) === 0) return 'take-limit';
      this.refreshFreeSpace();
      const { freeByteCount } = this.state.getState();
      return getRemainingSec(freeByteCount, NOMINAL_FORMAT) < MIN_REMAINING_SEC
        ? 'low-space'
        : null;
    } catch {
      return 'write-error';
    }
  }

  /** Listens for half a second in two channels, and stores nothing. */
  testStereo(): Promise<'stereo' | 'mono' | 'cancelled' | CaptureFailure> {
    return this.runCapture(async () => {
      const probe = new InputProbe();
      const failure = new Promise<CaptureFailure>((onFailure) => {
        void this.hub.startTake(
          { channelCount: 2 },
          { onBlock: (block) => probe.push(block), onFailure },
        );
      });
      const mode = probe.format.then(({ channels }) => (channels === 2 ? 'stereo' : 'mono'));
      return Promise.race([mode, failure]);
    });
  }

  /** Resolves when the take has ended and is stored, or with the reason why it did not start. */
  record(channelCount: 1 | 2): Promise<RecordOutcome> {
    return this.runCapture(async () => {
      const obstacle = await this.findObstacle();
      if (obstacle) return obstacle;
      await this.services.microphone.prepareBackgroundCapture();
      return this.captureTake(channelCount);
    });
  }

  stop(): void {
    this.requestStop?.('user');
  }

  resume(): void {
    this.services.microphone.resume();
    this.handleControl('resume');
  }

  dismissNotice(): void {
    this.state.setState({ notice: null });
  }

  private async runCapture<Result>(capture: () => Promise<Result>): Promise<Result | 'cancelled'> {
    if (this.state.getState().status !== 'idle') return 'cancelled';
    this.state.setState({ status: 'starting', elapsedSec: 0, notice: null });
    try {
      return await capture();
    } finally {
      await this.hub.stopTake();
      this.requestStop = null;
      this.levels.setState(NO_LEVELS);
      this.state.setState({ status: 'idle' });
    }
  }

  private async captureTake(channelCount: 1 | 2): Promise<RecordOutcome> {
    const stopRequest = new Promise<StopRequest>((resolve) => (this.requestStop = resolve));
    const probe = new InputProbe();
    const monitor = new LevelMonitor();
    const writer = this.createWriter();
    const listener: TakeListener = {
      onBlock: (block) => {
        probe.push(block);
        writer.push(block);
        this.levels.setState(monitor.push(block));
      },
      onFailure: (failure) => this.requestStop?.(failure),
      onControl: (control) => this.handleControl(control),
    };
    void this.hub.startTake({ channelCount, continuesInBackground: true }, listener);

    // The writer holds the first blocks in memory, so a failed start stores and counts nothing.
    const format = await Promise.race([probe.format, stopRequest]);
    if (format === 'user' || format === 'free-limit') return 'cancelled';
    if (typeof format === 'string') return format;
    if (format.channels !== channelCount) return 'mono-input';
    try {
      await writer.open(format);
    } catch {
      return 'write-error';
    }
    const closeWriter = async (): Promise<void> => writer.close(await stopRequest);
    listener.onDrained = closeWriter;
    const status = this.services.microphone.isPaused() ? 'paused' : 'recording';
    this.state.setState({ status, format });

    const reason = await stopRequest;
    this.state.setState({ status: 'saving' });
    await this.hub.stopTake();
    // Covers a microphone that had already stopped when the take was opened.
    await closeWriter();
    if (!writer.isSaved) this.state.setState({ notice: 'unsaved' });
    else if (reason !== 'user') this.state.setState({ notice: reason });
    return 'recorded';
  }

  private createWriter(): TakeWriter {
    return new TakeWriter({
      library: this.library,
      getFreeByteCount: () => this.services.fileStore.getFreeByteCount(),
      getMaxDurationSec: () => this.getAllowances().takeDurationSec,
      onProgress: (elapsedSec, freeByteCount) => this.state.setState({ elapsedSec, freeByteCount }),
      onHalt: (reason) => this.requestStop?.(reason),
    });
  }

  private handleControl(control: CaptureControl): void {
    const { status } = this.state.getState();
    if (control === 'stop') this.stop();
    else if (status === 'recording' || status === 'paused') {
      this.state.setState({ status: control === 'pause' ? 'paused' : 'recording' });
    }
  }

  private getAllowances(): Allowances {
    return getEntitlementStore(this.services).getAllowances();
  }
}

export const getTakeRecorder = memoizeByServices((services) => new TakeRecorder(services));
