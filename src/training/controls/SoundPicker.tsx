import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAllowances } from '@/src/billing/EntitlementStore';
import { requestUpgrade } from '@/src/billing/UpgradeSheet';
import { Dropdown } from '@/src/components/Dropdown';
import { Pills } from '@/src/components/Pills';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

import {
  GENRE_LABELS,
  GENRES,
  MODE_LABELS,
  MODES,
  type Genre,
  type QuizMode,
} from '../quizOptions';
import { useQuizOptions } from '../useQuizOptions';

const MODE_OPTIONS = MODES.map((value) => ({ value, label: MODE_LABELS[value] }));

type SoundPickerProps = { mode: QuizMode; onModeChange: (mode: QuizMode) => void };

/** Sine tone or music, and the music's genre. */
export function SoundPicker({ mode, onModeChange }: SoundPickerProps): ReactElement {
  const { canUseGenre } = useAllowances();
  const { genre } = useQuizOptions();
  const [, saveGenre] = useUserSetting('genre');

  async function selectGenre(newGenre: Genre): Promise<void> {
    if (canUseGenre(newGenre) || (await requestUpgrade('genres'))) saveGenre(newGenre);
  }

  return (
    <View style={styles.row}>
      <Pills
        label="Sound"
        options={MODE_OPTIONS}
        value={mode}
        onChange={onModeChange}
        style={styles.modes}
      />
      {mode === 'ab' && (
        <Dropdown
          label="Genre"
          options={GENRES.map((value) => ({
            value,
            label: GENRE_LABELS[value],
            isLocked: !canUseGenre(value),
          }))}
          value={genre}
          onChange={(newGenre) => void selectGenre(newGenre)}
          style={styles.genre}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, zIndex: 1 },
  modes: { flex: 1 },
  genre: { width: 116 },
});
