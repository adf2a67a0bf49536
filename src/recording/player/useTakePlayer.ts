import { useState } from 'react';
import type { BaseAudioContext } from 'react-native-audio-api';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useSoundPlayer } from '@/src/audio-ui/useSoundPlayer';
import { useServices } from '@/src/services/ServicesContext';

import type { Take } from '../takes/Take';

export type TakeStream = { uri: string; context: BaseAudioContext };

export type TakePlayer = {
  isPlaying: boolean;
  /** What `<TakeAudio>` plays; null while paused. */
  stream: TakeStream | null;
  /** `seekCount` tells a seek from the stream's own progress. */
  position: StoreApi<{ positionSec: number; seekCount: number }>;
  play: (take: Take) => void;
  pause: () => void;
  seek: (positionSec: number) => void;
  /** Pauses and returns to the start. */
  reset: () => void;
};

/**
 * One screen's playback. The sound player holds the shared context and decides when sound must
 * stop; the samples go from `<TakeAudio>` straight to the output, at their recorded level.
 */
export function useTakePlayer(): TakePlayer {
  const { fileStore } = useServices();
  const sound = useSoundPlayer(1);
  const [stream, setStream] = useState<TakeStream | null>(null);
  const [position] = useState(() => createStore(() => ({ positionSec: 0, seekCount: 0 })));

  function seek(positionSec: number): void {
    position.setState(({ seekCount }) => ({ positionSec, seekCount: seekCount + 1 }));
  }

  return {
    isPlaying: sound.isPlaying,
    stream,
    position,
    play: ({ filePath, durationSec }) => {
      if (position.getState().positionSec >= durationSec) seek(0);
      sound.play(() => (context) => {
        setStream({ uri: fileStore.getPlaybackUri(filePath), context });
        return { stop: () => setStream(null) };
      });
    },
    pause: sound.stop,
    seek,
    reset: () => {
      sound.stop();
      seek(0);
    },
  };
}
