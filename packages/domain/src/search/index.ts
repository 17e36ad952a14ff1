export { compareText } from './compareText';
export * from './filterByName';
export * from './foodSearcher';
export * from './queryIndex';
export { buildSearchIndex, type SearchDocument, type SearchIndex } from './searchIndex';
export { selectIllustration } from './selectIllustration';
export { extractTerms, tokenize } from './tokenize';
export { isNeutralTerm } from './vocabulary';
export { containsEveryTerm } from './containsEveryTerm';
