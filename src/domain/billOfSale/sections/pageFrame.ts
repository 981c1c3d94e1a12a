import type { Deal } from '../../deal/types';
import {
  BORDERS,
  createRow,
  createRule,
  createSpacer,
  createStack,
  type Block,
} from '../layout/blocks';
import { createText } from '../layout/textBlocks';
import { formatJurisdiction, formatReference } from '../printedValues';

export const DOCUMENT_TITLE = 'Motor Vehicle Bill of Sale';

const BLANK_JURISDICTION = 'State of ____________________';
const FOOTER_NOTICE =
  'Some states require their own form. This bill of sale does not replace the assignment on the title.';

export function createHeader(deal: Deal): Block {
  const title = createStack([
    createText('title', DOCUMENT_TITLE),
    createText('subtitle', formatJurisdiction(deal.saleState) || BLANK_JURISDICTION),
  ]);
  const reference = createStack([
    createSpacer(19),
    createText('caption', 'Reference'),
    createText('reference', formatReference(deal.id)),
  ]);
  const columns = [
    { content: title, weight: 3 },
    { content: reference, isRightAligned: true },
  ];
  return createStack([createRow(columns, { gapPx: 8 }), createRule(BORDERS.heavy)], 9);
}

export function createFooter(vin: string, pageNumber: number, pageCount: number): Block {
  const notice = createStack([
    createText('caption', FOOTER_NOTICE),
    createText('caption', 'Made with Signover'),
  ]);
  const pageIdentifier = createStack([
    createText('caption', `VIN ${vin}`),
    createText('caption', `Page ${pageNumber} of ${pageCount}`),
  ]);
  const columns = [
    { content: notice, weight: 3 },
    { content: pageIdentifier, isRightAligned: true },
  ];
  return createStack([
    createSpacer(10),
    createRule(BORDERS.light),
    createSpacer(6),
    createRow(columns, { gapPx: 8 }),
  ]);
}
