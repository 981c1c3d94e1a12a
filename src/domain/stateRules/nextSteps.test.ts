import { getNoticeDueDate, listNextSteps } from './nextSteps';

describe('listNextSteps', () => {
  it('lists the general steps without a sale state', () => {
    expect(listNextSteps('')).toEqual([
      { kind: 'signTitle' },
      { kind: 'reportSale' },
      { kind: 'keepCopy' },
    ]);
  });

  it("adds the state's plate rule and notice deadline", () => {
    expect(listNextSteps('FL')).toMatchObject([
      { kind: 'signTitle' },
      { kind: 'removePlates', fact: { rule: 'sellerRemoves' } },
      { kind: 'reportSale', fact: { formNumber: 'HSMV 82050', deadline: { dayCount: 30 } } },
      { kind: 'keepCopy' },
    ]);
  });

  it('repeats the notarization rule in the step that signs the title', () => {
    expect(listNextSteps('OH')[0]).toMatchObject({ fact: { rule: 'notaryOrDeputyClerk' } });
  });

  it('has no plate step for a state without an official plate source', () => {
    expect(listNextSteps('AK').map((step) => step.kind)).not.toContain('removePlates');
  });
});

describe('getNoticeDueDate', () => {
  it.each([
    ['the end of a year', '2026-12-19', 30, '2027-01-18'],
    ['a leap day', '2028-02-25', 5, '2028-03-01'],
  ])('counts across %s', (_, saleDate, dayCount, expected) => {
    expect(getNoticeDueDate(saleDate, dayCount)).toBe(expected);
  });
});
