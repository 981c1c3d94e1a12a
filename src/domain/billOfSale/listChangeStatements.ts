import { ROLE_LABELS } from './printedValues';
import { listTermChanges } from './termChanges';
import { listPartyRoles } from '../deal/dealTerms';
import type { Deal, PartyRole } from '../deal/types';

/** Returns, for example, `the seller, the second seller and the buyer`. */
function formatRoleList(roles: PartyRole[]): string {
  const labels = roles.map((role) => `the ${ROLE_LABELS[role].toLowerCase()}`);
  return labels.join(', ').replace(/, ([^,]+)$/, ' and $1');
}

/**
 * Returns one sentence for each value that changed after a signature, such as `Sale price was
 * $3,850.00 when signed.` A sentence names its signers unless it applies to every signature.
 */
export function listChangeStatements(deal: Deal): string[] {
  const rolesByStatement = new Map<string, PartyRole[]>();
  let signatureCount = 0;

  for (const role of listPartyRoles(deal)) {
    const signature = deal.signatures[role];
    if (!signature) continue;
    signatureCount += 1;
    for (const { label, signedValue } of listTermChanges(signature.signedTerms, deal)) {
      const statement = `${label} was ${signedValue || 'blank'} when signed`;
      rolesByStatement.set(statement, [...(rolesByStatement.get(statement) ?? []), role]);
    }
  }

  return Array.from(rolesByStatement, ([statement, roles]) =>
    roles.length === signatureCount ? `${statement}.` : `${statement} by ${formatRoleList(roles)}.`,
  );
}
