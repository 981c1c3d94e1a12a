/** Splits a whitespace-separated vocabulary. */
export function splitWordList(wordList: string): string[] {
  return wordList.trim().split(/\s+/);
}

/** Uppercases `text` and removes everything but ASCII letters and digits. */
export function toLookupKey(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Maps the lookup key of each name, and each of its whitespace-separated codes, to the name. */
export function indexNamesByCode(codesByName: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(codesByName).flatMap(([name, codes]) =>
      splitWordList(`${toLookupKey(name)} ${codes}`).map((code) => [code, name] as const),
    ),
  );
}
