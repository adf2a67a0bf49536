import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAllowances } from '@/src/billing/EntitlementStore';
import { Card } from '@/src/components/Card';
import { chooseOption } from '@/src/components/dialog/chooseOption';
import { formatDayAndTime } from '@/src/components/formatText';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useServices } from '@/src/services/ServicesContext';
import { radii, spacing } from '@/src/theme/metrics';
import { usePalette } from '@/src/theme/usePalette';

import { deleteResult } from './deleteResult';
import { formatBandSummary } from '../bands/band';
import { getRatingStyle } from '../bands/ratingStyles';
import { COMPARE_ACTION_LABEL, openCompare } from '../compare/openCompare';
import type { CheckResult } from '../result/checkResult';
import { shareResult } from '../result/shareResult';
import { useVenueName } from '../venues/useVenues';

const RATING_TILE_SIZE = 40;

export function ResultRow({ result }: { result: CheckResult }): ReactElement {
  const services = useServices();
  const palette = usePalette();
  const { canCompare } = useAllowances();
  const venueName = useVenueName(result.venueId);
  const rating = getRatingStyle(result.bands[0]?.score ?? 0);
  const bandSummary = formatBandSummary(result.bands);
  const time = formatDayAndTime(result.createdAt);

  async function openMenu(): Promise<void> {
    const runAction = await chooseOption<() => unknown>(venueName, [
      {
        icon: 'compare',
        label: COMPARE_ACTION_LABEL,
        subtitle: canCompare ? undefined : 'Full version',
        value: () => openCompare(services, result.id),
      },
      { icon: 'share', label: 'Share', value: () => shareResult(result, venueName) },
      {
        icon: 'delete',
        label: 'Delete',
        isDestructive: true,
        value: () => deleteResult(services, result.id),
      },
    ]);
    runAction?.();
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${venueName}, ${time}. ${rating.label}: ${bandSummary}`}
        onPress={() => router.navigate(`/results/${result.id}`)}
        style={styles.summary}
      >
        <View style={[styles.ratingTile, { backgroundColor: palette[`${rating.tone}Tint`] }]}>
          <Icon name={rating.icon} color={rating.tone} />
        </View>
        <View style={styles.titles}>
          <Text variant="headline" numberOfLines={1}>
            {venueName}
          </Text>
          <Text variant="message" numberOfLines={1}>
            {bandSummary}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {time}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="more"
        color="secondaryText"
        label={`More for ${venueName}, ${time}`}
        onPress={() => void openMenu()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: spacing.md,
  },
  ratingTile: {
    width: RATING_TILE_SIZE,
    height: RATING_TILE_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titles: { flex: 1 },
});
