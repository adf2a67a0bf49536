import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderButton } from '@/src/components/HeaderButton';

type StepButtonsProps = {
  /** Lower-case name of the quantity, as in "Increase tempo". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
  /** Shows the value, between the buttons. */
  children: ReactNode;
};

/** Round minus and plus buttons on either side of a large readout. */
export function StepButtons(props: StepButtonsProps): ReactElement {
  const { label, value, minimum, maximum, onChange, children } = props;
  return (
    <View style={styles.row}>
      <HeaderButton
        icon="subtract"
        label={`Decrease ${label}`}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <View aria-live="polite" style={styles.readout}>
        {children}
      </View>
      <HeaderButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  readout: { flex: 1 },
});
