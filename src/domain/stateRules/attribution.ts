/** The credit that the CC BY 4.0 license of the state survey requires. */
export const STATE_RULES_ATTRIBUTION =
  'State guidance is adapted in part from "Bill of Sale Requirements by US State" (2026) by ' +
  'Robot Lawyer (https://robotlawyer.co), licensed under CC BY 4.0 ' +
  '(https://creativecommons.org/licenses/by/4.0/). The facts were selected, reworded and ' +
  'translated for Signover.';
