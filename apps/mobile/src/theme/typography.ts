import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Platform, type TextStyle } from 'react-native';

export const fontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const MAX_FONT_SCALE = 2;

// Inter has no Chinese glyphs; fontWeight selects the weight of the system font that draws them.
export const fonts = {
  regular: { fontFamily: 'Inter_400Regular', fontWeight: '400' },
  medium: { fontFamily: 'Inter_500Medium', fontWeight: '500' },
  semibold: { fontFamily: 'Inter_600SemiBold', fontWeight: '600' },
  // expo-font registers only the normal style on Android, where 700 would select the system font.
  bold: { fontFamily: 'Inter_700Bold', fontWeight: Platform.OS === 'android' ? '600' : '700' },
} satisfies Record<string, TextStyle>;

export const typography = {
  display: { ...fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { ...fonts.bold, fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  price: { ...fonts.bold, fontSize: 18, lineHeight: 22 },
  headline: { ...fonts.semibold, fontSize: 17, lineHeight: 22 },
  subhead: { ...fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { ...fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { ...fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { ...fonts.medium, fontSize: 12, lineHeight: 16 },
  tab: { ...fonts.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
export type FontWeight = keyof typeof fonts;
