import type { ReactElement } from 'react';

import { formatBandFrequency } from '@/src/audio-ui/formatFrequency';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { spacing } from '@/src/theme/metrics';

import { INSTRUMENT_LABELS, INSTRUMENT_ZONES, type Instrument } from './instruments';

export function InstrumentNotes({ instrument }: { instrument: Instrument }): ReactElement | null {
  const zones = INSTRUMENT_ZONES[instrument];
  if (zones.length === 0) return null;
  return (
    <GroupedList title={INSTRUMENT_LABELS[instrument]} separatorInset={spacing.lg}>
      {zones.map(({ name, lowerHz, upperHz, sound }) => (
        <ListRow
          key={name}
          title={`${name} · ${formatBandFrequency(lowerHz)} to ${formatBandFrequency(upperHz)}`}
          subtitle={sound}
        />
      ))}
    </GroupedList>
  );
}
