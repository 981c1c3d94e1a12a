import { describeCaution, describeNextStep, describeSource } from './guidanceText';
import { SURVEY_SOURCE } from '../../domain/stateRules/attribution';
import { listCautions } from '../../domain/stateRules/cautions';
import { listNextSteps } from '../../domain/stateRules/nextSteps';
import { STATE_CODES } from '../../domain/usStates';
import { TRANSLATIONS, type Translations } from '../../i18n';

function listAllSentences(t: Translations): string[] {
  return STATE_CODES.flatMap((state) => [
    ...listCautions(state, true).map((caution) => describeCaution(caution, t)),
    ...listNextSteps(state).map((step) => describeNextStep(step, '2026-12-19', t)),
  ]).flatMap(({ title, detail }) => [title, detail]);
}

it('never says that a step is not required', () => {
  const pattern = /not required|not needed|no need|optional|unnecessary/i;

  expect(listAllSentences(TRANSLATIONS.en).filter((text) => pattern.test(text))).toEqual([]);
});

it('has no English in the Spanish guidance of any state', () => {
  const pattern = /\b(the|of|form|state|notice|report|sale|title|days|Dec|Jan)\b/i;

  expect(listAllSentences(TRANSLATIONS.es).filter((text) => pattern.test(text))).toEqual([]);
});

it('names a source by its host', () => {
  const source = { url: 'https://www.txdmv.gov/motorists', isOfficial: true };

  expect(describeSource(source, TRANSLATIONS.en)).toBe('Official source: txdmv.gov');
});

it('names a source by its publisher when it has one', () => {
  expect(describeSource(SURVEY_SOURCE, TRANSLATIONS.en)).toBe('Unofficial source: Robot Lawyer');
});
