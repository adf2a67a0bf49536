import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { fontFamilies } from '@/src/theme/typography';
import { usePalette } from '@/src/theme/usePalette';

const WIDTH = 358;
const HEIGHT = 150;

/** Side view of the stage: the back of the vocal mic faces the monitor, the phone is beside it. */
export function SetupDrawing(): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label="A vocal mic with its back toward the floor monitor, and the phone beside the mic"
      style={styles.frame}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={2.2}>
          <Line x1={24} y1={122} x2={334} y2={122} stroke={palette.track} strokeWidth={1.5} />
          <Path d="M142 58V122M128 122H156" stroke={palette.secondaryText} />
          <Path
            d="M252 122L244 102L280 74L312 90V122Z"
            stroke={palette.secondaryText}
            fill={palette.field}
          />
          <Line x1={254} y1={102} x2={278} y2={83} stroke={palette.secondaryText} />
          <G stroke={palette.accent}>
            <Path d="M228 91A34 34 0 0 1 256 60" />
            <Path d="M209 85A52 52 0 0 1 245 43" opacity={0.65} />
            <Path d="M190 78A70 70 0 0 1 232 26" opacity={0.35} />
            <Rect x={70} y={40} width={23} height={42} rx={5} fill={palette.accentTint} />
            <Line x1={78} y1={76} x2={85} y2={76} />
          </G>
          <Line x1={122} y1={44} x2={152} y2={61} stroke={palette.text} strokeWidth={6} />
        </G>
        <Circle cx={119} cy={42} r={8.5} fill={palette.text} />
        <G
          fill={palette.secondaryText}
          fontFamily={fontFamilies.regular}
          fontSize={11}
          textAnchor="middle"
        >
          <SvgText x={81.5} y={99}>
            Phone
          </SvgText>
          <SvgText x={142} y={140}>
            Vocal mic
          </SvgText>
          <SvgText x={282} y={140}>
            Monitor
          </SvgText>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 440, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
});
