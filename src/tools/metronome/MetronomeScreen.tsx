import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { Slider } from '@/src/components/Slider';
import { Switch } from '@/src/components/Switch';
import { Text } from '@/src/components/Text';
import { BEATS_PER_BAR_RANGE, BPM_RANGE } from '@/src/storage/userSettings';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

import { Readout } from '../Readout';
import { StartStopButton } from '../StartStopButton';
import { StepButtons } from '../StepButtons';
import { StepperRow } from '../StepperRow';
import { ToolScreen } from '../ToolScreen';
import { VolumeRow } from '../VolumeRow';
import { BeatDots } from './BeatDots';
import { TapTempo } from './TapTempo';
import { useMetronome } from './useMetronome';

export function MetronomeScreen(): ReactElement {
  const [bpm, setBpm] = useUserSetting('metronomeBpm');
  const [beatsPerBar, setBeatsPerBar] = useUserSetting('metronomeBeatsPerBar');
  const [isAccentOn, setIsAccentOn] = useUserSetting('accentOn');
  const [volume, setVolume] = useUserSetting('metronomeVolume');
  const metronome = useMetronome(volume);
  const [tapTempo] = useState(() => new TapTempo());
  const tempoText = `${bpm} beats per minute`;

  function handleTempoTap(): void {
    const tappedBpm = tapTempo.addTap(performance.now());
    if (tappedBpm !== null) setBpm(tappedBpm);
  }

  return (
    <ToolScreen
      title="Metronome"
      isSoundBlocked={metronome.isBlocked}
      footer={
        <ButtonRow>
          <Button label="Tap tempo" variant="secondary" onPress={handleTempoTap} />
          <StartStopButton controls={metronome} />
        </ButtonRow>
      }
    >
      <View style={styles.tempo}>
        <BeatDots beatsPerBar={beatsPerBar} beat={metronome.beat} />
        <View>
          <StepButtons label="tempo" value={bpm} {...BPM_RANGE} onChange={setBpm}>
            <Readout value={String(bpm)} accessibilityLabel={tempoText} isLarge />
          </StepButtons>
          <Text aria-hidden variant="message" color="secondaryText" isCentered>
            beats per minute
          </Text>
        </View>
        <Slider
          label="Tempo"
          value={bpm}
          {...BPM_RANGE}
          step={1}
          valueText={tempoText}
          onChange={setBpm}
        />
      </View>

      <GroupedList>
        <StepperRow
          icon="note"
          title="Beats per bar"
          label="beats per bar"
          value={beatsPerBar}
          {...BEATS_PER_BAR_RANGE}
          onChange={setBeatsPerBar}
        />
        <ListRow
          icon="accentBeat"
          title="Accent beat 1"
          accessory={<Switch label="Accent beat 1" value={isAccentOn} onChange={setIsAccentOn} />}
        />
        <VolumeRow volume={volume} onChange={setVolume} />
      </GroupedList>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  tempo: { flexGrow: 1, justifyContent: 'space-evenly' },
});
