import { collapseWhitespace } from '../text';

/** Maps an AAMVA element ID, such as `DAQ`, to its value. An element without a value is absent. */
export type LicenseElements = Partial<Record<string, string>>;

/** The file type, which is `AAMVA` on some version 01 cards, and the issuer number. */
const HEADER_PATTERN = /(?:ANSI|AAMVA)\s*(\d{6})/;
/** Any ASCII control character: issuers and scanners vary in which ones separate elements. */
const SEPARATOR_PATTERN = /[\x00-\x1f\x7f]+/;
/** The first element of a subfile can follow the subfile type, `DL` or `ID`, on the same line. */
const ELEMENT_START_PATTERN = /(?:DL|ID)?(D[A-D][A-Z])/;
const PLACEHOLDER_PATTERN = /^(NONE|UNAVL|UNAVAIL|UNAVAILABLE|N\/A|NMN)$/i;

/** Removes padding, the trailing commas of empty name parts, and placeholders. */
export function cleanValue(rawValue: string): string {
  const value = collapseWhitespace(rawValue).replace(/[ ,]+$/, '');
  return PLACEHOLDER_PATTERN.test(value) ? '' : value;
}

export function readIssuerId(data: string): string {
  return HEADER_PATTERN.exec(data)?.[1] ?? '';
}

/**
 * Reads the standard elements of an AAMVA payload by line and element ID. It ignores the header's
 * version, offsets and lengths, which issuers get wrong and which line-ending conversion shifts.
 */
export function readLicenseElements(data: string): LicenseElements {
  const elements: LicenseElements = {};
  const headerIndex = data.search(HEADER_PATTERN);
  if (headerIndex === -1) {
    return elements;
  }
  const lines = data.slice(headerIndex).split(SEPARATOR_PATTERN);
  lines.forEach((paddedLine, lineIndex) => {
    const line = paddedLine.trimStart();
    const match = ELEMENT_START_PATTERN.exec(line);
    const isHeaderLine = lineIndex === 0;
    if (!match?.[1] || (match.index > 0 && !isHeaderLine)) {
      return;
    }
    const value = cleanValue(line.slice(match.index + match[0].length));
    if (value !== '') {
      elements[match[1]] ??= value;
    }
  });
  return elements;
}
