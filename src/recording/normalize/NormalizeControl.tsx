import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsTakeRunning } from '@/src/audio/CaptureHub';
import { useAllowances } from '@/src/billing/EntitlementStore';
import { FullBadge } from '@/src/billing/FullBadge';
import { LIMIT_EXPLANATIONS } from '@/src/billing/limitExplanations';
import { requestUpgrade } from '@/src/billing/UpgradeSheet';
import { Badge } from '@/src/components/Badge';
import { Button } from '@/src/components/Button';
import { Text } from '@/src/components/Text';
import { showToast } from '@/src/components/toast';
import { Touchable } from '@/src/components/Touchable';
import { useServices } from '@/src/services/ServicesContext';
import { spacing } from '@/src/theme/metrics';
import type { Tone } from '@/src/theme/palettes';

import { TARGET_PEAK_DBFS } from './normalizeWav';
import { getTakeNormalizer, type NormalizeOutcome } from './TakeNormalizer';
import { ProgressBar } from '../ProgressBar';
import type { Take } from '../takes/Take';

type NormalizeControlProps = {
  take: Take;
  onStart: () => void;
  /** Buttons that share the row. They are hidden while this take is being normalized. */
  children: ReactNode;
};

export const TARGET_PEAK_TEXT = `−${-TARGET_PEAK_DBFS} dBFS`;

const OUTCOME_TOASTS: Record<NormalizeOutcome, [string, Tone]> = {
  normalized: [`Normalized to ${TARGET_PEAK_TEXT}.`, 'success'],
  cancelled: ['Normalize was cancelled. The take is unchanged.', 'accent'],
  busy: ['Another take is being normalized. Try again when it is done.', 'accent'],
  'free-limit': [`${LIMIT_EXPLANATIONS.normalize.title}.`, 'accent'],
  'low-space': [
    'Normalize needs room for a second copy of this take. Free up some space.',
    'warning',
  ],
  silent: ['This take is silent, so there is nothing to normalize.', 'warning'],
  failed: ['Could not normalize. The take is unchanged.', 'danger'],
};

/** Progress from 0 to 100, or null unless this take is being normalized. */
export function useNormalizePercent(takeId: string): number | null {
  const { progress } = getTakeNormalizer(useServices());
  return useStore(progress, (current) => (current?.takeId === takeId ? current.percent : null));
}

export function NormalizeControl({ take, onStart, children }: NormalizeControlProps): ReactElement {
  const normalizer = getTakeNormalizer(useServices());
  const percent = useNormalizePercent(take.id);
  const isTakeRunning = useIsTakeRunning();
  const isLocked = take.durationSec > useAllowances().normalizeDurationSec && !take.normalized;

  async function normalize(): Promise<void> {
    if (normalizer.progress.getState()?.takeId === take.id) return;
    onStart();
    showToast(...OUTCOME_TOASTS[await normalizer.normalize(take.id)]);
  }

  async function upgradeThenNormalize(): Promise<void> {
    if (await requestUpgrade('normalize')) await normalize();
  }

  if (percent !== null) {
    return (
      <View style={styles.row}>
        <View style={[styles.grow, styles.progress]}>
          <Text variant="subtitle" color="secondaryText" isTabular>
            Normalizing… {percent}%
          </Text>
          <ProgressBar label="Normalizing" percent={percent} />
        </View>
        <Button
          variant="plain"
          label="Cancel"
          onPress={() => normalizer.cancel()}
          style={styles.flush}
        />
      </View>
    );
  }
  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.grow, styles.row]}>
          {take.normalized ? (
            <Badge label={`Peak at ${TARGET_PEAK_TEXT}`} tone="success" icon="check" />
          ) : (
            <Button
              variant="plain"
              icon="waveform"
              label="Normalize"
              isDisabled={isLocked || isTakeRunning}
              onPress={() => void normalize()}
              style={styles.flush}
            />
          )}
        </View>
        {children}
      </View>
      {isLocked && (
        <Touchable onPress={() => void upgradeThenNormalize()} style={[styles.row, styles.reason]}>
          <Text variant="subtitle" color="secondaryText" style={styles.grow}>
            {LIMIT_EXPLANATIONS.normalize.title}.
          </Text>
          <View>
            <FullBadge />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  flush: { flexShrink: 1, paddingHorizontal: 0 },
  progress: { gap: spacing.xs, marginRight: spacing.lg },
  reason: { gap: spacing.sm },
});
