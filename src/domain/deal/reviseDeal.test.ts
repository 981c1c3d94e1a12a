import { reviseDeal } from './reviseDeal';
import { buildCompletedDeal, buildDeal, buildParty, buildSignedDeal } from '../../../test/builders';

const NOW = new Date('2027-01-09T12:00:00Z');
const { signatures, parties } = buildSignedDeal();

it('keeps a deal with one signature a draft', () => {
  expect(reviseDeal(buildDeal(), { signatures: { seller: signatures.seller } }, NOW).status).toBe(
    'draft',
  );
});

it('marks a deal signed once every party has signed', () => {
  expect(reviseDeal(buildDeal(), { signatures }, NOW).status).toBe('signed');
});

it('returns a signed deal to draft when a party is added', () => {
  const changes = { parties: { ...parties, coBuyer: buildParty({ name: 'Ana Peña' }) } };

  expect(reviseDeal(buildSignedDeal(), changes, NOW).status).toBe('draft');
});

it.each([
  ['price', { salePrice: 370_000 }],
  ['notary page', { hasNotaryPage: true }],
  ['signatures', { signatures }],
])('outdates the PDF of a completed deal on a change of its %s', (_name, changes) => {
  expect(reviseDeal(buildCompletedDeal(), changes, NOW)).toMatchObject({
    status: 'completed',
    pdfOutdated: true,
  });
});

it('keeps the PDF current when only a private cost changes', () => {
  expect(reviseDeal(buildCompletedDeal(), { purchaseCost: 100 }, NOW).pdfOutdated).toBe(false);
});
