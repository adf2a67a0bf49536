import { isNoteSounding } from './harmonicSeries';
import { HoldDecay } from './HoldDecay';
import { HowlDetector } from './HowlDetector';
import { HowlLog } from './HowlLog';
import { Lamp } from './Lamp';
import type { FeedbackBand } from './rating';
import { RingingDetector } from './RingingDetector';
import { RoomToneFilter } from './RoomToneFilter';
import { selectBands } from './selectBands';
import type { ToneTrack } from './ToneTrack';
import { ToneTracker } from './ToneTracker';
import type { SpectrumAnalyzer } from '../spectrum/SpectrumAnalyzer';

/** Combines a check's three kinds of evidence (howls, ringing, hold decay) into lamp and bands. */
export class FeedbackFinder {
  readonly lamp: Lamp;
  private readonly tracker: ToneTracker;
  private readonly howlDetector: HowlDetector;
  private readonly roomToneFilter: RoomToneFilter;
  private readonly howlLog = new HowlLog();
  private ringingDetector: RingingDetector | null = null;
  private holdDecay: HoldDecay | null = null;
  private holdBands: FeedbackBand[] = [];

  constructor(private readonly spectrum: SpectrumAnalyzer) {
    this.lamp = new Lamp(spectrum.framesPerSecond);
    this.tracker = new ToneTracker(spectrum);
    this.howlDetector = new HowlDetector(spectrum, this.tracker, (track) => this.isRoomTone(track));
    this.roomToneFilter = new RoomToneFilter(spectrum);
  }

  startVoicePhase(ambientLevelsDb: Float32Array): void {
    this.roomToneFilter.setAmbientLevels(ambientLevelsDb);
    this.ringingDetector = new RingingDetector(this.spectrum, ambientLevelsDb);
  }

  startHold(): void {
    this.holdDecay = new HoldDecay(this.spectrum, this.tracker);
  }

  finishHold(): void {
    this.holdBands = this.holdDecay?.findBands((track) => this.isRoomTone(track)) ?? [];
    for (const band of this.holdBands) {
      if (band.score > this.lamp.state.score) this.lamp.update(band);
    }
  }

  /** Takes in the spectrum's current frame. */
  update(isVoiced: boolean): void {
    this.tracker.update();
    this.howlDetector.update();
    this.holdDecay?.update();
    const loudestHowl = this.logHowls();
    // A howl's harmonics and a held note keep their phase just as a mode does.
    if (!loudestHowl && !isNoteSounding(this.tracker.tracks)) {
      this.ringingDetector?.update(isVoiced);
    }
    this.lamp.update(
      loudestHowl
        ? { centerHz: loudestHowl.frequencyHz, score: 1 }
        : (this.ringingDetector?.currentBand ?? null),
    );
  }

  getBands(): FeedbackBand[] {
    const nearFeedbackBands = [...this.howlLog.getBands(), ...this.holdBands];
    const ringingBands = this.ringingDetector?.getBands(nearFeedbackBands.length > 0) ?? [];
    return selectBands(nearFeedbackBands, ringingBands);
  }

  /** A howl that began in the ambient phase is part of the ambient spectrum, but no room tone. */
  private isRoomTone(track: ToneTrack): boolean {
    return !this.howlLog.hasFrequency(track.frequencyHz) && this.roomToneFilter.isRoomTone(track);
  }

  /** Logs the current howls and returns the loudest of them. */
  private logHowls(): ToneTrack | null {
    let loudestHowl: ToneTrack | null = null;
    for (const howl of this.howlDetector.howls) {
      this.howlLog.addFrame(howl);
      if (!loudestHowl || howl.levelDb > loudestHowl.levelDb) loudestHowl = howl;
    }
    return loudestHowl;
  }
}
