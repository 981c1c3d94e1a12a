import { PAGE_WIDTH_PX } from './pageSize';

/**
 * Lengths that affect pagination are inline styles, set by the blocks that measure them.
 *
 * Chromium prints a CSS pixel as 0.75 pt. WebKit prints it as 0.8 pt, then shrinks a document that
 * is wider than the page until it fits, so the fixed body width gives 0.75 pt there too.
 * No rule uses a background, which WebKit can omit in print.
 */
export const STYLESHEET = `
  * { box-sizing: border-box; margin: 0; }
  body {
    width: ${PAGE_WIDTH_PX}px;
    color: #111;
    font-family: 'Helvetica Neue', Roboto, Arial, sans-serif;
    font-variant-ligatures: none;
    overflow-wrap: break-word;
    text-rendering: geometricPrecision;
    -webkit-text-size-adjust: none;
  }
  img { display: block; object-fit: contain; object-position: left bottom; }
  .page + .page { page-break-before: always; }
  .row { display: flex; page-break-inside: avoid; }
  .row > div { flex: none; }
  .align-right { text-align: right; }
  .muted { color: #555; }
  .uppercase { text-transform: uppercase; letter-spacing: 0.06em; }
  .monospace { font-family: Menlo, 'Droid Sans Mono', 'DejaVu Sans Mono', monospace; }
  .checkbox { border: 1px solid; font-weight: 700; text-align: center; }
`;
