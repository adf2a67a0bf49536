import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/src/components/Card';
import { formatCount, formatDay } from '@/src/components/formatText';
import { GroupedList } from '@/src/components/GroupedList';
import { HeaderButton } from '@/src/components/HeaderButton';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/Screen';
import { useServices } from '@/src/services/ServicesContext';
import { useRecords } from '@/src/storage/useRecords';

import { SetupDrawing } from './SetupDrawing';
import { formatBandSummary } from '../bands/band';
import { MeasureButton } from '../measuring/MeasureButton';
import { NumberedSteps } from '../NumberedSteps';
import { getResultStore } from '../result/resultStore';
import { useRemainingSavesText } from '../result/useRemainingSavesText';
import { useSelectedVenue } from '../venues/useVenues';
import { VenueRow } from '../venues/VenueRow';
import { getVoiceProfileStore } from '../voice/voiceProfileStore';

const SETUP_STEPS = [
  'Point the back of the mic at the monitor',
  'Start quiet, then raise the monitor send to show level',
  'Hold the phone beside the mic',
];

export function CheckStartScreen(): ReactElement {
  return (
    <Screen
      kind="tab"
      title="Check"
      actions={
        <HeaderButton
          icon="history"
          label="Past results"
          onPress={() => router.navigate('/results')}
        />
      }
      footer={<MeasureButton label="Start check" onPress={() => router.navigate('/check')} />}
    >
      <Card>
        <SetupDrawing />
        <NumberedSteps steps={SETUP_STEPS} />
      </Card>
      <GroupedList footnote={useRemainingSavesText()}>
        <VenueRow />
        <VoiceRow />
      </GroupedList>
      <LastCheck />
    </Screen>
  );
}

function VoiceRow(): ReactElement {
  const { status, records } = useRecords(getVoiceProfileStore(useServices()));
  const registration = records.length > 0 ? 'Registered' : 'Not set';
  return (
    <ListRow
      icon="voice"
      title="My voice"
      value={status === 'ready' ? registration : undefined}
      onPress={() => router.navigate('/voice')}
    />
  );
}

function LastCheck(): ReactElement | null {
  const venue = useSelectedVenue();
  const { records } = useRecords(getResultStore(useServices()));
  const result = records.find(({ venueId }) => venueId === venue?.id);
  if (!result) return null;
  return (
    <GroupedList title="Last check here">
      <ListRow
        icon="history"
        title={formatBandSummary(result.bands)}
        subtitle={`${formatDay(result.createdAt)} · ${formatCount(result.bands.length, 'band')}`}
        onPress={() => router.navigate(`/results/${result.id}`)}
      />
    </GroupedList>
  );
}
