import { usePreferences } from '../contexts/PreferencesContext';
import { darkColors, lightColors, type Colors } from '../theme/colors';

export function useColors(): Colors {
  return usePreferences().colorScheme === 'dark' ? darkColors : lightColors;
}
