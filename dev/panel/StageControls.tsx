import { useState, type ReactElement } from 'react';

import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { Section } from '@/src/components/Section';
import { Slider } from '@/src/components/Slider';
import { findNearestThirdOctaveHz } from '@/src/dsp/thirdOctaves';

import { ToggleRow } from './ToggleRow';
import type { DevMicrophone } from '../fakes/DevMicrophone';

export function StageControls({ microphone }: { microphone: DevMicrophone }): ReactElement {
  const { stage } = microphone;
  const { settings } = stage;
  const [gainDb, setGainDb] = useState(settings.gainDb);

  function setEqualizerCut(isOn: boolean): void {
    const centerHz = findNearestThirdOctaveHz(stage.getFeedbackFrequencyHz());
    stage.update({ equalizerCut: isOn ? { centerHz, gainDb: -6 } : null });
  }

  return (
    <>
      <Section title={`Monitor gain ${gainDb} (howls above 0)`}>
        <Slider
          label="Monitor gain"
          value={gainDb}
          valueText={`${gainDb} dB`}
          minimum={-20}
          maximum={4}
          step={0.5}
          onChange={(value) => {
            setGainDb(value);
            stage.update({ gainDb: value });
          }}
        />
      </Section>
      <GroupedList separatorInset={0}>
        <ToggleRow
          title="Voice"
          initialValue={settings.isSpeaking}
          onChange={(isSpeaking) => stage.update({ isSpeaking })}
        />
        <ListRow title="Skip 15 seconds" onPress={() => microphone.skipAhead(15)} />
        <ToggleRow
          title="Cut the first band 6 dB"
          initialValue={settings.equalizerCut !== null}
          onChange={setEqualizerCut}
        />
        <ToggleRow
          title="Mains hum"
          initialValue={settings.humHz !== null}
          onChange={(isOn) => stage.update({ humHz: isOn ? 50 : null })}
        />
        <ToggleRow
          title="Hiss"
          initialValue={settings.hasHiss}
          onChange={(hasHiss) => stage.update({ hasHiss })}
        />
        <ToggleRow
          title="440 Hz tone"
          initialValue={settings.toneHz !== null}
          onChange={(isOn) => stage.update({ toneHz: isOn ? 440 : null })}
        />
      </GroupedList>
    </>
  );
}
