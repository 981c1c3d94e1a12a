import { extendsPro, grantsPro, NO_ENTITLEMENT } from './entitlement';

const subscription = { isPro: true, expiresAt: '2026-03-05T12:00:00.000Z' };

describe('grantsPro', () => {
  it('grants Pro 1 ms before 7 days past expiresAt', () => {
    expect(grantsPro(subscription, new Date('2026-03-12T11:59:59.999Z'))).toBe(true);
  });

  it('denies Pro exactly 7 days past expiresAt', () => {
    expect(grantsPro(subscription, new Date('2026-03-12T12:00:00.000Z'))).toBe(false);
  });

  it('gives no grace to a subscription that the store reported as ended', () => {
    expect(grantsPro({ ...subscription, isPro: false }, new Date('2026-03-06'))).toBe(false);
  });

  it('grants Pro to an entitlement without expiresAt', () => {
    expect(grantsPro({ isPro: true, expiresAt: null }, new Date('2040-01-01'))).toBe(true);
  });

  it('denies Pro when nothing is cached', () => {
    expect(grantsPro(null, new Date('2026-03-01'))).toBe(false);
  });
});

describe('extendsPro', () => {
  it.each([
    ['a later expiresAt', true, { isPro: true, expiresAt: '2026-04-05T12:00:00.000Z' }],
    ['an earlier expiresAt', false, { isPro: true, expiresAt: '2026-02-05T12:00:00.000Z' }],
    ['no entitlement', false, NO_ENTITLEMENT],
  ])('for %s returns %s', (_description, expected, reported) => {
    expect(extendsPro(reported, subscription)).toBe(expected);
  });
});
