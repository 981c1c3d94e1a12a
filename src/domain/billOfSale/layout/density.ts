/** Multipliers for font sizes and for vertical spacing. */
export interface Density {
  textScale: number;
  spacingScale: number;
}

/** Android's WebView and WebKit can enlarge smaller text, which would invalidate its height. */
const MIN_FONT_SIZE_PX = 9;

/** From loosest to tightest. Spacing shrinks before text does. */
export const STANDARD_DENSITIES: readonly Density[] = [
  { textScale: 1, spacingScale: 1 },
  { textScale: 1, spacingScale: 0.75 },
  { textScale: 0.94, spacingScale: 0.7 },
  { textScale: 0.88, spacingScale: 0.6 },
];

/** Tighter still, to keep the longest permitted values on one page. */
export const SMALL_PRINT_DENSITIES: readonly Density[] = [
  { textScale: 0.83, spacingScale: 0.55 },
  { textScale: 0.78, spacingScale: 0.5 },
  { textScale: 0.68, spacingScale: 0.4 },
];

export function scaleFontSize(fontSizePx: number, density: Density): number {
  return Math.max(MIN_FONT_SIZE_PX, Math.round(fontSizePx * density.textScale * 2) / 2);
}

export function scaleSpacing(lengthPx: number, density: Density): number {
  return Math.round(lengthPx * density.spacingScale);
}
