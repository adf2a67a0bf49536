import type { PcmBlock } from '@/src/audio/Microphone';

import { MIN_FREE_BYTE_COUNT } from '../takes/freeSpace';
import type { StopReason } from '../takes/Take';
import type { OpenTake, TakeLibrary } from '../takes/TakeLibrary';
import { encodePcm16 } from '../wav/pcm16';
import { getBytesPerFrame, MAX_DATA_BYTE_COUNT, type WavFormat } from '../wav/wavFormat';

export type HaltReason = 'free-limit' | 'low-space' | 'write-error';

export type TakeWriterOptions = {
  library: Pick<TakeLibrary, 'createTake' | 'completeTake'>;
  getFreeByteCount: () => number;
  /** Read for every block, so that a purchase lifts the limit of a running take. */
  getMaxDurationSec: () => number;
  /** Called at each whole second of audio. */
  onProgress: (elapsedSec: number, freeByteCount: number) => void;
  /** Called at most once, when the writer accepts no more blocks. */
  onHalt: (reason: HaltReason) => void;
  maxPartByteCount?: number;
};

/**
 * Writes one recording to disk, as several takes if it outgrows a WAV file. Limits are checked as
 * blocks arrive and never from a timer, which a locked Android phone would not run.
 */
export class TakeWriter {
  /** False once a part's header or record could not be written. Its samples stay on disk. */
  isSaved = true;
  private part: OpenTake | null = null;
  private partCount = 0;
  private firstTitle: string | undefined;
  private rollover: Promise<void> | null = null;
  /** Blocks that arrive while no part is open. */
  private pendingBlocks: PcmBlock[] = [];
  private frameCount = 0;
  private elapsedSec = 0;
  private maxDurationSec = 0;
  private isHalted = false;

  constructor(private readonly options: TakeWriterOptions) {}

  /** Lists the take, then writes the blocks pushed so far. A rejection leaves no take. */
  async open(format: WavFormat): Promise<void> {
    this.startPart(await this.options.library.createTake(format));
  }

  push(block: PcmBlock): void {
    if (this.isHalted) return;
    try {
      if (this.part) this.writeBlock(this.part, block);
      else this.pendingBlocks.push(block);
    } catch {
      this.halt('write-error');
    }
  }

  /** Waits for a rollover, then completes the open part, if there is one. It never rejects. */
  async close(reason: StopReason): Promise<void> {
    while (this.rollover) await this.rollover;
    await this.completePart(reason);
  }

  private startPart(part: OpenTake): void {
    this.rollover = null;
    this.part = part;
    this.partCount++;
    this.firstTitle ??= part.take.title;
    this.pendingBlocks.splice(0).forEach((block) => this.push(block));
  }

  private writeBlock({ take, writer }: OpenTake, { channels, sampleRate }: PcmBlock): void {
    const { getMaxDurationSec, maxPartByteCount = MAX_DATA_BYTE_COUNT } = this.options;
    // Losing the Full version during a take does not shorten it.
    this.maxDurationSec = Math.max(this.maxDurationSec, getMaxDurationSec());
    const framesToLimit = this.maxDurationSec * sampleRate - this.frameCount;
    const framesToPartEnd =
      Math.floor(maxPartByteCount / getBytesPerFrame(take)) - writer.frameCount;
    const blockFrameCount = channels[0]!.length;
    const frameCount = Math.min(blockFrameCount, framesToLimit, framesToPartEnd);

    writer.append(encodePcm16(channels, frameCount));
    this.frameCount += frameCount;
    this.checkProgress(sampleRate);

    if (frameCount === framesToLimit) this.halt('free-limit');
    if (frameCount < blockFrameCount && !this.isHalted) {
      const remainder = channels.map((samples) => samples.subarray(frameCount));
      this.pendingBlocks.push({ channels: remainder, sampleRate });
      this.rollover = this.createNextPart({ channels: take.channels, sampleRate });
    }
  }

  private checkProgress(sampleRate: number): void {
    const elapsedSec = Math.floor(this.frameCount / sampleRate);
    if (elapsedSec === this.elapsedSec) return;
    this.elapsedSec = elapsedSec;
    const freeByteCount = this.options.getFreeByteCount();
    this.options.onProgress(elapsedSec, freeByteCount);
    if (freeByteCount < MIN_FREE_BYTE_COUNT) this.halt('low-space');
  }

  private async createNextPart(format: WavFormat): Promise<void> {
    await this.completePart('continued');
    try {
      const title = `${this.firstTitle}, part ${this.partCount + 1}`;
      this.startPart(await this.options.library.createTake(format, title));
    } catch {
      this.rollover = null;
      this.halt('write-error');
    }
  }

  private async completePart(reason: StopReason): Promise<void> {
    const { part } = this;
    if (!part) return;
    this.part = null;
    try {
      part.writer.close();
      await this.options.library.completeTake(part.take.id, reason);
    } catch {
      this.isSaved = false;
    }
  }

  private halt(reason: HaltReason): void {
    if (this.isHalted) return;
    this.isHalted = true;
    this.options.onHalt(reason);
  }
}
