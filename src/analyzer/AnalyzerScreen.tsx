import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatWholeHz } from '@/src/audio-ui/formatFrequency';
import { MicrophoneProblem } from '@/src/audio-ui/MicrophoneProblem';
import { NoteButtons } from '@/src/audio-ui/NoteButtons';
import { useNoteTone } from '@/src/audio-ui/useNoteTone';
import { Card } from '@/src/components/Card';
import { Dropdown } from '@/src/components/Dropdown';
import { HeaderButton } from '@/src/components/HeaderButton';
import { ListRow } from '@/src/components/ListRow';
import { Pills } from '@/src/components/Pills';
import { Screen } from '@/src/components/Screen';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

import { useAnalyzer } from './AnalyzerLayout';
import { InstrumentNotes } from './InstrumentNotes';
import { INSTRUMENT_OPTIONS } from './instruments';
import { PlotCard } from './PlotCard';
import { usePlotDrawing, type PlotMode } from './usePlotDrawing';

const MODE_OPTIONS = [
  { value: 'spectrum', label: 'Spectrum' },
  { value: 'spectrogram', label: 'Spectrogram' },
] as const;

export function AnalyzerScreen(): ReactElement {
  const { run, listening } = useAnalyzer();
  const logLength = useStore(run.status, (status) => status.log.length);
  const newestMarkerHz = useStore(run.status, (status) => status.markersHz.at(-1));
  const [mode, setMode] = useState<PlotMode>('spectrum');
  const [instrument, setInstrument] = useUserSetting('instrument');
  const drawing = usePlotDrawing(run, mode);
  const tone = useNoteTone();
  const ownToneHz = tone.soundingNote?.frequencyHz ?? null;

  useEffect(() => run.setOwnToneHz(ownToneHz), [run, ownToneHz]);
  useAnnouncement(newestMarkerHz ? `Feedback at ${formatWholeHz(newestMarkerHz)} hertz` : null);

  const plotActions = (
    <>
      {mode === 'spectrum' && (
        <HeaderButton icon="reset" label="Reset peak hold" onPress={drawing.resetPeakHold} />
      )}
      <HeaderButton
        icon={drawing.frozenStatus ? 'play' : 'pause'}
        label={drawing.frozenStatus ? 'Unfreeze' : 'Freeze'}
        onPress={drawing.toggleFreeze}
      />
    </>
  );

  return (
    <Screen kind="tab" title="Analyze" actions={!listening.problem && plotActions}>
      {listening.problem ? (
        <MicrophoneProblem problem={listening.problem} onRetry={listening.retry} />
      ) : (
        <>
          <View style={styles.pickers}>
            <Pills
              label="View"
              options={MODE_OPTIONS}
              value={mode}
              onChange={setMode}
              isSizedByLabel
              style={styles.modes}
            />
            <Dropdown
              label="Instrument"
              options={INSTRUMENT_OPTIONS}
              value={instrument}
              onChange={setInstrument}
              style={styles.instrument}
            />
          </View>
          <PlotCard
            mode={mode}
            drawing={drawing}
            instrument={instrument}
            ownTone={tone.soundingNote}
          />
          <InstrumentNotes instrument={instrument} />
        </>
      )}
      <Card>
        <ListRow
          icon="list"
          title="Feedback log"
          value={String(logLength)}
          onPress={() => router.navigate('/analyze/log')}
        />
      </Card>
      <NoteButtons tone={tone} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', gap: 6, zIndex: 1 },
  modes: { flex: 1 },
  instrument: { width: 102 },
});
