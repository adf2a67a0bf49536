import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import type { IconName } from '@/src/components/iconSymbols';
import { ListRow } from '@/src/components/ListRow';
import { Touchable } from '@/src/components/Touchable';
import { spacing } from '@/src/theme/metrics';

type ToolCardProps = {
  icon: IconName;
  title: string;
  subtitle: string;
  href: Href;
  /** A picture of the tool. */
  children: ReactNode;
};

export const PICTURE_WIDTH = 240;

export function ToolCard({ icon, title, subtitle, href, children }: ToolCardProps): ReactElement {
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={() => router.navigate(href)}
      style={styles.button}
    >
      <Card style={styles.card}>
        <View aria-hidden style={styles.picture}>
          {children}
        </View>
        <ListRow
          icon={icon}
          title={title}
          subtitle={subtitle}
          accessory={<Icon name="chevronRight" size={18} color="secondaryText" />}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  card: { flexGrow: 1, paddingBottom: spacing.xs },
  picture: {
    flexGrow: 1,
    width: PICTURE_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingTop: spacing.lg,
  },
});
