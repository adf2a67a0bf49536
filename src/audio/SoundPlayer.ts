import type { BaseAudioContext } from 'react-native-audio-api';
import { createStore } from 'zustand/vanilla';

import type { AudioOutput, OutputLease } from './AudioOutput';
import type { AudioRoute } from './AudioRoute';
import {
  FADE_OUT_SEC,
  SCHEDULING_LEAD_SEC,
  startSound,
  type PlayingSound,
  type SoundSource,
} from './startSound';

export type PlaybackFailure = 'interrupted' | 'headphones-unplugged' | 'error';

/** Does any slow work, such as decoding or rendering a buffer, before the sound is scheduled. */
export type SoundFactory = (context: BaseAudioContext) => SoundSource | Promise<SoundSource>;

type Playback = { lease?: OutputLease; sound?: PlayingSound; unsubscribeFromRoute?: () => void };

const RELEASE_DELAY_MS = 2 * 1000 * (SCHEDULING_LEAD_SEC + FADE_OUT_SEC);

/** Plays one sound at a time, and stops it on an interruption or when headphones are unplugged. */
export class SoundPlayer {
  readonly isPlaying = createStore<boolean>(() => false);
  private playback: Playback | null = null;
  private volume = 0;

  constructor(
    private readonly audioOutput: AudioOutput,
    private readonly audioRoute: AudioRoute,
    private readonly onFailure: (failure: PlaybackFailure) => void,
  ) {}

  /** Replaces the current sound, if there is one. */
  async play(createSource: SoundFactory): Promise<void> {
    this.releasePlayback();
    const playback: Playback = {};
    const isCurrent = (): boolean => this.playback === playback;
    const fail = (failure: PlaybackFailure): void => {
      if (!isCurrent()) return;
      this.stop();
      this.onFailure(failure);
    };
    this.playback = playback;
    this.isPlaying.setState(true);
    playback.unsubscribeFromRoute = this.watchHeadphones(() => fail('headphones-unplugged'));

    try {
      const lease = await this.audioOutput.acquire(() => fail('interrupted'));
      if (!isCurrent()) return lease.release();
      playback.lease = lease;
      const source = await createSource(lease.context);
      if (isCurrent()) playback.sound = startSound(lease.context, source, this.volume);
    } catch {
      fail('error');
    }
  }

  setVolume(volume: number): void {
    this.volume = volume;
    this.playback?.sound?.setVolume(volume);
  }

  stop(): void {
    this.releasePlayback();
    this.isPlaying.setState(false);
  }

  private releasePlayback(): void {
    if (!this.playback) return;
    const { lease, sound, unsubscribeFromRoute } = this.playback;
    this.playback = null;
    unsubscribeFromRoute?.();
    sound?.stop();
    if (lease) setTimeout(lease.release, RELEASE_DELAY_MS);
  }

  private watchHeadphones(onUnplugged: () => void): () => void {
    let wasHeadphones = false;
    return this.audioRoute.subscribe(({ isHeadphones }) => {
      if (wasHeadphones && !isHeadphones) onUnplugged();
      wasHeadphones = isHeadphones;
    });
  }
}
