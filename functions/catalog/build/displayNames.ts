import { capitalizeName, MAX_FOOD_NAME_LENGTH } from '@sorrel/domain';

/** A table's group name before the food's own name: "Nuts, almonds". */
const GROUP_PREFIX_PATTERN =
  /^(alcoholic beverages?|beverages?|candies|cereals( ready-to-eat)?|common wheat|crustaceans?|desserts|fast foods?|fish|game meat|leavening agents|mollusks?|nuts|restaurant|seeds|snacks?|spices|surimi products|sweeteners?), (?!(nfs|ns|raw|cooked|dried|canned|smoked|fried|mixed|average)\b)/i;
/** Comma-separated parts that record survey or grading details. */
const OMITTED_PART_PATTERN =
  /^(NFS|NS as to .*|broilers? or fryers|all (grades|classes|varieties|types|areas|commercial varieties)|trimmed to .*|year round average|mature seeds|large type breed|prepacked|to be reheated|variety meats and by-products|mixed species|average)$/i;
const OMITTED_TEXT_PATTERN =
  /\s*\((average|NFS|includes [^)]*)\)|\s+NS as to [^,]*|\s+(NFS|NS)\b|\bseparable |[®™]/gi;
const UPPER_CASE_WORD_PATTERN = /(?<![\p{L}])(Mc)?\p{Lu}[\p{Lu}']{2,}(?!\p{Ll})/gu;
const ACRONYMS = new Set(['ABV', 'BBQ', 'BLT', 'DHA', 'IPA', 'KFC', 'UHT', 'USA', 'USDA']);

/** Rewrites "BIG MAC" as "Big Mac", and every word of a text that has no lower-case letter. */
export function convertUpperCaseWords(text: string): string {
  const pattern = /\p{Ll}/u.test(text) ? UPPER_CASE_WORD_PATTERN : /\p{Lu}[\p{Lu}']+/gu;
  return text.replace(pattern, (word) => {
    if (ACRONYMS.has(word)) return word;
    const prefix = word.startsWith('Mc') ? 'Mc' : '';
    return prefix + capitalizeName(word.slice(prefix.length).toLowerCase());
  });
}

function splitParts(name: string): string[] {
  return name
    .split(/,(?!\d)/)
    .map((part) => part.trim())
    .filter(Boolean);
}

function joinParts(parts: readonly string[], originalName: string): string {
  const name = convertUpperCaseWords(parts.join(', ') || originalName);
  return capitalizeName(name).slice(0, MAX_FOOD_NAME_LENGTH).trim();
}

/** Rewrites a food table's name for members: "Fish, salmon, NFS" becomes "Salmon". */
export function formatGenericName(name: string): string {
  const text = name.replace(GROUP_PREFIX_PATTERN, '').replace(/(?<!\d)"/g, '');
  const parts = splitParts(text)
    .filter((part) => !OMITTED_PART_PATTERN.test(part))
    .map((part) => part.replace(OMITTED_TEXT_PATTERN, ''));
  return joinParts(parts, name);
}

/** Drops the parts that repeat earlier text: "Original Beef Jerky, Original". */
export function formatBrandedName(name: string): string {
  const parts: string[] = [];
  for (const part of splitParts(name.replace(/[®™]/g, ''))) {
    const earlierText = ` ${parts.join(' ')}`.toLowerCase();
    const isRepeated = part.length > 2 && earlierText.includes(` ${part.toLowerCase()}`);
    if (!isRepeated) parts.push(part);
  }
  return joinParts(parts, name);
}
