import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/usePalette';

import { IconButton } from './IconButton';
import { Text } from './Text';

type StepperProps = {
  /** Lower-case name of the quantity, as in "Increase octave". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
  valueText?: string;
};

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  onChange,
  valueText = String(value),
}: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="subtract"
        label={`Decrease ${label}`}
        size={18}
        color="text"
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="label" isCentered isTabular aria-live="polite" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        size={18}
        color="text"
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.field,
  },
  value: { minWidth: 20 },
}));
