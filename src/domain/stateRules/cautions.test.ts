import { isNotaryPageSuggested, listCautions } from './cautions';
import { STATE_CODES } from '../usStates';

describe('listCautions', () => {
  it.each(['', 'TX'] as const)('returns nothing for the sale state "%s"', (saleState) => {
    expect(listCautions(saleState, true)).toEqual([]);
  });

  it("lists notarization before the state's form", () => {
    expect(listCautions('AZ', false)).toMatchObject([
      { kind: 'titleNotarization', rule: 'required' },
      { kind: 'billOfSaleNotarization', rule: 'formHasNotarySection' },
      { kind: 'stateForm', formNumber: '48-2004' },
    ]);
  });

  it('tells a dealer each limit on as-is sales', () => {
    expect(listCautions('MA', true)).toMatchObject([
      { kind: 'asIsLimit', rule: 'disclaimerRestricted' },
      { kind: 'asIsLimit', rule: 'usedCarLemonLaw' },
    ]);
  });

  it('omits the limits on as-is sales for a private seller', () => {
    expect(listCautions('MA', false)).toEqual([]);
  });

  it('marks every caution without a source as unconfirmed', () => {
    const rules = STATE_CODES.flatMap((state) => listCautions(state, true))
      .filter((caution) => !caution.source)
      .map((caution) => ('rule' in caution ? caution.rule : caution.kind));

    expect(new Set(rules)).toEqual(new Set(['unconfirmed', 'unconfirmedBuyHerePayHere']));
  });
});

describe('isNotaryPageSuggested', () => {
  it('is true where the bill of sale may need a notary', () => {
    expect(isNotaryPageSuggested('WV')).toBe(true);
  });

  it('is false where only the title needs a notary', () => {
    expect(isNotaryPageSuggested('OH')).toBe(false);
  });

  it('is false without a sale state', () => {
    expect(isNotaryPageSuggested('')).toBe(false);
  });
});
