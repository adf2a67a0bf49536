import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { Text } from '@/src/components/Text';
import { radii, spacing } from '@/src/theme/metrics';
import { darkPalette } from '@/src/theme/palettes';
import { ColorSchemeContext } from '@/src/theme/usePalette';

import type { DevServices } from '../DevServices';
import { PhoneControls } from './PhoneControls';
import { StageControls } from './StageControls';

/** A tab on the right edge that opens the controls of the stand-ins. */
export function DevPanel({ services }: { services: DevServices }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ColorSchemeContext value="dark">
      {isOpen ? (
        <View testID="dev-panel" style={styles.panel}>
          <ScrollView contentContainerStyle={styles.controls}>
            <StageControls microphone={services.microphone} />
            <PhoneControls services={services} />
          </ScrollView>
          <Button variant="plain" label="Close dev panel" onPress={() => setIsOpen(false)} />
        </View>
      ) : (
        <Pressable
          testID="dev-panel"
          role="button"
          aria-label="Open dev panel"
          onPress={() => setIsOpen(true)}
          style={styles.tab}
        >
          <Text variant="caption" weight="bold" color="onSignal" isCentered>
            {'D\nE\nV'}
          </Text>
        </Pressable>
      )}
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 16,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radii.badge,
    borderBottomLeftRadius: radii.badge,
    backgroundColor: darkPalette.orange,
  },
  panel: {
    position: 'absolute',
    right: spacing.sm,
    bottom: 84,
    width: 300,
    height: 290,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: darkPalette.orange,
    backgroundColor: darkPalette.page,
  },
  controls: { gap: spacing.sm, padding: spacing.sm },
});
