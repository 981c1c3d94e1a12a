import { canFillFromProfile, fillFromProfile, hasOtherSeller } from './profileEdits';
import { buildEmptyForm, buildParty } from '../../../test/builders';

const PROFILE = {
  ...buildParty({ name: 'Dana Whitlock', address1: '1420 Alder Row', address2: 'Apt 4' }),
  dealerNo: 'P148220',
};

it('fills only the empty fields', () => {
  const form = fillFromProfile(buildEmptyForm({ 'seller.name': 'D. Whitlock' }), PROFILE);

  expect(form.values).toMatchObject({
    'seller.name': 'D. Whitlock',
    'seller.address1': '1420 Alder Row',
    dealerNo: 'P148220',
  });
});

it("does not add the profile's unit to another street", () => {
  const form = fillFromProfile(buildEmptyForm({ 'seller.address1': '9 Mill Rd' }), PROFILE);

  expect(form.values['seller.address2']).toBe('');
});

it('has nothing to fill a second time', () => {
  expect(canFillFromProfile(fillFromProfile(buildEmptyForm(), PROFILE), PROFILE)).toBe(false);
});

it.each([
  ['WHITLOCK, DANA', false],
  ['', false],
  ['THOMAS WHITLOCK', true],
])('for the seller %j, hasOtherSeller is %s', (name, expected) => {
  expect(hasOtherSeller(buildEmptyForm({ 'seller.name': name }), PROFILE)).toBe(expected);
});

it("does not offer to fill another person's fields", () => {
  expect(canFillFromProfile(buildEmptyForm({ 'seller.name': 'THOMAS MINH' }), PROFILE)).toBe(false);
});
