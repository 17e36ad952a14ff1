import { isFoodEmoji, replaceFoodEmoji } from '../search';
import { isNumberWord, isNumeral } from './readQuantity';
import { findSize, findUnit } from './units';
import { splitWords } from './words';

/** The words of one food, and the conjunction that may join it to the previous phrase. */
export interface Phrase {
  words: string[];
  conjunction?: string;
}

const SEPARATORS = [',', ';', '+', '\n', 'plus', 'then', 'y'];
const CONJUNCTIONS = ['and', 'with', '&', 'on'];
const FILLER_PATTERN =
  /\b(i (just )?(had|ate|drank)|(just )?(had|ate|drank)|for (breakfast|brunch|lunch|dinner|supper|dessert|a snack)|on (the side|top)|(a (little )?)?bit of|about|around|approx(imately)?|roughly|some|also|topped|served|left-?overs?|home-?made|organic)\b|\b(breakfast|lunch|dinner|snack) ?:/gi;
/** "at 3pm", "lunch at 12:30" and "8:15 am" are not amounts. */
const TIME_PATTERN =
  /\b((breakfast|lunch|dinner|snack) )?(at \d{1,2}([:.]\d\d)?( ?[ap]m)?|\d{1,2}:\d\d( ?[ap]m)?|\d{1,2} ?[ap]m)\b/gi;
/** After a comma these continue the food's name: "rice, cooked". */
const QUALIFIERS = new Set(
  'baked boiled canned chopped cooked diced dried dry fresh fried frozen grated grilled mashed plain poached raw roasted scrambled skim skimmed sliced steamed toasted uncooked unsweetened whole'.split(
    ' ',
  ),
);

function isAmountWord(word: string): boolean {
  return isNumeral(word) || isNumberWord(word) || findUnit(word) !== undefined;
}

/** An emoji names the food of "2 🍌" and "🍌🍌", and only decorates that of "latte ☕". */
function resolveEmoji(words: readonly string[]): string[] {
  const plainWords = words.filter((word) => !isFoodEmoji(word));
  const hasName = plainWords.some(
    (word) => !isAmountWord(word) && !findSize(word) && word !== 'of' && word !== 'x',
  );
  if (hasName) return plainWords;
  const isRepetition = words.length > 1 && new Set(words).size === 1;
  const text = isRepetition ? `${words.length} ${words[0]}` : words.join(' ');
  return splitWords(replaceFoodEmoji(text));
}

/** True for the "and" of "one and a half", "a cup and a half of" and "a hundred and fifty". */
function continuesQuantity(phraseWords: readonly string[], nextWords: readonly string[]): boolean {
  const [nextWord] = nextWords;
  return (
    phraseWords.length > 0 &&
    phraseWords.every(isAmountWord) &&
    (isNumeral(nextWord) || isNumberWord(nextWord))
  );
}

export function isQualifierWord(word: string): boolean {
  return QUALIFIERS.has(word);
}

/** True for a part without a food of its own: the "cooked" or "150 g" after "rice,". */
function isQualifier({ words }: Phrase): boolean {
  const [firstWord, secondWord] = words;
  const isAmount = isNumeral(firstWord) && words.length === 2 && findUnit(secondWord) !== undefined;
  return isAmount || words.every(isQualifierWord);
}

export function splitPhrases(text: string): Phrase[] {
  const words = splitWords(text.replace(TIME_PATTERN, ' ').replace(FILLER_PATTERN, ' '));
  let phrase: Phrase = { words: [] };
  const phrases = [phrase];
  words.forEach((word, index) => {
    const isConjunction =
      CONJUNCTIONS.includes(word) && !continuesQuantity(phrase.words, words.slice(index + 1));
    // "whey in 300 ml milk" is two foods, and "tuna in oil" is one.
    const isSeparator = SEPARATORS.includes(word) || (word === 'in' && isNumeral(words[index + 1]));
    if (isConjunction || isSeparator) {
      const canJoin = isConjunction && phrase.words.length > 0;
      phrase = { words: [], conjunction: canJoin ? word.replace('&', 'and') : undefined };
      phrases.push(phrase);
    } else {
      phrase.words.push(word);
    }
  });

  const mergedPhrases: Phrase[] = [];
  for (const { conjunction, words: typedWords } of phrases) {
    if (typedWords.length === 0) continue;
    const hasEmoji = typedWords.some(isFoodEmoji);
    const current = { conjunction, words: hasEmoji ? resolveEmoji(typedWords) : typedWords };
    const previous = mergedPhrases[mergedPhrases.length - 1];
    if (previous && !current.conjunction && isQualifier(current)) {
      previous.words.push(...current.words);
    } else if (previous && current.conjunction === 'and' && current.words.join(' ') === 'a half') {
      // "a banana and a half" is "a and a half banana".
      previous.words.splice(1, 0, 'and', ...current.words);
    } else {
      mergedPhrases.push(current);
    }
  }
  return mergedPhrases;
}
