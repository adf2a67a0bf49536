import { MAX_FEEDBACK_HZ, MIN_FEEDBACK_HZ } from './frequencyRange';
import { ToneTrack } from './ToneTrack';
import { NeighborhoodMedian } from '../spectrum/NeighborhoodMedian';
import { estimatePeakOffsetBins, getScallopingLossDb } from '../spectrum/peakInterpolation';
import { BIN_COUNT, type SpectrumAnalyzer } from '../spectrum/SpectrumAnalyzer';

/** The candidate rule: this far above the neighbourhood median, for this long. */
const CANDIDATE_PROMINENCE_DB = 12;
const CANDIDATE_DURATION_SEC = 1;
/** One drum hit or consonant covers two overlapping frames. */
const MAX_MISSED_FRAME_COUNT = 2;
/** An instrument's attack, and the room's build-up after it, are over by then. */
const ONSET_DURATION_SEC = 0.25;
/** Peaks below MIN_FEEDBACK_HZ are tracked too, as the lower partials of notes. */
const MIN_TRACKED_HZ = 40;
/** Below the self-noise of any microphone, so only rounding errors form peaks there. */
const MIN_PEAK_LEVEL_DB = -120;

/** Follows every peak that stands out from its neighbourhood. */
export class ToneTracker {
  readonly tracks: ToneTrack[] = [];
  private readonly unusedTracks: ToneTrack[] = [];
  private readonly median: NeighborhoodMedian;
  private readonly peakBins: number[] = [];
  /** 1 at each peak of this frame that no track has taken yet. */
  private readonly unassignedPeaks = new Uint8Array(BIN_COUNT);
  private readonly candidateFrameCount: number;
  private nextTrackId = 1;

  constructor(private readonly spectrum: SpectrumAnalyzer) {
    this.median = new NeighborhoodMedian(spectrum.levelsDb);
    this.candidateFrameCount = Math.ceil(CANDIDATE_DURATION_SEC * spectrum.framesPerSecond);
  }

  /** Takes in the spectrum's current frame. */
  update(): void {
    this.findPeaks();
    this.continueTracks();
    this.startTracks();
  }

  isCandidate(track: ToneTrack): boolean {
    return track.frameCount >= this.candidateFrameCount && track.frequencyHz >= MIN_FEEDBACK_HZ;
  }

  private findPeaks(): void {
    const { spectrum, median } = this;
    const { levelsDb } = spectrum;
    const firstBin = spectrum.getBinIndex(MIN_TRACKED_HZ);
    const endBin = spectrum.getBinIndex(MAX_FEEDBACK_HZ);
    this.peakBins.length = 0;
    median.reset();
    for (let binIndex = firstBin; binIndex < endBin; binIndex++) {
      const levelDb = levelsDb[binIndex]!;
      if (
        levelDb > levelsDb[binIndex - 1]! &&
        levelDb >= levelsDb[binIndex + 1]! &&
        levelDb >= MIN_PEAK_LEVEL_DB &&
        levelDb - median.getMedianDb(binIndex) >= CANDIDATE_PROMINENCE_DB
      ) {
        this.peakBins.push(binIndex);
        this.unassignedPeaks[binIndex] = 1;
      }
    }
  }

  private continueTracks(): void {
    const { tracks, unassignedPeaks } = this;
    let keptCount = 0;
    for (let index = 0; index < tracks.length; index++) {
      const track = tracks[index]!;
      const { binIndex } = track;
      if (unassignedPeaks[binIndex]) this.assignPeak(track, binIndex);
      else if (unassignedPeaks[binIndex - 1]) this.assignPeak(track, binIndex - 1);
      else if (unassignedPeaks[binIndex + 1]) this.assignPeak(track, binIndex + 1);
      else track.addMissedFrame();

      if (track.missedFrameCount <= MAX_MISSED_FRAME_COUNT) tracks[keptCount++] = track;
      else this.unusedTracks.push(track);
    }
    tracks.length = keptCount;
  }

  private startTracks(): void {
    for (let index = 0; index < this.peakBins.length; index++) {
      const binIndex = this.peakBins[index]!;
      if (!this.unassignedPeaks[binIndex]) continue;
      const track =
        this.unusedTracks.pop() ??
        new ToneTrack(this.candidateFrameCount, this.spectrum.getFrameCount(ONSET_DURATION_SEC));
      track.restart(this.nextTrackId++);
      this.assignPeak(track, binIndex);
      this.tracks.push(track);
    }
  }

  private assignPeak(track: ToneTrack, binIndex: number): void {
    const { levelsDb, binWidthHz } = this.spectrum;
    const offsetBins = estimatePeakOffsetBins(levelsDb, binIndex);
    const levelDb = levelsDb[binIndex]! + getScallopingLossDb(offsetBins);
    track.addPeak(binIndex, (binIndex + offsetBins) * binWidthHz, levelDb);
    this.unassignedPeaks[binIndex] = 0;
  }
}
