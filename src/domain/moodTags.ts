import { deduplicateLabels, getLabelKey } from './text';

const MAX_CUSTOM_SUGGESTION_COUNT = 6;
const TOP_TAG_COUNT = 5;

export interface TagCount {
  tag: string;
  count: number;
}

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

function sortByCount(tagCounts: readonly TagCount[]): TagCount[] {
  return [...tagCounts].sort(
    (a, b) => b.count - a.count || a.tag.localeCompare(b.tag)
  );
}

/** Merges the spellings of each tag under its most frequent one, and keeps the top few. */
export function rankTags(tagCounts: readonly TagCount[]): TagCount[] {
  const totalsByKey = new Map<string, TagCount>();
  for (const { tag, count } of sortByCount(tagCounts)) {
    const key = getLabelKey(tag);
    const total = totalsByKey.get(key) ?? { tag: tag.trim(), count: 0 };
    totalsByKey.set(key, { tag: total.tag, count: total.count + count });
  }
  return sortByCount([...totalsByKey.values()]).slice(0, TOP_TAG_COUNT);
}
