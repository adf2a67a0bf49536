import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBandFrequency } from '@/src/audio-ui/formatFrequency';
import { Card } from '@/src/components/Card';
import { Pills } from '@/src/components/Pills';
import { Text } from '@/src/components/Text';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme/metrics';

import type { AbSettings } from './useAbComparison';
import { createDisplayBand } from '../bands';
import { describeBand, formatGain } from '../bandText';
import { EqCurve } from '../controls/EqCurve';
import type { QuizLevel } from '../quizOptions';
import { EQ_CHANGE_DB } from '../sound/equalizer';

const GAIN_OPTIONS = [
  { value: -EQ_CHANGE_DB, label: 'Cut' },
  { value: EQ_CHANGE_DB, label: 'Boost' },
];

type BandCardProps = AbSettings & { level: QuizLevel; onGainChange: (gainDb: number) => void };

/** The chosen band: its frequency, how it sounds and its curve, which is dashed while EQ is off. */
export function BandCard({
  mode,
  level,
  bandHz,
  gainDb,
  isEqOn,
  onGainChange,
}: BandCardProps): ReactElement {
  const frequency = formatBandFrequency(bandHz);
  const description = describeBand(bandHz, mode === 'ab' ? gainDb : undefined);
  const band = createDisplayBand({ mode, level }, bandHz, gainDb);
  const isBypassed = mode === 'ab' && !isEqOn;
  const activeCaption = mode === 'sine' ? frequency : formatGain(gainDb);
  const caption = isBypassed ? 'EQ off' : activeCaption;
  useAnnouncement(description);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <Text variant="timer" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
            {frequency}
          </Text>
          {mode === 'ab' && (
            <Pills
              label="Change"
              options={GAIN_OPTIONS}
              value={gainDb}
              onChange={onGainChange}
              isSizedByLabel
              style={styles.gain}
            />
          )}
        </View>
        <Text variant="subtitle" color="secondaryText">
          {description}
        </Text>
      </View>
      <EqCurve
        label={`Curve at ${frequency}, ${caption}`}
        band={isBypassed ? null : band}
        dashedBand={isBypassed ? band : undefined}
        caption={caption}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 3, maxHeight: 360 },
  heading: { gap: spacing.xs, padding: spacing.sm, paddingLeft: spacing.md },
  titleRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  gain: { width: 116 },
});
