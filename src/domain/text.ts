/** Limits count Unicode code points. */
export const LONG_TEXT_LIMIT = 20_000;
export const TITLE_LIMIT = 200;
export const LABEL_LIMIT = 40;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** SQLite on iOS truncates bound text at the first NUL. */
export function removeNulCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

export function trimText(text: string): string {
  return removeNulCharacters(text).trim();
}

export function trimToNull(text: string): string | null {
  return trimText(text) || null;
}

export function isBlank(text: string): boolean {
  return trimText(text) === '';
}

/** Tags and emotion names compare without case or surrounding whitespace. */
export function getLabelKey(label: string): string {
  return trimText(label).toLowerCase();
}

/** Trims `labels` and keeps the first spelling of each non-blank one. */
export function deduplicateLabels(labels: readonly string[]): string[] {
  const labelsByKey = new Map<string, string>();
  for (const label of labels) {
    const key = getLabelKey(label);
    if (key !== '' && !labelsByKey.has(key)) {
      labelsByKey.set(key, trimText(label));
    }
  }
  return [...labelsByKey.values()];
}
