import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { chooseOption, type MenuOption } from '@/src/components/dialog/chooseOption';
import { IconButton } from '@/src/components/IconButton';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useServices } from '@/src/services/ServicesContext';
import { spacing } from '@/src/theme/metrics';
import { FADE_DURATION_MS } from '@/src/theme/motion';
import { createThemedStyles } from '@/src/theme/usePalette';

import { TakePanel } from './TakePanel';
import { useTakeActions } from './useTakeActions';
import { formatTakeSummary } from '../formatTake';
import { useNormalizePercent } from '../normalize/NormalizeControl';
import type { TakePlayer } from '../player/useTakePlayer';
import type { Take } from '../takes/Take';
import { inspectTakeFile } from '../takes/takeFile';

type TakeRowProps = { take: Take; player: TakePlayer; isExpanded: boolean; onToggle: () => void };

const WAVEFORM_HEIGHT = 100;

export function TakeRow({ take, player, isExpanded, onToggle }: TakeRowProps): ReactElement {
  const styles = useStyles();
  const { fileStore } = useServices();
  const actions = useTakeActions(take, player);
  const normalizePercent = useNormalizePercent(take.id);

  async function showMenu(): Promise<void> {
    const showDetails = (): void => router.navigate(`/record/${take.id}`);
    const options: MenuOption<() => void | Promise<void>>[] = [
      { label: 'Details', icon: 'info', value: showDetails },
      { label: 'Rename', icon: 'edit', value: actions.rename },
    ];
    if (normalizePercent === null) {
      if (inspectTakeFile(fileStore, take) === 'intact')
        options.push({ label: 'Share', icon: 'share', value: actions.share });
      options.push({ label: 'Delete', icon: 'delete', isDestructive: true, value: actions.remove });
    }
    const runAction = await chooseOption(take.title, options);
    await runAction?.();
  }

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.titles}>
          <Text weight="medium" numberOfLines={isExpanded ? undefined : 1}>
            {take.title}
          </Text>
          <Text variant="subtitle" color="secondaryText">
            {normalizePercent === null || isExpanded
              ? formatTakeSummary(take)
              : `Normalizing… ${normalizePercent}%`}
          </Text>
        </Touchable>
        <IconButton
          icon="more"
          label={`More for ${take.title}`}
          color="secondaryText"
          onPress={() => void showMenu()}
        />
      </View>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)}>
          <TakePanel
            take={take}
            player={player}
            actions={actions}
            waveformHeight={WAVEFORM_HEIGHT}
          />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: palette.hairline },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, paddingVertical: spacing.md },
}));
