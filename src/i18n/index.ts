import { en, type Translations } from './locales/en';
import { es } from './locales/es';

export type { Translations };
export type Language = 'en' | 'es';

export const TRANSLATIONS: Record<Language, Translations> = { en, es };

/** Returns the first of the phone's `languageCodes` that the app is translated into. */
export function findSupportedLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code) => code === 'en' || code === 'es') ?? 'en';
}
