import { convertPowerToDb } from '../decibels';
import { RollingWindow } from '../RollingWindow';
import type { SpectrumAnalyzer } from '../spectrum/SpectrumAnalyzer';
import { BAND_EDGE_RATIO, THIRD_OCTAVE_CENTERS_HZ } from '../thirdOctaves';

/** Holds most of the energy of speech and little of ventilation's. */
const SPEECH_LOWER_HZ = 200;
const SPEECH_UPPER_HZ = 4000;
/** Speech pauses or drops between syllables at least this often. */
const FLOOR_MEMORY_SEC = 0.75;
/** Steady noise varies by 2 to 4 dB from frame to frame. */
const MIN_RISE_OVER_FLOOR_DB = 8;
/** Longer than FLOOR_MEMORY_SEC, so a steady sound that switches on is not taken for speech. */
const MIN_VOICED_DURATION_SEC = 1;

/** Long-term third-octave spectrum of the frames that hold speech. */
export class VoiceSpectrum {
  /** Whether the latest frame held speech. */
  isVoiced = false;
  private readonly speechLevelsDb: RollingWindow;
  private readonly bandPowerSums = new Float64Array(THIRD_OCTAVE_CENTERS_HZ.length);
  private voicedFrameCount = 0;

  constructor(private readonly spectrum: SpectrumAnalyzer) {
    this.speechLevelsDb = new RollingWindow(spectrum.getFrameCount(FLOOR_MEMORY_SEC));
  }

  /** Takes in the spectrum's current frame. */
  update(): void {
    const { spectrum } = this;
    const levelDb = convertPowerToDb(spectrum.getBandPower(SPEECH_LOWER_HZ, SPEECH_UPPER_HZ));
    this.speechLevelsDb.push(levelDb);
    this.isVoiced = levelDb >= this.speechLevelsDb.getMinimum() + MIN_RISE_OVER_FLOOR_DB;
    if (!this.isVoiced) return;

    this.voicedFrameCount++;
    for (let bandIndex = 0; bandIndex < this.bandPowerSums.length; bandIndex++) {
      const centerHz = THIRD_OCTAVE_CENTERS_HZ[bandIndex]!;
      const power = spectrum.getBandPower(centerHz / BAND_EDGE_RATIO, centerHz * BAND_EDGE_RATIO);
      this.bandPowerSums[bandIndex]! += power;
    }
  }

  /** One level per entry of THIRD_OCTAVE_CENTERS_HZ, or null if too little speech was heard. */
  getLevelsDb(): number[] | null {
    if (this.voicedFrameCount < this.spectrum.getFrameCount(MIN_VOICED_DURATION_SEC)) return null;
    return Array.from(this.bandPowerSums, (sum) => convertPowerToDb(sum / this.voicedFrameCount));
  }
}
