import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import type { FeedbackRating } from '@/src/dsp/feedback/rating';
import { radii } from '@/src/theme/metrics';
import { createThemedStyles, usePalette } from '@/src/theme/usePalette';

import { RATING_STYLES } from '../bands/ratingStyles';

type LampProps = { rating: FeedbackRating; bulbDiameter: number };

const UNLIT_OPACITY = 0.55;

/** Green, yellow and red bulbs, of which one is lit. The text beside it is for screen readers. */
export function Lamp({ rating, bulbDiameter }: LampProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const bulbGap = Math.round(bulbDiameter / 6);
  return (
    <View aria-hidden style={[styles.housing, { gap: bulbGap, padding: bulbGap }]}>
      {Object.entries(RATING_STYLES).map(([bulbRating, { icon, tone, lampColor }]) => {
        const isLit = bulbRating === rating;
        const color = palette[lampColor];
        return (
          <View
            key={bulbRating}
            style={[
              styles.bulb,
              { width: bulbDiameter, height: bulbDiameter },
              isLit
                ? { backgroundColor: color, boxShadow: `0 0 ${2 * bulbGap}px -2px ${color}` }
                : { backgroundColor: palette[`${tone}Tint`], opacity: UNLIT_OPACITY },
            ]}
          >
            <Icon
              name={icon}
              size={Math.round(bulbDiameter / 2)}
              color={isLit ? 'onSignal' : tone}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  housing: {
    flexDirection: 'row',
    alignSelf: 'center',
    borderRadius: radii.capsule,
    backgroundColor: palette.card,
  },
  bulb: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
}));
