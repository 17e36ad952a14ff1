/** Adjectives that do not change the energy of 100 g of a food. */
const DESCRIPTORS =
  'boneless chopped crunchy cubed diced grated homemade mature natural organic peeled ripe sharp shredded skinless sliced'.split(
    ' ',
  );
const SIZES = ['small', 'medium', 'large', 'jumbo'];
const PORTION_PHRASES = ['(?:bowl|can|cup|glass|piece|plate|slice)(?:e?s)? of', 'slices?'];

/** Methods that add little or no fat. "Fried" is absent because it can double the energy. */
const COOKING_METHODS = [
  'air (?:fried|fryer)',
  ...'baked boiled frozen grilled roasted sauteed seared steamed'.split(' '),
];

/** Chains and makers whose name precedes that of a generic food, as `tokenize` spells them. */
const BRANDS = [
  'burger king',
  'chick fil a',
  'five guys',
  'great value',
  'in n out',
  'little caesars?',
  'panda express',
  'papa johns?',
  'pizza hut',
  'taco bell',
  'tim hortons?',
  'trader joes?',
  'mc ?donalds?',
  ...'aldi alpro amul arbys asda chipotle costa costco danone dominos dunkin fairlife greggs heinz hellmanns jollibee kelloggs kfc kirkland kraft lidl maccas nandos nestle panera popeyes pret quaker sainsburys starbucks subway tesco walkers wendys'.split(
    ' ',
  ),
];
const NEGATION = '(?:no|without) [a-z]+';

function createPhrasePattern(phrases: readonly string[]): RegExp {
  return new RegExp(`(?:^| )(?:${phrases.join('|')})(?= |$)`, 'g');
}

const DESCRIPTOR_PATTERN = createPhrasePattern([
  ...DESCRIPTORS,
  'free range',
  ...SIZES,
  ...PORTION_PHRASES,
]);
const MINOR_QUALIFIER_PATTERN = createPhrasePattern([...COOKING_METHODS, ...BRANDS, NEGATION]);

export function isDescriptor(word: string): boolean {
  return DESCRIPTORS.includes(word);
}

/** Removes descriptors, sizes and portions from `text`, which is tokens joined by spaces. */
export function removeDescriptors(text: string): string {
  return text.replace(DESCRIPTOR_PATTERN, '').trim();
}

/** Removes cooking methods, brands and negations from `text`, which is tokens joined by spaces. */
export function removeMinorQualifiers(text: string): string {
  return text.replace(MINOR_QUALIFIER_PATTERN, '').trim();
}
