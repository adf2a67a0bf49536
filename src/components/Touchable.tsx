import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, opacities } from '@/src/theme/metrics';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Base of every control: a button role, the minimum height, and pressed and disabled looks. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        { minHeight: MIN_TOUCH_SIZE },
        style,
        pressed && { opacity: opacities.pressed },
        pressableProps.disabled && { opacity: opacities.disabled },
      ]}
    />
  );
}
