import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Touchable } from '@/src/components/Touchable';
import { useServices } from '@/src/services/ServicesContext';
import { radii } from '@/src/theme/metrics';
import { createThemedStyles, usePalette } from '@/src/theme/usePalette';

import { getStartFlow } from './StartFlow';
import { getTakeRecorder } from '../recorder/TakeRecorder';
import { useIsTakeOpen, useRecorderState } from '../recorder/useRecorderState';

/** The second tap of a double tap on Stop would otherwise spend a free take. */
const DOUBLE_TAP_INTERVAL_MS = 600;

export function RecordButton(): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const services = useServices();
  const isTakeOpen = useIsTakeOpen();
  const isBusy = useRecorderState(({ status }) => status === 'starting' || status === 'saving');
  const stoppedAtMsRef = useRef(-Infinity);

  function handlePress(): void {
    if (isBusy || performance.now() - stoppedAtMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    void impactAsync(ImpactFeedbackStyle.Medium);
    if (isTakeOpen) {
      stoppedAtMsRef.current = performance.now();
      getTakeRecorder(services).stop();
    } else {
      void getStartFlow(services).run();
    }
  }

  return (
    <Touchable
      aria-label={isTakeOpen ? 'Stop recording' : 'Start recording'}
      aria-busy={isBusy}
      onPress={handlePress}
      style={styles.disc}
    >
      {isBusy ? (
        <ActivityIndicator color={palette.onFill} />
      ) : (
        <View style={isTakeOpen ? styles.square : styles.ring} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: palette.red,
  },
  ring: {
    width: 56,
    height: 56,
    borderRadius: radii.capsule,
    borderWidth: 4,
    borderColor: palette.onFill,
  },
  square: { width: 24, height: 24, borderRadius: 5, backgroundColor: palette.onFill },
}));
