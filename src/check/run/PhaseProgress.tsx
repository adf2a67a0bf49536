import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedProgress } from '@/src/components/SegmentedProgress';
import { Text } from '@/src/components/Text';

import type { CheckRunState } from './CheckRun';

const STEPS = [
  { phase: 'ambient', label: 'Room' },
  { phase: 'voice', label: 'Voice' },
  { phase: 'hold', label: 'Listen' },
] as const;

export function PhaseProgress({ phase }: Pick<CheckRunState, 'phase'>): ReactElement {
  const currentIndex = STEPS.findIndex((step) => step.phase === phase);
  return (
    <View style={styles.progress}>
      <SegmentedProgress
        label={`Step ${currentIndex + 1} of ${STEPS.length}: ${STEPS[currentIndex]!.label}`}
        segmentColors={STEPS.map((_, index) => (index <= currentIndex ? 'accent' : 'track'))}
      />
      <View aria-hidden style={styles.labels}>
        {STEPS.map(({ label }, index) => (
          <Text
            key={label}
            variant="footnote"
            color={index === currentIndex ? 'text' : 'secondaryText'}
            style={styles.label}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  labels: { flexDirection: 'row', gap: 5 },
  label: { flex: 1 },
});
