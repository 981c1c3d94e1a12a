import { scaleSpacing, type Density } from './density';

export interface LayoutContext {
  widthPx: number;
  density: Density;
}

export interface RenderedBlock {
  html: string;
  /** An upper estimate: the phone's font is unknown until it prints. */
  heightPx: number;
}

/** Derives its markup and its height from the same lengths, so the two cannot diverge. */
export interface Block {
  render(context: LayoutContext): RenderedBlock;
}

export interface Border {
  widthPx: number;
  color: string;
}

export interface Column {
  content: Block;
  /** Share of the row's width relative to the other columns. Defaults to 1. */
  weight?: number;
  isRightAligned?: boolean;
}

export const BORDERS = {
  light: { widthPx: 1, color: '#999' },
  regular: { widthPx: 1, color: '#111' },
  heavy: { widthPx: 2, color: '#111' },
} satisfies Record<string, Border>;

function formatBorder(border: Border): string {
  return `${border.widthPx}px solid ${border.color}`;
}

export function createSpacer(regularHeightPx: number): Block {
  return {
    render({ density }) {
      const heightPx = scaleSpacing(regularHeightPx, density);
      return { html: `<div style="height:${heightPx}px"></div>`, heightPx };
    },
  };
}

export function createRule(border: Border): Block {
  const html = `<div style="border-top:${formatBorder(border)}"></div>`;
  return { render: () => ({ html, heightPx: border.widthPx }) };
}

/** Arranges `blocks` from top to bottom, `gapPx` apart. */
export function createStack(blocks: Block[], gapPx = 0): Block {
  const children = blocks.flatMap((block, index) =>
    index > 0 && gapPx > 0 ? [createSpacer(gapPx), block] : [block],
  );
  return {
    render(context) {
      const renderedChildren = children.map((child) => child.render(context));
      return {
        html: renderedChildren.map((child) => child.html).join('\n'),
        heightPx: renderedChildren.reduce((totalPx, child) => totalPx + child.heightPx, 0),
      };
    },
  };
}

/** Arranges `columns` from left to right, separated by a gap or by a vertical divider. */
export function createRow(
  columns: Column[],
  separator: { gapPx: number } | { divider: Border },
): Block {
  const separatorWidthPx = 'divider' in separator ? separator.divider.widthPx : separator.gapPx;
  const separatorStyle =
    'divider' in separator
      ? `border-left:${formatBorder(separator.divider)}`
      : `width:${separator.gapPx}px`;
  const totalWeight = columns.reduce((total, { weight = 1 }) => total + weight, 0);

  return {
    render({ widthPx, density }) {
      // Each share includes one separator, so the columns of stacked rows stay aligned.
      const unitWidthPx = (widthPx + separatorWidthPx) / totalWeight;
      const cells = columns.map(({ content, weight = 1, isRightAligned }) => {
        const cellWidthPx = unitWidthPx * weight - separatorWidthPx;
        const { html, heightPx } = content.render({ widthPx: cellWidthPx, density });
        const classAttribute = isRightAligned ? ' class="align-right"' : '';
        return {
          html: `<div${classAttribute} style="width:${cellWidthPx}px">${html}</div>`,
          heightPx,
        };
      });
      const html = cells.map((cell) => cell.html).join(`\n<div style="${separatorStyle}"></div>`);
      return {
        html: `<div class="row">${html}</div>`,
        heightPx: Math.max(...cells.map((cell) => cell.heightPx)),
      };
    },
  };
}

export function addPadding(content: Block, verticalPx: number, horizontalPx: number): Block {
  return {
    render({ widthPx, density }) {
      const scaledVerticalPx = scaleSpacing(verticalPx, density);
      const { html, heightPx } = content.render({ widthPx: widthPx - 2 * horizontalPx, density });
      return {
        html: `<div style="padding:${scaledVerticalPx}px ${horizontalPx}px">${html}</div>`,
        heightPx: heightPx + 2 * scaledVerticalPx,
      };
    },
  };
}

export function addBorder(content: Block, border: Border): Block {
  return {
    render({ widthPx, density }) {
      const { html, heightPx } = content.render({ widthPx: widthPx - 2 * border.widthPx, density });
      return {
        html: `<div style="border:${formatBorder(border)}">${html}</div>`,
        heightPx: heightPx + 2 * border.widthPx,
      };
    },
  };
}
