import { extractTerms } from './tokenize';
import { isNeutralTerm } from './vocabulary';

export interface SearchDocument {
  name: string;
  /** Complete alternative names, each ranked like `name`. */
  synonyms?: readonly string[];
  /** Words that a query may contain but that do not raise the rank, such as a chain's name. */
  keywords?: string;
  /** Preference among equally good matches, from 0 to 1. A perfect match scores 2. */
  boost: number;
}

/**
 * An inverted index that is plain JSON: loading it is one native `JSON.parse`, and a query scans
 * arrays of integers. docs/food-data.md compares it with MiniSearch.
 *
 * An entry is one name or synonym of a document.
 */
export interface SearchIndex {
  /** Sorted, so that the terms with one prefix are adjacent. */
  terms: string[];
  /** Per term: `entryIndexDelta << POSTING_SHIFT | HEAD_NOUN_FLAG | weight`. */
  postings: ArrayLike<number>[];
  /** Per entry: the index of its document. */
  documentIndexes: ArrayLike<number>;
  /** Per entry: the boost multiplied by `BOOST_SCALE`. */
  boosts: ArrayLike<number>;
  /** By entry index: the synonyms that have a word which their document's name lacks. */
  synonyms: Record<number, string>;
}

export const POSTING_SHIFT = 6;
export const HEAD_NOUN_FLAG = 32;
/** A weight is the share of a name that one term accounts for, from 0 to `MAX_WEIGHT`. */
export const MAX_WEIGHT = 31;
export const BOOST_SCALE = 100;

const SYNONYM_PENALTY = 0.03;
const QUALIFIER_IMPORTANCE = 0.4;
const NEUTRAL_IMPORTANCE = 0.08;

/** Returns the flag and weight bits of each term. Food tables put qualifiers after a comma. */
function weighTerms(name: string): Map<string, number> {
  const [subject = '', ...qualifiers] = name.split(/[,(]| (?:with|w\/|in) /);
  const subjectTerms = extractTerms(subject);
  const importances = new Map<string, number>();
  for (const term of extractTerms(qualifiers.join(' ')))
    importances.set(term, QUALIFIER_IMPORTANCE);
  for (const term of subjectTerms) importances.set(term, 1);

  let totalImportance = 0;
  for (const term of importances.keys()) {
    if (isNeutralTerm(term)) importances.set(term, NEUTRAL_IMPORTANCE);
    totalImportance += importances.get(term) ?? 0;
  }

  const headNoun = subjectTerms.filter((term) => !isNeutralTerm(term)).pop();
  const weights = new Map<string, number>();
  for (const [term, importance] of importances) {
    const weight = Math.round((importance / totalImportance) * MAX_WEIGHT);
    weights.set(term, weight | (term === headNoun ? HEAD_NOUN_FLAG : 0));
  }
  return weights;
}

export function buildSearchIndex(documents: readonly SearchDocument[]): SearchIndex {
  const postingLists = new Map<string, { postings: number[]; lastEntryIndex: number }>();
  const documentIndexes: number[] = [];
  const boosts: number[] = [];
  const entrySynonyms: SearchIndex['synonyms'] = {};

  function addEntry(documentIndex: number, name: string, keywords: string, boost: number): void {
    const entryIndex = documentIndexes.length;
    documentIndexes.push(documentIndex);
    boosts.push(Math.round(boost * BOOST_SCALE));
    const weights = weighTerms(name);
    for (const term of extractTerms(keywords)) weights.set(term, weights.get(term) ?? 0);
    for (const [term, weight] of weights) {
      const list = postingLists.get(term) ?? { postings: [], lastEntryIndex: 0 };
      list.postings.push(((entryIndex - list.lastEntryIndex) << POSTING_SHIFT) | weight);
      list.lastEntryIndex = entryIndex;
      postingLists.set(term, list);
    }
  }

  documents.forEach(({ name, synonyms = [], keywords = '', boost }, documentIndex) => {
    addEntry(documentIndex, name, keywords, boost);
    for (const synonym of synonyms) {
      const nameTerms = extractTerms(name);
      if (extractTerms(synonym).some((term) => !nameTerms.includes(term))) {
        entrySynonyms[documentIndexes.length] = synonym;
      }
      addEntry(documentIndex, synonym, `${name} ${keywords}`, boost - SYNONYM_PENALTY);
    }
  });

  const terms = [...postingLists.keys()].sort();
  const postings = terms.map((term) => postingLists.get(term)?.postings ?? []);
  return { terms, postings, documentIndexes, boosts, synonyms: entrySynonyms };
}
