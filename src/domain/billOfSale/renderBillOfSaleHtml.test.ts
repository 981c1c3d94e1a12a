import { BUYERS_GUIDE_CLAUSE } from './clauses';
import { renderBillOfSaleHtml } from './renderBillOfSaleHtml';
import { buildDeal, buildSignedDeal, type DealOverrides } from '../../../test/builders';
import type { Deal } from '../deal/types';
import { collapseWhitespace } from '../text';

const IMAGES = { seller: 'U0VMTEVS', buyer: 'QlVZRVI=' };

function renderText(deal: Deal): string {
  const html = renderBillOfSaleHtml(deal, IMAGES);
  return collapseWhitespace(html.slice(html.indexOf('<body>')).replace(/<[^>]+>/g, ' '));
}

function buildEditedDeal(overrides: DealOverrides): Deal {
  return buildDeal({ ...overrides, signatures: buildSignedDeal().signatures });
}

describe('heading', () => {
  it.each([
    ['TX', 'State of Texas'],
    ['DC', 'District of Columbia'],
    ['VA', 'Commonwealth of Virginia'],
    ['', 'State of ____'],
  ] as const)('names the sale state "%s"', (saleState, expected) => {
    expect(renderText(buildSignedDeal({ saleState }))).toContain(`Bill of Sale ${expected}`);
  });
});

describe('vehicle', () => {
  it('prints the title number and state', () => {
    const deal = buildSignedDeal({ vehicle: { titleNumber: '0042', titleState: 'OK' } });

    expect(renderText(deal)).toContain('Title number 0042 Title state Oklahoma');
  });

  it('discloses a title brand', () => {
    expect(renderText(buildSignedDeal({ vehicle: { titleBrand: 'salvage' } }))).toContain(
      'BRANDED TITLE: SALVAGE',
    );
  });

  it('makes no claim about a title without a stated brand', () => {
    expect(renderText(buildSignedDeal())).not.toMatch(/clean|clear|brand/i);
  });

  it('leaves a missing body blank', () => {
    expect(renderText(buildSignedDeal({ vehicle: { body: '' } }))).toContain('Body Color Silver');
  });

  it('checks only the odometer certification that applies', () => {
    const text = renderText(buildSignedDeal({ vehicle: { odometerStatus: 'not_actual' } }));

    expect(text.match(/\bX \w+ \w+/g)).toEqual(['X is NOT']);
  });

  it('prints "Exempt" in place of the certifications', () => {
    const text = renderText(buildSignedDeal({ vehicle: { odometerStatus: 'exempt' } }));

    expect(text).toContain('Odometer reading: Exempt');
    expect(text).not.toContain('actual mileage');
  });
});

describe('parties', () => {
  it('prints a business with the person who signs for it', () => {
    const text = renderText(buildSignedDeal({ seller: { businessName: 'Whitlock Motors' } }));

    expect(text).toContain('Whitlock Motors By Dana Whitlock');
    expect(text).toContain('Dana Whitlock for Whitlock Motors, seller');
  });

  it('prints a phone and a license number', () => {
    const deal = buildSignedDeal({ buyer: { phone: '512-555-0100', licenseNo: 'K0012345' } });

    expect(renderText(deal)).toContain('Phone 512-555-0100 · Driver license K0012345');
  });

  it('prints labeled blank lines for a missing address', () => {
    const deal = buildSignedDeal({ buyer: { address1: '', city: '', state: '', zip: '' } });

    expect(renderText(deal)).toContain('Marcus Bell Street City, State, ZIP');
  });

  it('prints the second seller and the second buyer', () => {
    const text = renderText(
      buildSignedDeal({ coSeller: { name: 'Lee Whitlock' }, coBuyer: { name: 'Ana Bell' } }),
    );

    expect(text).toContain('Second seller (transferor) Lee Whitlock');
    expect(text).toContain('Second buyer (transferee) Ana Bell');
  });

  it('prints the dealer number and the Buyers Guide sentence for a dealer', () => {
    const text = renderText(buildSignedDeal({ dealerNo: 'P123456' }));

    expect(text.match(/Dealer no\. P123456/g)).toHaveLength(1);
    expect(text).toContain(BUYERS_GUIDE_CLAUSE);
  });

  it('omits the Buyers Guide sentence from a private sale', () => {
    expect(renderText(buildSignedDeal())).not.toContain(BUYERS_GUIDE_CLAUSE);
  });
});

