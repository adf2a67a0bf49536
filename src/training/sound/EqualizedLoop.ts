import type {
  AudioBuffer,
  BaseAudioContext,
  BiquadFilterNode,
  GainNode,
} from 'react-native-audio-api';

import { createLoopNode } from '@/src/audio/createLoopNode';
import { smoothParam } from '@/src/audio/smoothParam';
import { SCHEDULING_LEAD_SEC, type SoundSource } from '@/src/audio/startSound';
import { convertDbToAmplitude } from '@/src/dsp/decibels';

import { getMakeupGainDb, getQualityFactor, type EqBand } from './equalizer';

const GLIDE_TIME_CONSTANT_SEC = 0.01;
/** Long enough for the gain to reach 0 dB and for the lowest band to stop ringing. */
const RETUNE_DELAY_SEC = 0.15;

type SetBand = (band: EqBand | null, timeSec: number) => void;

/**
 * A track that loops through one peaking filter and its makeup gain. The native engine cannot
 * branch into a dry and a wet path, so EQ off is the same filter at 0 dB.
 */
export class EqualizedLoop {
  private band: EqBand | null = null;
  private graph: { context: BaseAudioContext; setBand: SetBand } | null = null;

  /** `weightedLevelsDb` is the track's K-weighted third-octave spectrum. */
  constructor(private readonly weightedLevelsDb: readonly number[]) {}

  /** Null is EQ off. The music carries on, and a call before it starts is kept for the start. */
  setBand(band: EqBand | null): void {
    this.band = band;
    this.graph?.setBand(band, this.graph.context.currentTime + SCHEDULING_LEAD_SEC);
  }

  createSource(buffer: AudioBuffer): SoundSource {
    return (context, output, startTimeSec) => {
      const loop = createLoopNode(context, buffer);
      const filter = context.createBiquadFilter();
      const makeup = context.createGain();
      filter.type = 'peaking';
      loop.connect(filter);
      filter.connect(makeup);
      makeup.connect(output);
      loop.start(startTimeSec);

      const setBand = createBandScheduler(filter, makeup, this.weightedLevelsDb);
      setBand(this.band, startTimeSec);
      this.graph = { context, setBand };
      return { stop: (stopTimeSec) => loop.stop(stopTimeSec) };
    };
  }
}

/** Retunes `filter` only while it is flat: a step clicks, and a sweep reveals the direction. */
function createBandScheduler(
  filter: BiquadFilterNode,
  makeup: GainNode,
  weightedLevelsDb: readonly number[],
): SetBand {
  const setFilterGain = smoothParam(filter.gain, 0, GLIDE_TIME_CONSTANT_SEC);
  const setMakeupGain = smoothParam(makeup.gain, 1, GLIDE_TIME_CONSTANT_SEC);
  let tunedBand: EqBand | null = null;
  let lastEventTimeSec = 0;

  function glideTo(band: EqBand | null, timeSec: number): void {
    const makeupGainDb = band ? getMakeupGainDb(band, weightedLevelsDb) : 0;
    setFilterGain(band?.gainDb ?? 0, timeSec);
    setMakeupGain(convertDbToAmplitude(makeupGainDb), timeSec);
    lastEventTimeSec = timeSec;
  }

  return (band, requestedTimeSec) => {
    let timeSec = Math.max(requestedTimeSec, lastEventTimeSec);
    const isTuned =
      band?.centerHz === tunedBand?.centerHz && band?.widthOctaves === tunedBand?.widthOctaves;
    if (band && !isTuned) {
      if (tunedBand) {
        glideTo(null, timeSec);
        timeSec += RETUNE_DELAY_SEC;
      }
      filter.frequency.setValueAtTime(band.centerHz, timeSec);
      filter.Q.setValueAtTime(getQualityFactor(band), timeSec);
      tunedBand = band;
    }
    glideTo(band, timeSec);
  };
}
