import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Each weight is its own family. On Android, `fontWeight` would replace a loaded font with the system's. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const MAX_FONT_SCALE = 1.6;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.semibold, fontSize: 40, lineHeight: 44, letterSpacing: -1.6 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  figure: { fontFamily: FONT_FAMILIES.semibold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  subtitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;
