import { useEffect, useRef, useState } from 'react';

import type { OutputRoute } from '@/src/audio/AudioRoute';
import { useIsScreenActive } from '@/src/audio/useIsScreenActive';
import { useOutputRoute } from '@/src/audio/useOutputRoute';
import { useSoundPlayer } from '@/src/audio-ui/useSoundPlayer';
import { useKeepAwakeWhile } from '@/src/components/useKeepAwakeWhile';
import { useServices } from '@/src/services/ServicesContext';
import { getUserSettingsStore, useUserSetting } from '@/src/storage/UserSettingsStore';

import type { ToolControls } from '../StartStopButton';
import { createSpeakerCheckSound, type SpeakerCheckSetup } from './speakerCheckSource';
import { findNearestToneBandHz } from './toneBands';

type SpeakerCheck = ToolControls & {
  setup: SpeakerCheckSetup;
  /** Saves `changes` and, while sound is playing, switches to them. */
  updateSetup: (changes: Partial<SpeakerCheckSetup>) => void;
  volume: number;
  setVolume: (volume: number) => void;
  route: OutputRoute;
  /** Time for which the current signal has played. */
  getElapsedSec: () => number;
};

/** -41 dBFS. The phone may be plugged into a PA at show level. */
const QUIET_VOLUME = 0.3;

export function useSpeakerCheck(): SpeakerCheck {
  const settingsStore = getUserSettingsStore(useServices());
  const [signal] = useUserSetting('speakerCheckSignal');
  const [side] = useUserSetting('speakerCheckSide');
  const [savedToneHz] = useUserSetting('speakerCheckToneHz');
  const setup = { signal, side, toneHz: findNearestToneBandHz(savedToneHz) };

  const [volume, setVolume] = useState(QUIET_VOLUME);
  const { play, ...sound } = useSoundPlayer(volume);
  const route = useOutputRoute();
  const isScreenActive = useIsScreenActive();
  const elapsedReaderRef = useRef<(() => number) | null>(null);
  useKeepAwakeWhile(sound.isPlaying);
  // A volume that suited one output, or the last visit, can be far too loud for the next.
  useEffect(
    () => () => setVolume((lastVolume) => Math.min(lastVolume, QUIET_VOLUME)),
    [route.name, isScreenActive],
  );

  function playSetup(newSetup: SpeakerCheckSetup): void {
    elapsedReaderRef.current = null;
    play(createSpeakerCheckSound(newSetup, (reader) => (elapsedReaderRef.current = reader)));
  }

  function updateSetup(changes: Partial<SpeakerCheckSetup>): void {
    const newSetup = { ...setup, ...changes };
    settingsStore.update({
      speakerCheckSignal: newSetup.signal,
      speakerCheckSide: newSetup.side,
      speakerCheckToneHz: newSetup.toneHz,
    });
    if (sound.isPlaying) playSetup(newSetup);
  }

  return {
    ...sound,
    start: () => playSetup(setup),
    setup,
    updateSetup,
    volume,
    setVolume,
    route,
    getElapsedSec: () => elapsedReaderRef.current?.() ?? 0,
  };
}
