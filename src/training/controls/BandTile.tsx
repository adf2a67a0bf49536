import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatBandFrequency, formatFaderLabel } from '@/src/audio-ui/formatFrequency';
import { Icon } from '@/src/components/Icon';
import type { IconName } from '@/src/components/iconSymbols';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { radii, spacing } from '@/src/theme/metrics';
import type { ColorRole } from '@/src/theme/palettes';
import { usePalette } from '@/src/theme/usePalette';

export type TileStatus = 'default' | 'selected' | 'correct' | 'wrong' | 'needs-headphones';

type TileLook = {
  fill: ColorRole;
  content: ColorRole;
  border?: ColorRole;
  icon?: IconName;
  /** Follows the frequency in the accessibility label. */
  suffix?: string;
};

const TILE_LOOKS: Record<TileStatus, TileLook> = {
  default: { fill: 'card', content: 'text' },
  selected: { fill: 'accentFill', content: 'onFill' },
  correct: {
    fill: 'successTint',
    content: 'success',
    border: 'success',
    icon: 'check',
    suffix: ', correct',
  },
  wrong: {
    fill: 'dangerTint',
    content: 'danger',
    border: 'danger',
    icon: 'close',
    suffix: ', your answer',
  },
  'needs-headphones': {
    fill: 'card',
    content: 'text',
    icon: 'headphones',
    suffix: ', needs headphones',
  },
};

type BandTileProps = {
  bandHz: number;
  status: TileStatus;
  /** Shows the fader legend, "3.15k", in place of "3.15 kHz". */
  isCompact: boolean;
  onPress: () => void;
};

export function BandTile({ bandHz, status, isCompact, onPress }: BandTileProps): ReactElement {
  const palette = usePalette();
  const { fill, content, border = fill, icon, suffix = '' } = TILE_LOOKS[status];
  return (
    <Touchable
      aria-label={formatBandFrequency(bandHz) + suffix}
      aria-selected={status === 'selected'}
      disabled={status === 'needs-headphones'}
      onPress={onPress}
      style={[
        styles.tile,
        !isCompact && styles.wideTile,
        { backgroundColor: palette[fill], borderColor: palette[border] },
      ]}
    >
      {icon && <Icon name={icon} size={isCompact ? 13 : 16} color={content} />}
      <Text
        variant={isCompact ? 'label' : 'headline'}
        color={content}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {isCompact ? formatFaderLabel(bandHz) : formatBandFrequency(bandHz)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  wideTile: { flexDirection: 'row', gap: spacing.xs, borderRadius: radii.card },
  label: { flexShrink: 1 },
});
