import { parseVpicKeys } from './parseVpicKeys';

describe('parseVpicKeys', () => {
  it('expands a range to the characters that a VIN can contain', () => {
    expect(parseVpicKeys('C[1-3H-K]')).toEqual(['C', '123HJK']);
  });

  it('removes the check digit separator', () => {
    expect(parseVpicKeys('CM***|*A')).toEqual(['C', 'M', '*', '*', '*', '*', 'A']);
  });

  it('removes trailing wildcards', () => {
    expect(parseVpicKeys('*M***')).toEqual(['*', 'M']);
  });

  it.each(['CO8', 'CM826A', 'CM|A'])('returns null for %s, which matches no VIN', (keys) => {
    expect(parseVpicKeys(keys)).toBeNull();
  });
});
