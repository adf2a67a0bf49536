import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/src/theme/metrics';

import { GlassSurface } from './GlassSurface';
import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { Touchable } from './Touchable';

type HeaderButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
};

export function HeaderButton({
  icon,
  label,
  onPress,
  isDisabled,
}: HeaderButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress}>
      <GlassSurface style={styles.circle}>
        <Icon name={icon} />
      </GlassSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
