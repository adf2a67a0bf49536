import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { SoundingNote } from '@/src/audio-ui/useNoteTone';
import { Text } from '@/src/components/Text';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { findNearestNote } from '@/src/dsp/notes';
import { spacing } from '@/src/theme/metrics';
import type { ColorRole } from '@/src/theme/palettes';

import { Readout } from '../Readout';
import { formatIntonation, getIntonation, getIntonationColor } from './cents';
import { CentsDial } from './CentsDial';
import type { ReadingStore } from './useTuner';

type TunerDisplayProps = {
  readingStore: ReadingStore;
  referencePitchHz: number;
  /** The note button that sounds, during which there is no reading. */
  soundingNote: SoundingNote | null;
};

type Status = { title: string; detail: string; color: ColorRole };

const WAITING_STATUS: Status = {
  title: 'Listening',
  detail: 'Play one note near the phone',
  color: 'text',
};

function describeSoundingNote({ name, frequencyHz }: SoundingNote): Status {
  return {
    title: `Playing ${name} · ${frequencyHz.toFixed(1)} Hz`,
    detail: 'Tap its button to listen again',
    color: 'text',
  };
}

function describeReading(frequencyHz: number, cents: number): Status {
  return {
    title: formatIntonation(cents),
    detail: `${frequencyHz.toFixed(1)} Hz`,
    color: getIntonationColor(cents),
  };
}

export function TunerDisplay({
  readingStore,
  referencePitchHz,
  soundingNote,
}: TunerDisplayProps): ReactElement {
  const frequencyHz = useStore(readingStore);
  const note = frequencyHz === null ? null : findNearestNote(frequencyHz, referencePitchHz);
  const idleStatus = soundingNote ? describeSoundingNote(soundingNote) : WAITING_STATUS;
  const status = frequencyHz && note ? describeReading(frequencyHz, note.cents) : idleStatus;
  const noteLabel = note ? `${note.name}${note.octave}` : 'No note';
  useAnnouncement(note && `${noteLabel}, ${getIntonation(note.cents)}`);

  return (
    <View style={styles.display}>
      <View style={styles.dial}>
        <CentsDial cents={note?.cents ?? null} hasLabels />
      </View>
      <Readout
        value={note?.name.charAt(0) ?? '–'}
        superscript={note?.name.charAt(1) || undefined}
        suffix={note?.octave.toString()}
        accessibilityLabel={noteLabel}
        color={note ? 'text' : 'secondaryText'}
        isLarge
      />
      <View accessible>
        <Text variant="heading" color={status.color} isCentered isTabular>
          {status.title}
        </Text>
        <Text variant="message" color="secondaryText" isCentered isTabular>
          {status.detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, justifyContent: 'space-evenly', padding: spacing.md },
  dial: { width: '94%', maxWidth: 440, alignSelf: 'center' },
});
