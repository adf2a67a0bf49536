import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/src/theme/metrics';
import { usePalette } from '@/src/theme/usePalette';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';

type SliderProps = {
  label: string;
  value: number;
  onChange: (value: number) => void;
  minimum?: number;
  maximum?: number;
  step?: number;
  /** What a screen reader says for `value`; the default is a percentage of `maximum`. */
  valueText?: string;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Slider({
  label,
  value,
  onChange,
  minimum = 0,
  maximum = 1,
  step = 0.01,
  valueText = `${Math.round((100 * value) / maximum)}%`,
  icon,
  isDisabled,
  style,
}: SliderProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.row, style]}>
      {icon && <Icon name={icon} />}
      <NativeSlider
        accessibilityLabel={label}
        accessibilityRole="adjustable"
        accessibilityValue={{ text: valueText }}
        value={value}
        onValueChange={onChange}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        disabled={isDisabled}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.track}
        thumbTintColor={palette.sliderThumb}
        thumbSize={26}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