describe('sale', () => {
  it('prints a price of zero as a gift', () => {
    expect(renderText(buildSignedDeal({ salePrice: 0 }))).toContain('Sale price Gift / $0');
  });

  it('does not depend on the purchase cost or the repairs', () => {
    const deal = buildSignedDeal({ purchaseCost: 210_000, repairsAndFees: 45_000 });

    expect(renderBillOfSaleHtml(deal, IMAGES)).toBe(
      renderBillOfSaleHtml(buildSignedDeal(), IMAGES),
    );
  });

  it('keeps the line breaks of short notes', () => {
    const html = renderBillOfSaleHtml(buildSignedDeal({ notes: 'Two keys\n\nNo jack' }), IMAGES);

    expect(html).toMatch(/>Two keys<\/p>\s*<p[^>]*>No jack</);
  });

  it('joins more than six lines of notes with slashes', () => {
    expect(renderText(buildSignedDeal({ notes: 'a\nb\nc\nd\ne\nf\ng' }))).toContain(
      'a / b / c / d / e / f / g',
    );
  });
});

describe('signatures', () => {
  it('puts each image above the name of its signer', () => {
    expect(renderBillOfSaleHtml(buildSignedDeal(), IMAGES)).toMatch(
      /base64,U0VMTEVS.*Dana Whitlock, seller.*base64,QlVZRVI=.*Marcus Bell, buyer/s,
    );
  });

  it('states the source and the date of each signature', () => {
    const deal = buildSignedDeal();
    const seller = {
      ...deal.signatures.seller!,
      source: 'title_crop',
      signedDate: '2027-01-02',
    } as const;

    const text = renderText({ ...deal, signatures: { ...deal.signatures, seller } });

    expect(text).toContain('seller Adopted from the title on January 2, 2027');
    expect(text).toContain('buyer Signed on screen on December 19, 2026');
  });

  it('keeps the name that signed under the signature', () => {
    const text = renderText(buildEditedDeal({ buyer: { name: 'Ana Bell' } }));

    expect(text).toContain('Buyer (transferee) Ana Bell');
    expect(text).toContain('Marcus Bell, buyer');
  });

  it('marks the line of a party added later as not signed', () => {
    expect(renderText(buildEditedDeal({ coBuyer: { name: 'Ana Bell' } }))).toContain(
      'Ana Bell, second buyer Not signed',
    );
  });

  it('says so when the image of a signature is missing', () => {
    expect(renderBillOfSaleHtml(buildSignedDeal(), {})).toContain('(image unavailable)');
  });

  it('prints an edited value and states the signed one', () => {
    const text = renderText(buildEditedDeal({ salePrice: 370_000 }));

    expect(text).toContain('Sale price $3,700.00');
    expect(text).toContain('Changed after signing Sale price was $3,850.00 when signed.');
  });
});

describe('notary page', () => {
  it('is absent by default', () => {
    expect(renderText(buildSignedDeal())).not.toMatch(/notary/i);
  });

  it('is a page of its own', () => {
    expect(renderText(buildSignedDeal({ hasNotaryPage: true }))).toMatch(
      /Page 1 of 2.*Notary acknowledgment.*Page 2 of 2/,
    );
  });
});

describe('typed text', () => {
  const markup = '<script>"&';
  const party = {
    name: markup,
    businessName: markup,
    address1: markup,
    city: markup,
    phone: markup,
  };
  const dealWithMarkup = buildSignedDeal({
    vehicle: { vin: markup, make: markup, model: markup, body: markup, titleNumber: markup },
    seller: party,
    coBuyer: party,
    dealerNo: markup,
    notes: markup,
    hasNotaryPage: true,
  });

  it.each([
    ['current', dealWithMarkup],
    ['signed', buildDeal({ signatures: dealWithMarkup.signatures })],
  ])('is escaped in the %s terms', (_, deal) => {
    const html = renderBillOfSaleHtml(deal, IMAGES);

    expect(html).toContain('&lt;script&gt;&quot;&amp;');
    expect(html).not.toContain('<script>');
  });

  it('cannot reverse the direction of the words after it', () => {
    const deal = buildSignedDeal({ buyer: { name: 'Marcus\u202e Bell' } });

    expect(renderText(deal)).toContain('Marcus Bell, buyer');
  });
});
