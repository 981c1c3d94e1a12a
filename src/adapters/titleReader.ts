import { extractTextFromImage } from 'expo-text-extractor';

export interface TitleReader {
  /** Returns lines on iOS and multi-line blocks on Android. The image must be upright. */
  recognizeText(imageUri: string): Promise<string[]>;
}

export const deviceTitleReader: TitleReader = { recognizeText: extractTextFromImage };
