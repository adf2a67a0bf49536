import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useIsTakeRunning } from '@/src/audio/CaptureHub';
import { SoundPlayer, type PlaybackFailure, type SoundFactory } from '@/src/audio/SoundPlayer';
import { useIsScreenActive } from '@/src/audio/useIsScreenActive';
import { showToast } from '@/src/components/toast';
import { useServices } from '@/src/services/ServicesContext';

export const SOUND_BLOCKED_MESSAGE = 'Sound is off while a take is recording.';

const FAILURE_MESSAGES: Record<PlaybackFailure, string> = {
  interrupted: 'Sound stopped for a call or another app.',
  'headphones-unplugged': 'Sound stopped because the headphones were unplugged.',
  error: 'Could not play sound. Try again.',
};

export type SoundControls = {
  isPlaying: boolean;
  /** True while a take is recording; `play` then only explains why it is silent. */
  isBlocked: boolean;
  play: (createSource: SoundFactory) => void;
  stop: () => void;
};

/** A screen's generated sound at `volume` (0 to 1). It stops when the screen is left. */
export function useSoundPlayer(volume: number): SoundControls {
  const { audioOutput, audioRoute } = useServices();
  const isScreenActive = useIsScreenActive();
  const isBlocked = useIsTakeRunning();
  const [player] = useState(
    () =>
      new SoundPlayer(audioOutput, audioRoute, (failure) =>
        showToast(FAILURE_MESSAGES[failure], 'warning'),
      ),
  );

  useEffect(() => player.setVolume(volume), [player, volume]);
  useEffect(() => {
    if (isScreenActive && !isBlocked) return () => player.stop();
  }, [player, isScreenActive, isBlocked]);

  return {
    isPlaying: useStore(player.isPlaying),
    isBlocked,
    play: (createSource) => {
      if (isBlocked) showToast(SOUND_BLOCKED_MESSAGE);
      else if (isScreenActive) void player.play(createSource);
    },
    stop: () => player.stop(),
  };
}
