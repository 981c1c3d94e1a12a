import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
});

export const paperThemes: Record<'light' | 'dark', MD3Theme> = {
  light: { ...MD3LightTheme, fonts, colors: { ...MD3LightTheme.colors, ...lightColors } },
  dark: { ...MD3DarkTheme, fonts, colors: { ...MD3DarkTheme.colors, ...darkColors } },
};
