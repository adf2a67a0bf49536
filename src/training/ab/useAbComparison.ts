import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useOutputRoute } from '@/src/audio/useOutputRoute';
import { findNearestCenterHz } from '@/src/dsp/thirdOctaves';

import type { AbParams } from './abHref';
import { createEqBand, getAudibleBandsHz } from '../bands';
import type { QuizLevel, QuizMode } from '../quizOptions';
import { EQ_CHANGE_DB } from '../sound/equalizer';
import { useTrainingSound } from '../sound/useTrainingSound';
import { useQuizOptions } from '../useQuizOptions';

const DEFAULT_BAND_HZ = 1000;

export type AbSettings = { mode: QuizMode; bandHz: number; gainDb: number; isEqOn: boolean };

type AbComparison = AbSettings & {
  level: QuizLevel;
  audibleBandsHz: number[];
  isPlaying: boolean;
  isBlocked: boolean;
  /** Applies `changes` and plays the result. */
  listen: (changes?: Partial<AbSettings>) => void;
  setMode: (mode: QuizMode) => void;
  stop: () => void;
};

export function useAbComparison(): AbComparison {
  const params = useLocalSearchParams<AbParams>();
  const { level, genre } = useQuizOptions();
  const audibleBandsHz = getAudibleBandsHz(level, useOutputRoute().isHeadphones);
  const sound = useTrainingSound();
  const [chosenSettings, setChosenSettings] = useState<AbSettings>({
    mode: params.mode === 'sine' ? 'sine' : 'ab',
    bandHz: Number(params.band) || DEFAULT_BAND_HZ,
    gainDb: EQ_CHANGE_DB,
    isEqOn: true,
  });
  // The chosen band may belong to the other level, or need headphones that were unplugged.
  const settings = {
    ...chosenSettings,
    bandHz: findNearestCenterHz(audibleBandsHz, chosenSettings.bandHz),
  };

  function play({ mode, bandHz, gainDb, isEqOn }: AbSettings): void {
    if (mode === 'sine') sound.playTone(bandHz);
    else sound.playTrack(genre, isEqOn ? createEqBand(level, bandHz, gainDb) : null);
  }

  const updateRunningSound = useEffectEvent(() => sound.isPlaying && play(settings));
  useEffect(() => void updateRunningSound(), [genre, level]);

  return {
    ...settings,
    level,
    audibleBandsHz,
    isPlaying: sound.isPlaying,
    isBlocked: sound.isBlocked,
    listen: (changes) => {
      const newSettings = { ...settings, ...changes };
      setChosenSettings(newSettings);
      play(newSettings);
    },
    setMode: (mode) => {
      if (mode === settings.mode) return;
      sound.stop();
      setChosenSettings({ ...settings, mode });
    },
    stop: sound.stop,
  };
}
