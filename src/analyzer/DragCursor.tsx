import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { formatWholeHz } from '@/src/audio-ui/formatFrequency';
import { clamp } from '@/src/dsp/clamp';
import { convertAxisPositionToHz } from '@/src/dsp/logFrequencyAxis';
import { useUserSetting } from '@/src/storage/UserSettingsStore';
import { radii, spacing } from '@/src/theme/metrics';
import { FADE_DURATION_MS } from '@/src/theme/motion';
import { fontFamilies, textStyles } from '@/src/theme/typography';
import { createThemedStyles } from '@/src/theme/usePalette';

import { formatNearestNote } from './describeFrequency';

/** A TextInput's `text` is the only text that can be set from the UI thread. */
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const LABEL_WIDTH = 148;
const LINE_WIDTH = 2;
/** The finger hides part of the plot, so the reading stays for a while after it lifts. */
const HIDE_DELAY_MS = 3000;
/** A drag that first travels this far vertically scrolls the screen instead. */
const DIRECTION_THRESHOLD = 8;

/** Covers the plot and reads out the frequency under the finger, without the JS thread. */
export function DragCursor({ plotWidth }: { plotWidth: number }): ReactElement {
  const styles = useStyles();
  const [referencePitchHz] = useUserSetting('referencePitchHz');
  const position = useSharedValue(0);
  const opacity = useSharedValue(0);

  const moveCursor = ({ x }: { x: number }): void => {
    'worklet';
    position.set(clamp(x / plotWidth, 0, 1));
    opacity.set(1);
  };
  const pan = Gesture.Pan()
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onBegin(moveCursor)
    .onUpdate(moveCursor)
    .onFinalize(() => {
      'worklet';
      const fadeOut = withTiming(0, { duration: FADE_DURATION_MS });
      opacity.set(withDelay(HIDE_DELAY_MS, fadeOut, ReduceMotion.Never));
    });

  const lineStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: position.get() * plotWidth - LINE_WIDTH / 2 }],
  }));
  const labelStyle = useAnimatedStyle(() => {
    const centeredX = position.get() * plotWidth - LABEL_WIDTH / 2;
    return {
      opacity: opacity.get(),
      transform: [{ translateX: clamp(centeredX, 0, plotWidth - LABEL_WIDTH) }],
    };
  });
  const textProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const hz = convertAxisPositionToHz(position.get());
    const text = `${formatWholeHz(hz)} Hz · ${formatNearestNote(hz, referencePitchHz)}`;
    return { text, defaultValue: text };
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.line, lineStyle]} />
        <Animated.View aria-hidden style={[styles.label, labelStyle]}>
          <AnimatedTextInput
            testID="cursor-reading"
            editable={false}
            allowFontScaling={false}
            animatedProps={textProps}
            style={styles.text}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((palette) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LINE_WIDTH,
    backgroundColor: palette.accent,
  },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    borderRadius: radii.badge,
    backgroundColor: palette.accentFill,
    pointerEvents: 'none',
  },
  text: {
    paddingVertical: spacing.xs,
    paddingHorizontal: 0,
    color: palette.onFill,
    fontFamily: fontFamilies.semibold,
    fontSize: textStyles.message.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
}));
