import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Pill } from '@/src/components/Pills';
import { Slider } from '@/src/components/Slider';
import { Stepper } from '@/src/components/Stepper';
import { Text } from '@/src/components/Text';
import { OCTAVE_RANGE } from '@/src/storage/userSettings';
import { useUserSetting } from '@/src/storage/UserSettingsStore';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme/metrics';

import { NOTE_LETTERS, stepSemitone, type NoteLetter } from './noteKeys';
import type { NoteTone } from './useNoteTone';
import { SOUND_BLOCKED_MESSAGE } from './useSoundPlayer';

const SPOKEN_ACCIDENTALS = { '': '', '♭': ' flat', '♯': ' sharp' };
const SEMITONE_STEPS = [
  { label: '♭', accessibilityLabel: 'Flat', direction: -1 },
  { label: '♯', accessibilityLabel: 'Sharp', direction: 1 },
] as const;
/** On a narrower window the word "Octave" would leave no room for the slider. */
const FULL_LABEL_MIN_WIDTH = 390;
const BUTTON_GAP = 6;

/**
 * C to B, flat, sharp, octave and volume. A letter starts its note and stops it again.
 *
 * @example
 * const tone = useNoteTone(); // tone.soundingNote is null while silent
 * <NoteButtons tone={tone} />
 */
export function NoteButtons({ tone }: { tone: NoteTone }): ReactElement {
  const { key, soundingNote, isBlocked } = tone;
  const [volume, setVolume] = useUserSetting('toneVolume');
  const { width } = useWindowDimensions();

  function renderLetter(letter: NoteLetter): ReactElement {
    const isSounding = soundingNote !== null && key.letter === letter;
    const accidental = isSounding ? key.accidental : '';
    return (
      <Pill
        key={letter}
        label={letter + accidental}
        accessibilityLabel={`${isSounding ? 'Stop' : 'Play'} ${letter}${SPOKEN_ACCIDENTALS[accidental]}`}
        isSelected={isSounding}
        isDisabled={isBlocked}
        onPress={isSounding ? tone.stop : () => tone.playKey({ ...key, letter, accidental })}
        style={styles.letter}
      />
    );
  }

  return (
    <View style={styles.rows}>
      <View style={styles.row}>{NOTE_LETTERS.map(renderLetter)}</View>
      <View style={[styles.row, styles.wrapping]}>
        {SEMITONE_STEPS.map(({ direction, ...labels }) => {
          const steppedKey = stepSemitone(key, direction);
          return (
            <Pill
              key={direction}
              {...labels}
              labelVariant="heading"
              isDisabled={isBlocked || !steppedKey}
              onPress={() => steppedKey && tone.playKey(steppedKey)}
              style={styles.semitoneStep}
            />
          );
        })}
        <Stepper
          label="octave"
          {...OCTAVE_RANGE}
          value={key.octave}
          valueText={`${width < FULL_LABEL_MIN_WIDTH ? 'Oct' : 'Octave'} ${key.octave}`}
          onChange={tone.changeOctave}
        />
        <Slider
          label="Note volume"
          icon="volume"
          value={volume}
          onChange={setVolume}
          style={styles.volume}
        />
      </View>
      {isBlocked && (
        <Text variant="footnote" color="secondaryText" isCentered>
          {SOUND_BLOCKED_MESSAGE}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: BUTTON_GAP },
  row: { flexDirection: 'row', gap: BUTTON_GAP },
  wrapping: { flexWrap: 'wrap' },
  letter: { flex: 1 },
  semitoneStep: { flexBasis: MIN_TOUCH_SIZE, flexGrow: 1 },
  // Takes nearly all spare width, and a row of its own where less than its basis is left.
  volume: { flexBasis: 92, flexGrow: 20, gap: spacing.xs, paddingLeft: spacing.xs },
});
