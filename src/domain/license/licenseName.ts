import { cleanValue, type LicenseElements } from './licenseElements';
import { joinNonEmpty } from '../text';

const NAME_SEPARATOR_PATTERN = /[,$@]/;
const SUFFIX_PATTERN = /^(JR|SR|II|III|IV|2ND|3RD|4TH)\.?$/i;
/** Colorado and Tennessee wrote the full name as `FIRST,MIDDLE,LAST`. */
const NATURAL_ORDER_ISSUER_IDS = ['636020', '636053'];

function splitName(name = ''): string[] {
  return name.split(NAME_SEPARATOR_PATTERN).map(cleanValue);
}

function joinNameParts(parts: (string | undefined)[]): string {
  return joinNonEmpty(parts.flatMap(splitName), ' ');
}

/** Some cards repeat a middle name or a suffix at the end of the element before it. */
function appendUnlessRepeated(name: string, part: string | undefined): string {
  return name.endsWith(` ${joinNameParts([part])}`) ? name : joinNameParts([name, part]);
}

/** Reorders `LAST,FIRST,MIDDLE,SUFFIX`. A `fullName` without separators is in natural order. */
function reorderFullName(fullName: string, issuerId: string): string {
  if (NATURAL_ORDER_ISSUER_IDS.includes(issuerId)) {
    return joinNameParts([fullName]);
  }
  const [familyName, firstName, middleNameOrSuffix = '', ...suffixes] = splitName(fullName);
  return SUFFIX_PATTERN.test(middleNameOrSuffix)
    ? joinNameParts([firstName, familyName, middleNameOrSuffix, ...suffixes])
    : joinNameParts([firstName, middleNameOrSuffix, familyName, ...suffixes]);
}

/**
 * Returns the cardholder's name in natural order. Version 01 has the full name or its own set of
 * parts, versions 02 and 03 have all given names in one element, and later versions split them.
 */
export function readLicenseName(elements: LicenseElements, issuerId: string): string {
  const { DAA: fullName, DAC: firstName, DAD: middleNames, DCT: allGivenNames } = elements;
  const familyName = elements.DCS ?? elements.DAB;
  const suffix = elements.DCU ?? elements.DAE;
  const givenNames = appendUnlessRepeated(joinNameParts([allGivenNames ?? firstName]), middleNames);

  const hasNameParts = familyName !== undefined && givenNames !== '';
  const name =
    fullName && !hasNameParts
      ? reorderFullName(fullName, issuerId)
      : joinNameParts([givenNames, familyName]);
  return name === '' ? '' : appendUnlessRepeated(name, suffix);
}
