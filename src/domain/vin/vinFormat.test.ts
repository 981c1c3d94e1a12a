import { isStandardVin, normalizeVin } from './vinFormat';

describe('normalizeVin', () => {
  it.each([
    ['lowercase letters', '1hgcm82633a004352'],
    ['spaces', ' 1HG CM826 33A 004352\n'],
    ['hyphens', '1HG-CM826-33A-004352'],
    ['a pasted en dash and zero-width space', '1HG\u2013CM82633A\u200B004352'],
    ['full-width characters', '１ＨＧCM82633A004352'],
  ])('normalizes %s', (_description, text) => {
    expect(normalizeVin(text)).toBe('1HGCM82633A004352');
  });
});

describe('isStandardVin', () => {
  it('ignores the check digit', () => {
    expect(isStandardVin('1HGCM82633A004353')).toBe(true);
  });

  it.each([
    ['16 characters', '1HGCM82633A00435'],
    ['18 characters', '1HGCM82633A0043521'],
    ['the letter I', 'IHGCM82633A004352'],
    ['the letter O', '1HGCM82633AO04352'],
    ['the letter Q', '1HGCM82633AQ04352'],
  ])('rejects %s', (_description, vin) => {
    expect(isStandardVin(vin)).toBe(false);
  });
});
