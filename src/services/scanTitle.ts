import type { Dependencies } from './dependencies';
import { logHandledError } from './logHandledError';
import { analyzeTitleText, warmUpTitleParser } from '../domain/title/parseTitleText';
import type { TitleAnalysis } from '../domain/title/titleFields';

export type TitleScanResult =
  { kind: 'read'; analysis: TitleAnalysis } | { kind: 'unreadable' } | { kind: 'readerFailed' };

/** Reads the normalized photo at `photoUri`. It is `unreadable` when no field is found in it. */
export async function scanTitle(
  { titleReader }: Dependencies,
  photoUri: string,
): Promise<TitleScanResult> {
  let textBlocks: string[];
  try {
    const recognition = titleReader.recognizeText(photoUri);
    // Recognition runs on a native thread meanwhile.
    warmUpTitleParser();
    textBlocks = await recognition;
  } catch (error) {
    logHandledError(error);
    return { kind: 'readerFailed' };
  }
  const analysis = analyzeTitleText(textBlocks);
  return Object.keys(analysis.fields).length > 0
    ? { kind: 'read', analysis }
    : { kind: 'unreadable' };
}
