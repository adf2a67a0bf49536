import { Platform, StyleSheet, View } from 'react-native';

import type { ListeningProblem } from '@/src/audio/useListening';
import { MicrophoneProblem } from '@/src/audio-ui/MicrophoneProblem';
import { Button } from '@/src/components/Button';
import { confirmAction } from '@/src/components/dialog/confirmAction';
import { DialogBody } from '@/src/components/dialog/DialogBody';
import { openDialog } from '@/src/components/dialog/DialogHost';
import { spacing } from '@/src/theme/metrics';

import { formatByteCount } from '../formatTake';
import { MIN_FREE_BYTE_COUNT } from '../takes/freeSpace';

const NO_PROCESSING_TEXT = 'Howlscout adds no compressor or limiter.';

/** An iPhone offers stereo only through its own processing. */
export function isStereoProcessed(): boolean {
  return Platform.OS === 'ios';
}

/** Resolves with the chosen channel count, or with null when dismissed. */
export function chooseChannelCount(): Promise<1 | 2 | null> {
  const message = isStereoProcessed()
    ? `${NO_PROCESSING_TEXT} An iPhone processes its own stereo input, though. For unprocessed sound, record in mono.`
    : `${NO_PROCESSING_TEXT} Mono takes half the space.`;
  return openDialog<1 | 2>((close) => (
    <DialogBody
      title="This phone records in stereo"
      message={message}
      actions={<Button variant="plain" label="Cancel" onPress={() => close(null)} />}
    >
      <View style={styles.choices}>
        <Button label="Record in stereo" onPress={() => close(2)} />
        <Button variant="secondary" label="Record in mono" onPress={() => close(1)} />
      </View>
    </DialogBody>
  ));
}

export function confirmMono(): Promise<boolean> {
  return confirmAction({
    title: 'This phone records in mono',
    message: `Its microphone delivers one channel, so your takes will be mono. ${NO_PROCESSING_TEXT}`,
    confirmLabel: 'Record in mono',
  });
}

export function confirmLowBattery(level: number): Promise<boolean> {
  return confirmAction({
    title: `Battery at ${Math.round(100 * level)}%`,
    message: 'Plug the phone in before a long take.',
    confirmLabel: 'Record anyway',
  });
}

/** Resolves with true to try again. */
export function explainStorageProblem(problem: 'low-space' | 'write-error'): Promise<boolean> {
  const explanation =
    problem === 'low-space'
      ? {
          title: 'The phone is almost full',
          message: `Howlscout leaves ${formatByteCount(MIN_FREE_BYTE_COUNT)} free. Delete old takes or other files to make room.`,
        }
      : {
          title: 'Could not start the take',
          message: 'The phone would not store it, so nothing was recorded. Check its free space.',
        };
  return confirmAction({ ...explanation, confirmLabel: 'Try again' });
}

/** A dialog, so that the takes stay in reach without the microphone. Resolves with true to retry. */
export async function explainMicrophoneProblem(problem: ListeningProblem): Promise<boolean> {
  const shouldRetry = await openDialog<true>((close) => (
    <>
      <MicrophoneProblem problem={problem} onRetry={() => close(true)} />
      <Button variant="plain" label="Not now" onPress={() => close(null)} style={styles.dismiss} />
    </>
  ));
  return shouldRetry ?? false;
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm, marginTop: spacing.sm },
  dismiss: { marginTop: -spacing.lg, marginBottom: spacing.md },
});
