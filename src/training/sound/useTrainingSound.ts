import { useEffect, useRef } from 'react';

import WEIGHTED_LEVELS_DB from '@/assets/tracks/weightedLevelsDb.json';
import { useSoundPlayer, type SoundControls } from '@/src/audio-ui/useSoundPlayer';
import { useKeepAwakeWhile } from '@/src/components/useKeepAwakeWhile';
import { useServices } from '@/src/services/ServicesContext';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

import { EqualizedLoop } from './EqualizedLoop';
import type { EqBand } from './equalizer';
import { createToneSource } from './toneSource';
import { getTrackCache } from './TrackCache';
import type { Genre } from '../quizOptions';

/** A sine that went on while the learner thinks would tire the ear. */
const TONE_DURATION_MS = 2000;

export type TrainingSound = Omit<SoundControls, 'play'> & {
  playTone: (bandHz: number, offsetDb?: number) => void;
  /** Starts the loop, or only changes its EQ if it is playing. A null `band` is EQ off. */
  playTrack: (genre: Genre, band: EqBand | null) => void;
};

export function useTrainingSound(): TrainingSound {
  const trackCache = getTrackCache(useServices());
  const [volume] = useUserSetting('trainingVolume');
  const { play, ...controls } = useSoundPlayer(volume);
  const trackRef = useRef<{ genre: Genre; loop: EqualizedLoop } | null>(null);
  const toneTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useKeepAwakeWhile(controls.isPlaying);
  useEffect(
    () => () => {
      clearTimeout(toneTimerRef.current);
      trackCache.clear();
    },
    [trackCache],
  );

  function playTone(bandHz: number, offsetDb = 0): void {
    clearTimeout(toneTimerRef.current);
    trackRef.current = null;
    play(() => {
      // The timer starts here because waking the audio output can take a while.
      toneTimerRef.current = setTimeout(controls.stop, TONE_DURATION_MS);
      return createToneSource(bandHz, offsetDb);
    });
  }

  function playTrack(genre: Genre, band: EqBand | null): void {
    clearTimeout(toneTimerRef.current);
    if (!controls.isPlaying || trackRef.current?.genre !== genre) {
      const loop = new EqualizedLoop(WEIGHTED_LEVELS_DB[genre]);
      trackRef.current = { genre, loop };
      play(async (context) => loop.createSource(await trackCache.load(context, genre)));
    }
    trackRef.current.loop.setBand(band);
  }

  return { ...controls, playTone, playTrack };
}
