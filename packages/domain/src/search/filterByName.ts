import { queryIndex } from './queryIndex';
import { buildSearchIndex, type SearchIndex } from './searchIndex';

const indexCache = new WeakMap<readonly unknown[], { names: string; index: SearchIndex }>();

/**
 * Returns the items whose name matches `query`, best first, or all of them for a blank query.
 * The index is reused while `items` is the same array.
 */
export function filterByName<Item>(
  items: readonly Item[],
  query: string,
  getName: (item: Item) => string,
): Item[] {
  if (query.trim() === '') return [...items];
  const documents = items.map((item) => ({ name: getName(item), boost: 0 }));
  const names = documents.map(({ name }) => name).join('\n');
  const cached = indexCache.get(items);
  const index = cached?.names === names ? cached.index : buildSearchIndex(documents);
  indexCache.set(items, { names, index });
  return queryIndex(index, query, items.length).map((hit) => items[hit.documentIndex]!);
}
