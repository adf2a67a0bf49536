import { findPeak } from '@/src/dsp/findPeak';
import type { FileHandle, FileStore } from '@/src/storage/FileStore';

import { viewAsBytes } from './pcm16';
import { FRAMES_PER_PEAK, getPeaksPath } from './peaksFile';
import {
  BYTES_PER_SAMPLE,
  encodeWavHeader,
  FULL_SCALE,
  getFrameOffset,
  type WavFormat,
} from './wavFormat';

const HEADER_INTERVAL_SEC = 2;

/** Writes a WAV file and its peaks file. It buffers no audio, so a kill loses none. */
export class WavWriter {
  frameCount = 0;
  private headerFrameCount = 0;
  /** Peak of the frames since the last multiple of FRAMES_PER_PEAK. */
  private partialPeak = 0;
  private readonly audioFile: FileHandle;
  private readonly peaksFile: FileHandle;

  constructor(
    fileStore: FileStore,
    audioPath: string,
    private readonly format: WavFormat,
  ) {
    this.audioFile = fileStore.createFile(audioPath);
    try {
      this.writeHeader();
      this.peaksFile = fileStore.createFile(getPeaksPath(audioPath));
    } catch (error) {
      this.audioFile.close();
      throw error;
    }
  }

  /** `samples` holds whole interleaved frames. */
  append(samples: Int16Array): void {
    const { format, frameCount: startFrame } = this;
    this.audioFile.write(getFrameOffset(format, startFrame), viewAsBytes(samples));
    this.frameCount += samples.length / format.channels;
    this.writePeaks(samples, startFrame);
    if (this.frameCount - this.headerFrameCount >= HEADER_INTERVAL_SEC * format.sampleRate) {
      this.writeHeader();
    }
  }

  /** Makes the header describe every frame appended so far. */
  writeHeader(): void {
    this.audioFile.write(0, encodeWavHeader(this.format, this.frameCount));
    this.headerFrameCount = this.frameCount;
  }

  close(): void {
    try {
      this.audioFile.close();
    } finally {
      this.peaksFile.close();
    }
  }

  /** An incomplete last span is written too, and overwritten by the next call. */
  private writePeaks(samples: Int16Array, startFrame: number): void {
    const { channels } = this.format;
    const firstPeakIndex = Math.floor(startFrame / FRAMES_PER_PEAK);
    const peaks = new Int16Array(Math.ceil(this.frameCount / FRAMES_PER_PEAK) - firstPeakIndex);
    let start = 0;
    for (let index = 0; index < peaks.length; index++) {
      const spanEnd = ((firstPeakIndex + index + 1) * FRAMES_PER_PEAK - startFrame) * channels;
      const end = Math.min(spanEnd, samples.length);
      const peak = Math.max(this.partialPeak, findPeak(samples, start, end));
      peaks[index] = Math.min(peak, FULL_SCALE - 1);
      this.partialPeak = end < spanEnd ? peak : 0;
      start = end;
    }
    this.peaksFile.write(firstPeakIndex * BYTES_PER_SAMPLE, viewAsBytes(peaks));
  }
}
