import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_GUTTER, spacing } from '@/src/theme/metrics';

import { BandTile, type TileStatus } from './BandTile';
import { BANDS_HZ } from '../bands';
import type { QuizLevel } from '../quizOptions';

const LAYOUTS: Record<QuizLevel, { maxColumnCount: number; gap: number; maxRowHeight: number }> = {
  beginner: { maxColumnCount: 3, gap: spacing.sm, maxRowHeight: 76 },
  advanced: { maxColumnCount: 7, gap: spacing.xs, maxRowHeight: 56 },
};

type BandGridProps = {
  level: QuizLevel;
  getStatus: (bandHz: number) => TileStatus;
  onPress: (bandHz: number) => void;
};

/** Every band of `level`, lowest first. The rows grow into whatever height the screen has left. */
export function BandGrid({ level, getStatus, onPress }: BandGridProps): ReactElement {
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_GUTTER;
  const { maxColumnCount, gap, maxRowHeight } = LAYOUTS[level];
  const bandsHz = BANDS_HZ[level];
  const fittingColumnCount = Math.floor((contentWidth + gap) / (MIN_TOUCH_SIZE + gap));
  const columnCount = Math.min(maxColumnCount, fittingColumnCount);
  const rows = Array.from({ length: Math.ceil(bandsHz.length / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, index) => bandsHz[rowIndex * columnCount + index]),
  );

  return (
    <View style={[styles.grid, { gap, maxHeight: rows.length * (maxRowHeight + gap) - gap }]}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {row.map((bandHz, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {bandHz !== undefined && (
                <BandTile
                  bandHz={bandHz}
                  status={getStatus(bandHz)}
                  isCompact={level === 'advanced'}
                  onPress={() => onPress(bandHz)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row' },
  cell: { flex: 1 },
});
