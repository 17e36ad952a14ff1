import type { SearchIndex } from '@sorrel/domain';

/**
 * The server's form of a search index. Its integers are one binary file that is used in place:
 * as JSON they take several times the memory, and parsing them delays the first search.
 */
export const INDEX_HEADER_FILE_NAME = 'index-header.json';
export const INDEX_INTEGERS_FILE_NAME = 'index-integers.bin';

interface IndexHeader extends Pick<SearchIndex, 'terms' | 'synonyms'> {
  /** The lengths of the concatenated arrays: document indexes, boosts, then each term's postings. */
  arrayLengths: number[];
}

export function packSearchIndex(index: SearchIndex): { headerText: string; bytes: Uint8Array } {
  const arrays = [index.documentIndexes, index.boosts, ...index.postings];
  const arrayLengths = arrays.map(({ length }) => length);
  const integers = new Int32Array(arrayLengths.reduce((sum, length) => sum + length, 0));
  let offset = 0;
  for (const array of arrays) {
    integers.set(array, offset);
    offset += array.length;
  }
  const header: IndexHeader = { terms: index.terms, synonyms: index.synonyms, arrayLengths };
  return { headerText: JSON.stringify(header), bytes: new Uint8Array(integers.buffer) };
}

export function unpackSearchIndex(headerText: string, bytes: Uint8Array): SearchIndex {
  const { terms, synonyms, arrayLengths } = JSON.parse(headerText) as IndexHeader;
  let byteOffset = bytes.byteOffset;
  const [documentIndexes = [], boosts = [], ...postings] = arrayLengths.map((length) => {
    const array = new Int32Array(bytes.buffer, byteOffset, length);
    byteOffset += array.byteLength;
    return array;
  });
  return { terms, synonyms, documentIndexes, boosts, postings };
}
