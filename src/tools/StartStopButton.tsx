import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { SoundControls } from '@/src/audio-ui/useSoundPlayer';
import { Button } from '@/src/components/Button';

/** A tool's sound, which the tool itself chooses. */
export type ToolControls = Omit<SoundControls, 'play'> & { start: () => void };

type StartStopButtonProps = { controls: ToolControls; style?: StyleProp<ViewStyle> };

export function StartStopButton({ controls, style }: StartStopButtonProps): ReactElement {
  const { isPlaying, isBlocked, start, stop } = controls;
  return (
    <Button
      label={isPlaying ? 'Stop' : 'Start'}
      icon={isPlaying ? 'stop' : 'play'}
      isDisabled={isBlocked}
      onPress={isPlaying ? stop : start}
      style={style}
    />
  );
}
