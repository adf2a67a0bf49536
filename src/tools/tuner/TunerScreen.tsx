import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MicrophoneProblem } from '@/src/audio-ui/MicrophoneProblem';
import { NoteButtons } from '@/src/audio-ui/NoteButtons';
import { useNoteTone } from '@/src/audio-ui/useNoteTone';
import { Card } from '@/src/components/Card';
import { Section } from '@/src/components/Section';
import { useKeepAwakeWhile } from '@/src/components/useKeepAwakeWhile';
import { REFERENCE_PITCH_RANGE_HZ } from '@/src/storage/userSettings';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

import { StepperRow } from '../StepperRow';
import { ToolScreen } from '../ToolScreen';
import { TunerDisplay } from './TunerDisplay';
import { useTuner } from './useTuner';

export function TunerScreen(): ReactElement {
  const [referencePitchHz, setReferencePitchHz] = useUserSetting('referencePitchHz');
  const tone = useNoteTone();
  const isNoteSounding = tone.soundingNote !== null;
  const { readingStore, isListening, problem, retry } = useTuner(isNoteSounding);
  useKeepAwakeWhile(isListening || isNoteSounding);

  return (
    <ToolScreen title="Tuner">
      <Card style={styles.display}>
        {problem ? (
          <MicrophoneProblem problem={problem} onRetry={retry} />
        ) : (
          <TunerDisplay
            readingStore={readingStore}
            referencePitchHz={referencePitchHz}
            soundingNote={tone.soundingNote}
          />
        )}
      </Card>
      <Card>
        <StepperRow
          icon="tools"
          title="A4 pitch"
          label="A4 pitch"
          value={referencePitchHz}
          valueText={`${referencePitchHz} Hz`}
          {...REFERENCE_PITCH_RANGE_HZ}
          onChange={setReferencePitchHz}
        />
      </Card>
      <Section title="Play a note">
        <NoteButtons tone={tone} />
      </Section>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ display: { flexGrow: 1 } });
