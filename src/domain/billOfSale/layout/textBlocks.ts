import escapeHtml from 'escape-html';

import type { Block } from './blocks';
import { scaleFontSize, type Density } from './density';
import { estimateLineCount } from './estimateLineCount';

interface TextStyle {
  tagName: 'h1' | 'h2' | 'p';
  sizePx: number;
  weight: 400 | 500 | 700;
  lineHeight: number;
  className?: 'muted' | 'uppercase' | 'monospace';
}

const TEXT_STYLES = {
  title: { tagName: 'h1', sizePx: 26, weight: 700, lineHeight: 1.2 },
  subtitle: { tagName: 'p', sizePx: 15, weight: 400, lineHeight: 1.35 },
  heading: { tagName: 'h2', sizePx: 11, weight: 700, lineHeight: 1.25, className: 'uppercase' },
  body: { tagName: 'p', sizePx: 12.5, weight: 400, lineHeight: 1.35 },
  bodyBold: { tagName: 'p', sizePx: 12.5, weight: 700, lineHeight: 1.35 },
  value: { tagName: 'p', sizePx: 13.5, weight: 500, lineHeight: 1.3 },
  valueBold: { tagName: 'p', sizePx: 13.5, weight: 700, lineHeight: 1.3 },
  vin: { tagName: 'p', sizePx: 15, weight: 700, lineHeight: 1.2, className: 'monospace' },
  reference: { tagName: 'p', sizePx: 13, weight: 400, lineHeight: 1.4, className: 'monospace' },
  caption: { tagName: 'p', sizePx: 10, weight: 400, lineHeight: 1.3, className: 'muted' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
type TextRun = string | { boldText: string };

const CHECKBOX_SIZE_PX = 12;
const CHECKBOX_GAP_PX = 8;
/** Pasted text can carry direction overrides, which would reverse the words printed after it. */
const BIDI_CONTROL_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g;

function getLineHeight(style: TextStyle, density: Density): number {
  return Math.round(scaleFontSize(style.sizePx, density) * style.lineHeight);
}

function getRunText(run: TextRun): string {
  const text = typeof run === 'string' ? run : run.boldText;
  return text.replace(BIDI_CONTROL_PATTERN, '').replace(/\s+/g, ' ');
}

function renderRun(run: TextRun): string {
  const html = escapeHtml(getRunText(run));
  return typeof run === 'string' ? html : `<b>${html}</b>`;
}

/** Creates a paragraph. All of the document's text passes through here and is escaped. */
export function createText(variant: TextVariant, ...runs: TextRun[]): Block {
  const style: TextStyle = TEXT_STYLES[variant];
  const { tagName, weight, className } = style;
  const classAttribute = className ? ` class="${className}"` : '';
  const text = runs.map(getRunText).join('');
  // An empty paragraph keeps the height of one line.
  const innerHtml = runs.map(renderRun).join('') || '<br>';
  const isBold = weight === 700 || runs.some((run) => typeof run !== 'string');

  return {
    render({ widthPx, density }) {
      const sizePx = scaleFontSize(style.sizePx, density);
      const lineHeightPx = getLineHeight(style, density);
      const css = `font-size:${sizePx}px;font-weight:${weight};line-height:${lineHeightPx}px`;
      return {
        html: `<${tagName}${classAttribute} style="${css}">${innerHtml}</${tagName}>`,
        heightPx: estimateLineCount(text, { sizePx, isBold }, widthPx) * lineHeightPx,
      };
    },
  };
}

export function createCheckbox(label: string, isChecked: boolean): Block {
  const labelBlock = createText(isChecked ? 'bodyBold' : 'body', label);
  return {
    render({ widthPx, density }) {
      const labelWidthPx = widthPx - CHECKBOX_SIZE_PX - CHECKBOX_GAP_PX;
      const { html, heightPx } = labelBlock.render({ widthPx: labelWidthPx, density });
      const topPx = Math.floor((getLineHeight(TEXT_STYLES.body, density) - CHECKBOX_SIZE_PX) / 2);
      const markSizePx = CHECKBOX_SIZE_PX - 2;
      const css =
        `width:${CHECKBOX_SIZE_PX}px;height:${CHECKBOX_SIZE_PX}px;` +
        `margin:${topPx}px ${CHECKBOX_GAP_PX}px 0 0;` +
        `font-size:${markSizePx}px;line-height:${markSizePx + 1}px`;
      return {
        html: `<div class="row">
          <div class="checkbox" style="${css}">${isChecked ? 'X' : ''}</div>
          <div style="width:${labelWidthPx}px">${html}</div>
        </div>`,
        heightPx,
      };
    },
  };
}
