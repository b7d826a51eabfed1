import { deduplicateLabels } from './text';

const MAX_CUSTOM_SUGGESTION_COUNT = 6;

/** Returns `bundledTags`, then the first few of `recentTags` that are not among them. */
export function getTagSuggestions(
  bundledTags: readonly string[],
  recentTags: readonly string[]
): string[] {
  return deduplicateLabels([...bundledTags, ...recentTags]).slice(
    0,
    bundledTags.length + MAX_CUSTOM_SUGGESTION_COUNT
  );
}
