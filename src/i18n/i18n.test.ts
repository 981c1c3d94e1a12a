import { findSupportedLanguage, TRANSLATIONS } from '.';
import { formatDate } from './formatDate';

it.each([
  [['es', 'en'], 'es'],
  [['pt', 'es'], 'es'],
  [['fr', null], 'en'],
])('for the phone languages %j chooses %s', (languageCodes, expected) => {
  expect(findSupportedLanguage(languageCodes)).toBe(expected);
});

it('formats a calendar date without shifting it by the time zone', () => {
  expect(formatDate(TRANSLATIONS.en, '2026-01-01')).toBe('Jan 1, 2026');
});

it('formats a month heading in Spanish', () => {
  expect(formatDate(TRANSLATIONS.es, '2026-12-01', 'monthAndYear')).toBe('Diciembre de 2026');
});
