import { createStack, type Block } from './blocks';
import { SMALL_PRINT_DENSITIES, STANDARD_DENSITIES, type Density } from './density';
import { PAGE_HEIGHT_PX, PAGE_WIDTH_PX } from './pageSize';

/** Stays on one page when it fits on one; otherwise it breaks between its blocks. */
export type Section = Block[];

export interface Page {
  blocks: Block[];
  density: Density;
}

interface PaginationOptions {
  /** The header and the footer, which take height on every page. */
  repeatedBlocks: Block[];
  /** Whether to use small print when that fits everything on one page. */
  allowsSmallPrint: boolean;
}

function estimateHeight(blocks: Block[], density: Density): number {
  return createStack(blocks).render({ widthPx: PAGE_WIDTH_PX, density }).heightPx;
}

function splitIntoPages(sections: Section[], repeatedBlocks: Block[], density: Density): Page[] {
  const availableHeightPx = PAGE_HEIGHT_PX - estimateHeight(repeatedBlocks, density);
  let page: Page = { blocks: [], density };
  let usedHeightPx = 0;
  const pages = [page];

  function ensureHeight(heightPx: number): void {
    if (usedHeightPx === 0 || usedHeightPx + heightPx <= availableHeightPx) return;
    page = { blocks: [], density };
    usedHeightPx = 0;
    pages.push(page);
  }

  for (const section of sections) {
    const items = section.map((block) => ({ block, heightPx: estimateHeight([block], density) }));
    ensureHeight(items.reduce((totalPx, item) => totalPx + item.heightPx, 0));
    for (const { block, heightPx } of items) {
      ensureHeight(heightPx);
      page.blocks.push(block);
      usedHeightPx += heightPx;
    }
  }
  return pages;
}

/** Returns the fewest pages that hold `sections`, at the loosest density that gives that count. */
export function paginateSections(sections: Section[], options: PaginationOptions): Page[] {
  const { repeatedBlocks, allowsSmallPrint } = options;
  const standardPages = STANDARD_DENSITIES.map((density) =>
    splitIntoPages(sections, repeatedBlocks, density),
  ).reduce((fewestPages, pages) => (pages.length < fewestPages.length ? pages : fewestPages));
  if (standardPages.length === 1 || !allowsSmallPrint) return standardPages;

  for (const density of SMALL_PRINT_DENSITIES) {
    const pages = splitIntoPages(sections, repeatedBlocks, density);
    if (pages.length === 1) return pages;
  }
  return standardPages;
}
