import { Inter_200ExtraLight } from '@expo-google-fonts/inter/200ExtraLight';
import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_200ExtraLight,
  Inter_300Light,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

/** Each weight is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const fontFamilies = {
  thin: 'Inter_200ExtraLight',
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export type FontWeight = keyof typeof fontFamilies;

function createTextStyle(fontSize: number, lineHeight: number, weight: FontWeight): TextStyle {
  // Inter is spaced for small sizes and needs tighter tracking as it grows.
  const letterSpacing = fontSize >= 20 ? -0.022 * fontSize : -0.008 * fontSize;
  return { fontSize, lineHeight, letterSpacing, fontFamily: fontFamilies[weight] };
}

export const textStyles = {
  display: createTextStyle(120, 132, 'thin'),
  readout: createTextStyle(64, 72, 'light'),
  timer: createTextStyle(36, 42, 'light'),
  largeTitle: createTextStyle(34, 41, 'bold'),
  title: createTextStyle(28, 34, 'bold'),
  heading: createTextStyle(20, 25, 'semibold'),
  headline: createTextStyle(17, 22, 'semibold'),
  body: createTextStyle(17, 22, 'regular'),
  message: createTextStyle(15, 20, 'regular'),
  subtitle: createTextStyle(14, 19, 'regular'),
  label: createTextStyle(14, 18, 'semibold'),
  footnote: createTextStyle(13, 18, 'regular'),
  caption: createTextStyle(11, 14, 'regular'),
};

export type TextVariant = keyof typeof textStyles;
