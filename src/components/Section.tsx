import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/metrics';

import { Text } from './Text';

export type SectionProps = { title?: string; footnote?: string; children: ReactNode };

/** Content with an optional uppercase title above and a footnote below. */
export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="footnote" color="secondaryText" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
      {footnote && (
        <Text variant="footnote" color="secondaryText" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { textTransform: 'uppercase', marginTop: spacing.xs, paddingHorizontal: spacing.lg },
  footnote: { paddingHorizontal: spacing.lg },
});
