import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import appIcon from '@/assets/icons/icon.png';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/Screen';
import { Text } from '@/src/components/Text';
import { spacing } from '@/src/theme/metrics';

export function AboutScreen(): ReactElement {
  return (
    <Screen kind="back" title="About">
      <View style={styles.identity}>
        <Image aria-hidden source={appIcon} style={styles.icon} />
        <Text variant="title">Howlscout</Text>
        <Text variant="subtitle" color="secondaryText">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>

      <GroupedList title="Before you rely on it">
        <ListRow
          icon="volume"
          title="Start quiet"
          subtitle="Feedback can damage hearing and loudspeakers. Raise the level slowly and keep a hand on the fader."
        />
        <ListRow
          icon="chart"
          title="Not a sound level meter"
          subtitle="dB readings are uncalibrated. They compare one frequency with another and do not say how loud the room is."
        />
        <ListRow
          icon="info"
          title="A check holds for one setup"
          subtitle="Check again after changing the level or moving a mic or speaker. Feedback below 150 Hz is not detected."
        />
      </GroupedList>

      <GroupedList title="Privacy">
        <ListRow
          icon="privacy"
          title="Everything stays on this phone"
          subtitle="Audio, results, notes and your voice profile leave it only when you share them, and are not in cloud backups. No ads, no tracking. The only network use is the store purchase."
        />
      </GroupedList>

      <GroupedList title="Credits" separatorInset={spacing.lg}>
        <ListRow
          title="Inter"
          subtitle="Typeface by Rasmus Andersson. SIL Open Font License 1.1."
        />
        <ListRow
          title="MuseScore General"
          subtitle="Instrument sounds in the training tracks, by S. Christian Collins, from FluidR3 by Frank Wen and FluidR3Mono by Michael Cowgill, with parts by Ethan Winer, Michael Schorsch, Toby Smithe and mirabilos. MIT License; some samples are CC0 or public domain."
        />
        <ListRow
          title="Material Symbols"
          subtitle="Icons on Android, by Google. Apache License 2.0."
        />
        <ListRow
          title="Open-source software"
          subtitle="Expo, React Native, React Native Audio API, Skia, fft.js, pitchy and others."
        />
      </GroupedList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  icon: { width: 80, height: 80, borderRadius: 18, marginBottom: spacing.sm },
});
