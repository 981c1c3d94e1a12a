import { usePreferences } from '../contexts/PreferencesContext';
import { TRANSLATIONS, type Translations } from '../i18n';

export function useTranslations(): Translations {
  return TRANSLATIONS[usePreferences().language];
}
