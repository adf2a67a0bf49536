import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/src/components/iconSymbols';
import { ListRow } from '@/src/components/ListRow';
import { Stepper } from '@/src/components/Stepper';
import { spacing } from '@/src/theme/metrics';

type StepperRowProps = ComponentProps<typeof Stepper> & { icon: IconName; title: string };

export function StepperRow({ icon, title, ...stepperProps }: StepperRowProps): ReactElement {
  return (
    <ListRow
      icon={icon}
      title={title}
      accessory={
        <View style={styles.stepper}>
          <Stepper {...stepperProps} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ stepper: { paddingVertical: spacing.xs } });
