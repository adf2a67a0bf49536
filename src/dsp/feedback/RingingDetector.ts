import { PhaseCorrelator } from './PhaseCorrelator';
import type { FeedbackBand } from './rating';
import { RingingEvidence } from './RingingEvidence';
import { findRingingModes, RINGING_RATIO, type RingingMode } from './ringingModes';
import type { SpectrumAnalyzer } from '../spectrum/SpectrumAnalyzer';

/** Time constant of the result's evidence: some 30 words. It runs only while the voice sounds. */
const RESULT_MEMORY_SEC = 12;
/** Time constant of the lamp's evidence, short enough to follow a fader. */
const LAMP_MEMORY_SEC = 2;
/** Evidence is merged and searched four times a second, which spreads the cost. */
const SEARCH_INTERVAL_FRAMES = 6;

/** Finds the modes of a loop that is still stable: fixed frequencies that outlast every word. */
export class RingingDetector {
  /** The best mode that is still ringing, for the lamp. */
  currentBand: FeedbackBand | null = null;
  private readonly correlator: PhaseCorrelator;
  private readonly resultEvidence: RingingEvidence;
  private readonly lampEvidence: RingingEvidence;
  private modes: RingingMode[] = [];
  private intervalVoicedFrameCount = 0;

  constructor(
    private readonly spectrum: SpectrumAnalyzer,
    ambientLevelsDb: Float32Array,
  ) {
    this.correlator = new PhaseCorrelator(spectrum, ambientLevelsDb);
    this.resultEvidence = new RingingEvidence(this.correlator.evidence.binCount);
    this.lampEvidence = new RingingEvidence(this.correlator.evidence.binCount);
  }

  /** Takes in the spectrum's current frame. */
  update(isVoiced: boolean): void {
    this.correlator.update();
    if (isVoiced) this.intervalVoicedFrameCount++;
    if (this.correlator.evidence.frameCount < SEARCH_INTERVAL_FRAMES) return;

    this.mergeInterval();
    this.modes = findRingingModes(this.resultEvidence, this.spectrum.binWidthHz);
    this.currentBand =
      this.modes.find(
        (mode) =>
          mode.isConclusive && this.lampEvidence.getRingingRatio(mode.binIndex) >= RINGING_RATIO,
      ) ?? null;
  }

  /** Ringing modes, best first. `hasHowled` is other proof that the loop is near its limit. */
  getBands(hasHowled: boolean): FeedbackBand[] {
    if (!hasHowled && !this.modes.some((mode) => mode.isConclusive)) return [];
    return this.modes.map(({ centerHz, score }) => ({ centerHz, score }));
  }

  private mergeInterval(): void {
    const { evidence } = this.correlator;
    if (this.intervalVoicedFrameCount > 0) evidence.countStandouts();
    const resultRetention = this.getRetention(this.intervalVoicedFrameCount, RESULT_MEMORY_SEC);
    this.resultEvidence.merge(evidence, resultRetention);
    this.lampEvidence.merge(evidence, this.getRetention(evidence.frameCount, LAMP_MEMORY_SEC));
    evidence.clear();
    this.intervalVoicedFrameCount = 0;
  }

  private getRetention(frameCount: number, memorySec: number): number {
    return Math.exp(-frameCount / (memorySec * this.spectrum.framesPerSecond));
  }
}
