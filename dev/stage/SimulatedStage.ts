import { clamp } from '@/src/dsp/clamp';
import { convertDbToAmplitude } from '@/src/dsp/decibels';
import { createSeededRandom, type RandomSource } from '@/src/dsp/random';

import { Biquad } from './Biquad';
import { getDelayResponse, multiplyComplex } from './complex';
import { findLoopModes, type LoopMode } from './loopModes';
import { createRoomNoise, renderHumSample, renderWhiteNoiseSample } from './noiseSources';
import { Room } from './Room';
import { SyntheticVoice } from './SyntheticVoice';

export type StageSettings = {
  /** Monitor send. 0 is the stability limit with a flat equalizer. */
  gainDb: number;
  isSpeaking: boolean;
  humHz: 50 | 60 | null;
  hasHiss: boolean;
  /** One third-octave fader inside the loop; a cut has a negative `gainDb`. */
  equalizerCut: { centerHz: number; gainDb: number } | null;
  /** A steady sine from another device, which only the phone hears. */
  toneHz: number | null;
};

const DEFAULT_STAGE_SETTINGS: StageSettings = {
  gainDb: -12,
  isSpeaking: false,
  humHz: null,
  hasHiss: false,
  equalizerCut: null,
  toneHz: null,
};

/** Selects a room whose first modes are near 2.5 kHz and 630 Hz at both 44.1 and 48 kHz. */
const DEFAULT_SEED = 238;
const THIRD_OCTAVE_QUALITY = 4.32;
/** Puts the reverberant energy at the stage microphone about 5 dB below the direct sound. */
const LOOP_REFLECTION_GAIN = 0.22;
/** The phone is close to the monitor, so no mode falls into a null of the room there. */
const PHONE_REFLECTION_GAIN = 0.05;
/** The monitor's range, about 300 Hz to 5 kHz. */
const MONITOR_PASSBAND = { centerHz: 1250, quality: 0.25 };
/** Peaks in the combined response of the stage microphone and the monitor. */
const MONITOR_RESONANCES = [
  { centerHz: 2500, quality: 8, gainDb: 7 },
  { centerHz: 630, quality: 5, gainDb: 6.5 },
];

// Amplitudes relative to the voice at the stage microphone.
const STAGE_NOISE_AMPLITUDE = convertDbToAmplitude(-50);
const SATURATION_AMPLITUDE = convertDbToAmplitude(24);

// Amplitudes at the phone, relative to full scale. The monitor's applies at a gain of 0 dB.
const MONITOR_AMPLITUDE = convertDbToAmplitude(-28);
const DIRECT_VOICE_AMPLITUDE = convertDbToAmplitude(-34);
const ROOM_NOISE_AMPLITUDE = convertDbToAmplitude(-68);
const HUM_AMPLITUDE = convertDbToAmplitude(-54);
const HISS_AMPLITUDE = convertDbToAmplitude(-60);
const TONE_AMPLITUDE = convertDbToAmplitude(-20);

/**
 * What a phone hears beside a stage microphone and its monitor. The loop is closed sample by
 * sample: voice → microphone → equalizer → gain → saturating monitor → room → microphone.
 */
export class SimulatedStage {
  private currentSettings = DEFAULT_STAGE_SETTINGS;
  private readonly random: RandomSource;
  private readonly voice: SyntheticVoice;
  private readonly equalizer: Biquad;
  private readonly monitorFilters: Biquad[];
  private readonly pathToMicrophone: Room;
  private readonly pathToPhone: Room;
  private readonly renderStageNoiseSample: () => number;
  private readonly renderRoomNoiseSample: () => number;
  /** Open-loop gain of the strongest mode with a flat equalizer, before the monitor send. */
  private readonly stabilityLimitDb: number;
  private returnedSample = 0;
  private sampleIndex = 0;

