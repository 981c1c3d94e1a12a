import { createStack, type Block } from './blocks';
import { REGULAR_DENSITY, type Density } from './density';
import { PAGE_HEIGHT_PX, PAGE_WIDTH_PX } from './pageSize';

/** Stays on one page when it fits on one; otherwise it breaks between its blocks. */
export type Section = Block[];

export interface Page {
  blocks: Block[];
  density: Density;
}

function estimateHeight(blocks: Block[], density: Density): number {
  return createStack(blocks).render({ widthPx: PAGE_WIDTH_PX, density }).heightPx;
}

function splitIntoPages(sections: Section[], availableHeightPx: number): Page[] {
  let page: Page = { blocks: [], density: REGULAR_DENSITY };
  let usedHeightPx = 0;
  const pages = [page];

  function ensureHeight(heightPx: number): void {
    if (usedHeightPx === 0 || usedHeightPx + heightPx <= availableHeightPx) return;
    page = { blocks: [], density: REGULAR_DENSITY };
    usedHeightPx = 0;
    pages.push(page);
  }

  for (const section of sections) {
    ensureHeight(estimateHeight(section, REGULAR_DENSITY));
    for (const block of section) {
      const heightPx = estimateHeight([block], REGULAR_DENSITY);
      ensureHeight(heightPx);
      page.blocks.push(block);
      usedHeightPx += heightPx;
    }
  }
  return pages;
}

/**
 * Returns one page at the first of `densities` at which `sections` fit, or else several pages at
 * the regular density. `repeatedBlocks`, the header and footer, take height on every page.
 */
export function paginateSections(
  sections: Section[],
  repeatedBlocks: Block[],
  densities: readonly Density[],
): Page[] {
  const blocks = sections.flat();
  const density = densities.find(
    (candidate) => estimateHeight([...repeatedBlocks, ...blocks], candidate) <= PAGE_HEIGHT_PX,
  );
  if (density) return [{ blocks, density }];
  return splitIntoPages(sections, PAGE_HEIGHT_PX - estimateHeight(repeatedBlocks, REGULAR_DENSITY));
}
