import { listPartyRoles } from '../deal/dealTerms';
import type { Deal } from '../deal/types';
import { createStack, type Block } from './layout/blocks';
import { PAGE_HEIGHT_PX, PAGE_WIDTH_PX } from './layout/pageSize';
import { paginateSections, type Page } from './layout/paginate';
import { STYLESHEET } from './layout/stylesheet';
import { createNotarySections } from './sections/notarySections';
import { createFooter, createHeader, DOCUMENT_TITLE } from './sections/pageFrame';
import { createSignatureSection, type SignatureImages } from './sections/signatureSection';
import { createTermSections } from './sections/termSections';

export { PAGE_MARGIN_POINTS } from './layout/pageSize';

function paginateDeal(deal: Deal, signatureImages: SignatureImages): Page[] {
  // The footer's height does not depend on its page numbers.
  const repeatedBlocks = [createHeader(deal), createFooter(deal.vehicle.vin, 1, 1)];
  const sections = [...createTermSections(deal), createSignatureSection(deal, signatureImages)];
  const isTwoPartySale = listPartyRoles(deal).length === 2;

  const salePages = paginateSections(sections, {
    repeatedBlocks,
    allowsSmallPrint: isTwoPartySale,
  });
  const notaryPages = deal.hasNotaryPage
    ? paginateSections(createNotarySections(deal), { repeatedBlocks, allowsSmallPrint: true })
    : [];
  return [...salePages, ...notaryPages];
}

function renderPage({ blocks, density }: Page, header: Block, footer: Block): string {
  const context = { widthPx: PAGE_WIDTH_PX, density };
  const contentHtml = createStack([header, ...blocks]).render(context).html;
  const { html: footerHtml, heightPx: footerHeightPx } = footer.render(context);
  return `<section class="page">
<div class="content" style="min-height:${PAGE_HEIGHT_PX - footerHeightPx}px">${contentHtml}</div>
<footer>${footerHtml}</footer>
</section>`;
}

/**
 * Returns a self-contained document for Letter pages with margins of `PAGE_MARGIN_POINTS`.
 * It breaks and numbers its own pages, because WebKit has no page counters.
 */
export function renderBillOfSaleHtml(deal: Deal, signatureImages: SignatureImages): string {
  const pages = paginateDeal(deal, signatureImages);
  const renderedPages = pages.map((page, pageIndex) =>
    renderPage(
      page,
      createHeader(deal),
      createFooter(deal.vehicle.vin, pageIndex + 1, pages.length),
    ),
  );
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PAGE_WIDTH_PX}">
<title>${DOCUMENT_TITLE}</title>
<style>${STYLESHEET}</style>
</head>
<body>${renderedPages.join('')}</body>
</html>`;
}
