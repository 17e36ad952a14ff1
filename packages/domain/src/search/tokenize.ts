/** Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks, emoji style, apostrophes. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u0652]|\ufe0f|['’`´]/g;
/** Thai, kana, Han and Hangul compounds have no spaces, so each character is a token. */
const UNSPACED_CHARACTERS = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]/g;
const TOKEN_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const STOP_WORDS = new Set(['a', 'an', 'and', 'in', 'n', 'of', 'on', 'or', 'the', 'w', 'with']);

/** Splits `text` into lower-case tokens without accents. */
export function tokenize(text: string): string[] {
  const normalized = text
    .normalize('NFKC')
    .replace(UNSPACED_CHARACTERS, ' $& ')
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  return normalized.match(TOKEN_PATTERN) ?? [];
}

export function isStopWord(token: string): boolean {
  return STOP_WORDS.has(token);
}

/** Maps the English singular and plural to one term: "berry" and "berries" become "berri". */
export function stemToken(token: string): string {
  if (token.length <= 3) return token;
  if (token.length > 4 && /(ies?|[^aeiou]y)$/.test(token)) return token.replace(/(ies?|y)$/, 'i');
  if (token.length > 5 && /oes?$/.test(token)) return token.replace(/es?$/, '');
  if (/(ch|sh|ss|x)es$/.test(token)) return token.slice(0, -2);
  return /[^su]s$/.test(token) ? token.slice(0, -1) : token;
}

/** Returns the stemmed tokens of `text` without stop words. */
export function extractTerms(text: string): string[] {
  return tokenize(text)
    .filter((token) => !isStopWord(token))
    .map(stemToken);
}
