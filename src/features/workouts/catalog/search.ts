import Fuse from 'fuse.js';

import { foldText } from './foldText';

/** A word, or one Han character, because Chinese and Japanese have no spaces between words. */
const TOKEN = /[\u4e00-\u9fff]|[^\u4e00-\u9fff\s\p{P}]+/gu;

/** Errors per character: one typo in a word of four letters, two in a word of seven. */
const TYPO_THRESHOLD = 0.3;

/** Shorter words occur in almost every description. */
const MIN_PARTIAL_MATCH_LENGTH = 3;

export interface SearchText {
  readonly title: string;
  readonly description: string;
}

/**
 * Returns a function that finds the items containing every word of a query, title matches first.
 * Typos are tolerated only when no title matches exactly, so that "wall" does not find "small".
 * When no item has every word, as with "stiff neck", any word is enough.
 */
export function createSearch<Item>(items: readonly Item[], getText: (item: Item) => SearchText) {
  const records = items.map((item) => {
    const { title, description } = getText(item);
    return { item, title: foldText(title), fullText: foldText(`${title} ${description}`) };
  });
  const titleIndex = new Fuse(records, {
    keys: ['title'],
    threshold: TYPO_THRESHOLD,
    ignoreLocation: true,
    useTokenSearch: true,
    tokenMatch: 'all',
    tokenize: TOKEN,
  });

  return (query: string): readonly Item[] => {
    const foldedQuery = foldText(query).trim();
    const tokens = foldedQuery.match(TOKEN);
    if (!tokens) return items;

    const hasAllTokens = (text: string) => tokens.every((token) => text.includes(token));
    const exactMatches = records.filter(({ title }) => hasAllTokens(title));
    const titleMatches =
      exactMatches.length > 0
        ? exactMatches
        : titleIndex.search(foldedQuery).map(({ item }) => item);
    const rankedRecords = new Set([
      ...titleMatches.filter(({ title }) => title.startsWith(foldedQuery)),
      ...titleMatches,
      ...records.filter(({ fullText }) => hasAllTokens(fullText)),
    ]);
    if (rankedRecords.size > 0) return [...rankedRecords].map(({ item }) => item);

    const words = tokens.filter((token) => token.length >= MIN_PARTIAL_MATCH_LENGTH);
    return records
      .filter(({ fullText }) => words.some((word) => fullText.includes(word)))
      .map(({ item }) => item);
  };
}