  constructor(
    private readonly sampleRate: number,
    seed: number = DEFAULT_SEED,
  ) {
    this.random = createSeededRandom(seed);
    this.pathToMicrophone = new Room(sampleRate, LOOP_REFLECTION_GAIN, this.random);
    this.pathToPhone = new Room(sampleRate, PHONE_REFLECTION_GAIN, this.random);
    this.voice = new SyntheticVoice(sampleRate, this.random);
    this.equalizer = new Biquad(sampleRate);
    this.monitorFilters = MONITOR_RESONANCES.map(({ centerHz, quality, gainDb }) =>
      new Biquad(sampleRate).setPeaking(centerHz, quality, gainDb),
    );
    this.monitorFilters.push(
      new Biquad(sampleRate).setBandPass(MONITOR_PASSBAND.centerHz, MONITOR_PASSBAND.quality),
    );
    this.renderStageNoiseSample = createRoomNoise(sampleRate, this.random);
    this.renderRoomNoiseSample = createRoomNoise(sampleRate, this.random);
    this.stabilityLimitDb = this.findOpenLoopModes()[0]!.gainDb;
  }

  get settings(): StageSettings {
    return this.currentSettings;
  }

  update(changes: Partial<StageSettings>): void {
    this.currentSettings = { ...this.currentSettings, ...changes };
    const { centerHz, gainDb } = this.currentSettings.equalizerCut ?? { centerHz: 1000, gainDb: 0 };
    this.equalizer.setPeaking(centerHz, THIRD_OCTAVE_QUALITY, gainDb);
  }

  /** The next `frameCount` samples of the phone's microphone. */
  render(frameCount: number): Float32Array {
    const samples = new Float32Array(frameCount);
    const sendGain = convertDbToAmplitude(this.settings.gainDb);
    const loopGain = convertDbToAmplitude(-this.stabilityLimitDb);
    for (let index = 0; index < frameCount; index++) {
      const voiceSample = this.voice.renderSample(this.currentSettings.isSpeaking);
      const monitorSample = this.advanceLoop(voiceSample, sendGain, loopGain);
      const stageSound = MONITOR_AMPLITUDE * monitorSample + DIRECT_VOICE_AMPLITUDE * voiceSample;
      const phoneSample = this.pathToPhone.filterSample(stageSound) + this.renderBackgroundSample();
      samples[index] = clamp(phoneSample, -1, 1);
    }
    return samples;
  }

  /** The loop's modes at the current gain and equalizer setting, nearest to howling first. */
  getLoopModes(): LoopMode[] {
    const offsetDb = this.settings.gainDb - this.stabilityLimitDb;
    return this.findOpenLoopModes().map((mode) => ({ ...mode, gainDb: mode.gainDb + offsetDb }));
  }

  /** The frequency that howls first, computed from the loop response. */
  getFeedbackFrequencyHz(): number {
    return this.getLoopModes()[0]!.frequencyHz;
  }

  /** Advances the loop by one sample and returns the monitor amplifier's output. */
  private advanceLoop(voiceSample: number, sendGain: number, loopGain: number): number {
    const stageNoise = STAGE_NOISE_AMPLITUDE * this.renderStageNoiseSample();
    const drive =
      sendGain * this.equalizer.filterSample(voiceSample + stageNoise + this.returnedSample);
    const monitorSample = SATURATION_AMPLITUDE * Math.tanh(drive / SATURATION_AMPLITUDE);
    let radiatedSample = loopGain * monitorSample;
    for (let index = 0; index < this.monitorFilters.length; index++) {
      radiatedSample = this.monitorFilters[index]!.filterSample(radiatedSample);
    }
    this.returnedSample = this.pathToMicrophone.filterSample(radiatedSample);
    return monitorSample;
  }

  private renderBackgroundSample(): number {
    const { humHz, hasHiss, toneHz } = this.currentSettings;
    const timeSec = this.sampleIndex++ / this.sampleRate;
    let sample = ROOM_NOISE_AMPLITUDE * this.renderRoomNoiseSample();
    if (humHz !== null) sample += HUM_AMPLITUDE * renderHumSample(humHz, timeSec);
    if (hasHiss) sample += HISS_AMPLITUDE * renderWhiteNoiseSample(this.random);
    if (toneHz !== null) sample += TONE_AMPLITUDE * Math.sin(2 * Math.PI * toneHz * timeSec);
    return sample;
  }

  private findOpenLoopModes(): LoopMode[] {
    const stages = [this.equalizer, ...this.monitorFilters, this.pathToMicrophone];
    return findLoopModes((frequencyHz) => {
      const omega = (2 * Math.PI * frequencyHz) / this.sampleRate;
      // `returnedSample` reaches the microphone one sample after it is computed.
      const returnDelay = getDelayResponse(1, 1, omega);
      return stages.map((stage) => stage.getResponse(omega)).reduce(multiplyComplex, returnDelay);
    });
  }
}
