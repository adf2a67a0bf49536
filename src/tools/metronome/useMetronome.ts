import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';

import { useSoundPlayer } from '@/src/audio-ui/useSoundPlayer';
import { useKeepAwakeWhile } from '@/src/components/useKeepAwakeWhile';
import { useServices } from '@/src/services/ServicesContext';
import { getUserSettingsStore } from '@/src/storage/UserSettingsStore';

import type { ToolControls } from '../StartStopButton';
import type { Beat } from './BarLoop';
import type { ClickPattern } from './clicks';
import { createMetronomeSource } from './metronomeSource';

type Metronome = ToolControls & {
  /** The beat that clicked last; null while stopped. */
  beat: Beat | null;
};

/** Plays the saved tempo, bar and accent, and follows them as they change. */
export function useMetronome(volume: number): Metronome {
  const settingsStore = getUserSettingsStore(useServices());
  const { play, ...sound } = useSoundPlayer(volume);
  const [beat, setBeat] = useState<Beat | null>(null);
  useKeepAwakeWhile(sound.isPlaying);

  function getPattern(): ClickPattern {
    const { metronomeBpm, metronomeBeatsPerBar, accentOn } = settingsStore.state.getState();
    return { bpm: metronomeBpm, beatsPerBar: metronomeBeatsPerBar, isAccentOn: accentOn };
  }

  function handleBeat(newBeat: Beat): void {
    void impactAsync(newBeat.isAccented ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light);
    setBeat(newBeat);
  }

  return {
    ...sound,
    beat: sound.isPlaying ? beat : null,
    start: () => {
      setBeat(null);
      play(() => createMetronomeSource(getPattern, handleBeat));
    },
  };
}
