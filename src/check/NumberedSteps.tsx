import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/Text';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/usePalette';

const NUMBER_SIZE = 22;

/** Instructions in order, for use inside a Card. */
export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.row}>
          <View style={styles.number}>
            <Text variant="footnote" weight="semibold" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <View style={[styles.step, index > 0 && styles.separator]}>
            <Text variant="message">{step}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    borderRadius: NUMBER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.field,
  },
  step: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.hairline },
}));
