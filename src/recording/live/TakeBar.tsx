import { router, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import type { IconName } from '@/src/components/iconSymbols';
import { TONE_ICONS } from '@/src/components/Notice';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER, spacing } from '@/src/theme/metrics';
import type { Tone } from '@/src/theme/palettes';
import { usePalette } from '@/src/theme/usePalette';

import { formatDuration } from '../formatTake';
import { useIsTakeOpen, useRecorderState } from '../recorder/useRecorderState';
import { describeNotice } from '../stopMessages';

/** Above the tab bar of the other tabs: leads to a running take, or to why it stopped. */
export function TakeBar(): ReactElement | null {
  const segments: readonly string[] = useSegments();
  const isTakeOpen = useIsTakeOpen();
  const notice = useRecorderState((state) => state.notice);
  if (segments.includes('record')) return null;
  if (isTakeOpen) return <RunningTakeBar />;
  if (!notice) return null;
  const { title, tone } = describeNotice(notice);
  return <Bar title={title} tone={tone} icon={TONE_ICONS[tone]} />;
}

function RunningTakeBar(): ReactElement {
  const detail = formatDuration(useRecorderState(({ elapsedSec }) => elapsedSec));
  return useRecorderState(({ status }) => status === 'paused') ? (
    <Bar title="Recording paused" detail={detail} tone="warning" icon="pause" />
  ) : (
    <Bar title="Recording" detail={detail} tone="danger" icon="record" />
  );
}

type BarProps = { title: string; detail?: string; tone: Tone; icon: IconName };

function Bar({ title, detail, tone, icon }: BarProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={`${title}. Show the take`}
      onPress={() => router.navigate('/record')}
      style={[styles.bar, { backgroundColor: palette[`${tone}Tint`] }]}
    >
      <View style={styles.row}>
        <Icon name={icon} size={20} color={tone} />
        <Text variant="label" color={tone} maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        <Text variant="label" isTabular maxFontSizeMultiplier={1.4}>
          {detail}
        </Text>
        <Icon name="chevronRight" size={18} color={tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'center' },
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
  },
  title: { flex: 1 },
});
