import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { Card } from '@/src/components/Card';
import { IconButton } from '@/src/components/IconButton';
import { Text } from '@/src/components/Text';
import { useElementSize } from '@/src/components/useElementSize';
import { clamp } from '@/src/dsp/clamp';
import { spacing } from '@/src/theme/metrics';

import { TakeWaveform, WAVEFORM_INSET } from './TakeWaveform';
import type { TakePlayer } from './useTakePlayer';
import { formatDuration } from '../formatTake';
import type { Take } from '../takes/Take';

type PlayerControlsProps = {
  take: Take;
  player: TakePlayer;
  waveformHeight: number;
  isPlayDisabled: boolean;
};

const SKIP_SEC = 10;
/** Sideways travel that makes a drag a seek; until then the list may scroll. */
const DRAG_THRESHOLD = 6;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The waveform, which seeks on a tap or a drag, and the transport under it. */
export function PlayerControls({
  take,
  player,
  waveformHeight,
  isPlayDisabled,
}: PlayerControlsProps): ReactElement {
  const { durationSec } = take;
  const { width, onLayout } = useElementSize();
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const playedSec = useStore(player.position, (state) => state.positionSec);
  const positionSec = Math.min(draggedSec ?? playedSec, durationSec);

  const skip = (offsetSec: number): void =>
    player.seek(clamp(positionSec + offsetSec, 0, durationSec));
  const getSecondsAt = (x: number): number =>
    durationSec * clamp((x - WAVEFORM_INSET) / (width - 2 * WAVEFORM_INSET), 0, 1);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDraggedSec(getSecondsAt(x)))
    .onEnd(({ x }) => player.seek(getSecondsAt(x)))
    .onFinalize(() => setDraggedSec(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => player.seek(getSecondsAt(x)));

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <Card
          accessible
          role="slider"
          aria-label="Position"
          aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
          accessibilityActions={SEEK_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            skip(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
          }
          onLayout={onLayout}
          style={{ height: waveformHeight }}
        >
          {width > 0 && (
            <TakeWaveform
              audioPath={take.filePath}
              playedFraction={positionSec / durationSec}
              width={width}
              height={waveformHeight}
            />
          )}
        </Card>
      </GestureDetector>
      <View style={styles.transport}>
        <TimeLabel text={formatDuration(positionSec)} align="left" />
        <IconButton
          icon="skipBack"
          label={`Back ${SKIP_SEC} seconds`}
          size={28}
          color="text"
          onPress={() => skip(-SKIP_SEC)}
        />
        <IconButton
          icon={player.isPlaying ? 'pause' : 'play'}
          label={player.isPlaying ? 'Pause' : 'Play'}
          size={38}
          color="text"
          isDisabled={isPlayDisabled}
          onPress={() => {
            void impactAsync(ImpactFeedbackStyle.Light);
            if (player.isPlaying) player.pause();
            else player.play(take);
          }}
        />
        <IconButton
          icon="skipForward"
          label={`Forward ${SKIP_SEC} seconds`}
          size={28}
          color="text"
          onPress={() => skip(SKIP_SEC)}
        />
        <TimeLabel
          text={`−${formatDuration(Math.floor(durationSec) - Math.floor(positionSec))}`}
          align="right"
        />
      </View>
    </View>
  );
}

function TimeLabel({ text, align }: { text: string; align: 'left' | 'right' }): ReactElement {
  return (
    <Text
      variant="subtitle"
      color="secondaryText"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
      style={[styles.time, { textAlign: align }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.md,
  },
  time: { width: '25%' },
});
