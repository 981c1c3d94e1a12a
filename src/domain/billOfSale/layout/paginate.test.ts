import type { Block } from './blocks';
import { PAGE_HEIGHT_PX } from './pageSize';
import { paginateSections, type Page } from './paginate';

const OPTIONS = { repeatedBlocks: [], allowsSmallPrint: false };

/** Creates a block that takes `pageFraction` of a page at the loosest density. */
function createBlock(pageFraction: number): Block {
  return {
    render: ({ density }) => ({
      html: '',
      heightPx: pageFraction * PAGE_HEIGHT_PX * density.textScale,
    }),
  };
}

function listBlockCounts(pages: Page[]): number[] {
  return pages.map((page) => page.blocks.length);
}

it('keeps full-size text when the sections fit', () => {
  const [page] = paginateSections([[createBlock(0.9)]], OPTIONS);

  expect(page?.density.textScale).toBe(1);
});

it('tightens the layout to save a page', () => {
  const pages = paginateSections([[createBlock(0.55)], [createBlock(0.55)]], OPTIONS);

  expect(listBlockCounts(pages)).toEqual([2]);
});

it('uses small print only when it is allowed', () => {
  const sections = [[createBlock(0.65)], [createBlock(0.65)]];

  expect(paginateSections(sections, OPTIONS)).toHaveLength(2);
  expect(paginateSections(sections, { ...OPTIONS, allowsSmallPrint: true })).toHaveLength(1);
});

it('moves a whole section to the next page', () => {
  const pages = paginateSections(
    [[createBlock(0.6)], [createBlock(0.1), createBlock(0.7)]],
    OPTIONS,
  );

  expect(listBlockCounts(pages)).toEqual([1, 2]);
});

it('splits a section taller than a page between its blocks', () => {
  const pages = paginateSections([[0.45, 0.45, 0.45].map(createBlock)], OPTIONS);

  expect(listBlockCounts(pages)).toEqual([2, 1]);
});

it('reserves the height of the repeated blocks on every page', () => {
  const options = { ...OPTIONS, repeatedBlocks: [createBlock(0.3)] };

  const pages = paginateSections([[0.45, 0.45, 0.45].map(createBlock)], options);

  expect(listBlockCounts(pages)).toEqual([1, 1, 1]);
});
