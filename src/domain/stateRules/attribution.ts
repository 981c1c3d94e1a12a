import type { Source } from './types';

/** The survey of all states that `STATE_RULES_ATTRIBUTION` credits. */
export const SURVEY_SOURCE: Source = {
  url: 'https://github.com/robotlawyerco/us-bill-of-sale-requirements/blob/1c189e28b04c10d6b731c72caaaa1d2691c720f5/bill_of_sale_requirements_by_us_state.csv',
  isOfficial: false,
  publisher: 'Robot Lawyer',
};

/** The credit that the CC BY 4.0 license of the state survey requires. */
export const STATE_RULES_ATTRIBUTION =
  'State guidance is adapted in part from "Bill of Sale Requirements by US State" (2026) by ' +
  'Robot Lawyer (https://robotlawyer.co), licensed under CC BY 4.0 ' +
  '(https://creativecommons.org/licenses/by/4.0/). The facts were selected, reworded and ' +
  'translated for Signover.';
