import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PHONE_SPEAKER_ROUTE } from '@/src/audio/AudioRoute';
import { Card } from '@/src/components/Card';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { Pills, type PillOption } from '@/src/components/Pills';
import { spacing } from '@/src/theme/metrics';

import { StartStopButton } from '../StartStopButton';
import { ToolScreen } from '../ToolScreen';
import { VolumeRow } from '../VolumeRow';
import { PinkNoiseDisplay, SweepDisplay, ToneDisplay } from './SignalDisplay';
import type { Side, Signal } from './speakerCheckSource';
import { useSpeakerCheck } from './useSpeakerCheck';

const SIGNAL_OPTIONS: PillOption<Signal>[] = [
  { value: 'sweep', label: 'Sweep' },
  { value: 'pink-noise', label: 'Pink noise' },
  { value: 'tone', label: 'Band tone' },
];

const SIDE_OPTIONS: PillOption<Side>[] = [
  { value: 'left', label: 'Left' },
  { value: 'both', label: 'Both' },
  { value: 'right', label: 'Right' },
];

const LISTENING_ADVICE: Record<Signal, string> = {
  sweep: 'Listen for rattles, buzzes and gaps. Stop keeps the frequency on screen.',
  'pink-noise': 'Listen to left, then right. A duller side may have a blown tweeter.',
  tone: 'Listen for a clean, steady tone. A rasp means a loose part or a damaged driver.',
};

export function SpeakerCheckScreen(): ReactElement {
  const check = useSpeakerCheck();
  const { setup, updateSetup, isPlaying, route } = check;
  const isPhoneSpeaker = route.name === PHONE_SPEAKER_ROUTE.name;

  return (
    <ToolScreen
      title="Speaker check"
      isSoundBlocked={check.isBlocked}
      footer={<StartStopButton controls={check} style={styles.startStop} />}
    >
      <Pills
        label="Signal"
        options={SIGNAL_OPTIONS}
        value={setup.signal}
        onChange={(signal) => updateSetup({ signal })}
      />
      <Card style={styles.display}>
        {setup.signal === 'sweep' && (
          <SweepDisplay isPlaying={isPlaying} getElapsedSec={check.getElapsedSec} />
        )}
        {setup.signal === 'pink-noise' && <PinkNoiseDisplay isPlaying={isPlaying} />}
        {setup.signal === 'tone' && (
          <ToneDisplay
            isPlaying={isPlaying}
            toneHz={setup.toneHz}
            onChange={(toneHz) => updateSetup({ toneHz })}
          />
        )}
      </Card>
      <Pills
        label="Side"
        options={SIDE_OPTIONS}
        value={setup.side}
        onChange={(side) => updateSetup({ side })}
      />
      <GroupedList footnote={LISTENING_ADVICE[setup.signal]}>
        <VolumeRow volume={check.volume} onChange={check.setVolume} />
        <ListRow
          icon={route.isHeadphones ? 'headphones' : 'speaker'}
          title={`Output: ${route.name}`}
          subtitle={
            isPhoneSpeaker
              ? 'Connect to the mixer to check the PA.'
              : 'Starts quiet. Turn it up slowly.'
          }
        />
      </GroupedList>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, padding: spacing.md, paddingBottom: spacing.xs },
  startStop: { minHeight: 64 },
});
