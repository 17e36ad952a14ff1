import type { Food, FoodAmount } from '../foods';
import type { FoodSearcher } from '../search';
import {
  findFoodBoundary,
  isCommonFoodName,
  isCompoundFoodName,
  isFoodName,
  matchFood,
} from './matchFood';
import { readMeasure, type TypedMeasure } from './readMeasure';
import { isNumberWord, isNumeral } from './readQuantity';
import { type AmountProblem, resolveAmount } from './resolveAmount';
import { type Phrase, splitPhrases } from './splitPhrases';
import { findUnit } from './units';

export const MAX_MEAL_TEXT_LENGTH = 500;

interface TypedItem {
  /** The item's words, lower case. */
  text: string;
  /** The words that name the food, for a search that replaces it. */
  query: string;
}

export type MealTextItem = TypedItem &
  (
    | { food: Food; amount: FoodAmount; hasAmount: boolean }
    | { food: null; problem: 'no_match' | AmountProblem }
  );

interface ParseContext {
  searcher: FoodSearcher;
  locale: string;
}

interface MeasuredName {
  words: readonly string[];
  nameWords: readonly string[];
  measure: TypedMeasure;
}

/** The most phrases in one name: "bacon and egg and cheese". */
const MAX_JOINED_PHRASE_COUNT = 3;
const NEGATIONS = ['no', 'without'];

function readMeasureAt(
  words: readonly string[],
  startIndex: number,
  { searcher, locale }: ParseContext,
): TypedMeasure {
  return readMeasure(words, startIndex, locale, (index) =>
    isFoodName(searcher, words.slice(index)),
  );
}

/** Returns how many phrases from the first form one food's name; 1 when it stands alone. */
function countJoinedPhrases(phrases: readonly Phrase[], context: ParseContext): number {
  for (let count = Math.min(phrases.length, MAX_JOINED_PHRASE_COUNT); count > 1; count--) {
    const followingPhrases = phrases.slice(1, count);
    const canJoin = followingPhrases.every(
      ({ conjunction, words: [word] }) =>
        conjunction && !isNumeral(word) && (!isNumberWord(word) || word === 'half'),
    );
    if (!canJoin) continue;
    const [first] = splitMeasuredNames(joinPhrases(phrases.slice(0, count)), context);
    const nameWords = first?.nameWords ?? [];
    const spansPhrases = followingPhrases.every(({ words }) => nameWords.includes(words[0] ?? ''));
    if (spansPhrases && isCompoundFoodName(context.searcher, nameWords)) return count;
  }
  return 1;
}

function joinPhrases(phrases: readonly Phrase[]): string[] {
  return phrases.flatMap(({ conjunction, words }, index) =>
    index > 0 && conjunction ? [conjunction, ...words] : words,
  );
}

/** Splits words at their amounts, which may lead ("2 eggs 1 toast") or follow ("rice 150 g"). */
function splitMeasuredNames(words: readonly string[], context: ParseContext): MeasuredName[] {
  if (words.length === 0) return [];
  const leading = readMeasureAt(words, 0, context);
  const rest = words.slice(leading.endIndex);
  const amountIndex = rest.findIndex(
    (word, index) => index > 0 && (isNumeral(word) || (word === 'x' && isNumeral(rest[index + 1]))),
  );
  if (amountIndex < 0 || isFoodName(context.searcher, rest)) {
    return [{ words, nameWords: rest, measure: leading }];
  }

  const nameWords = rest.slice(0, amountIndex);
  const nameEndIndex = leading.endIndex + amountIndex;
  const trailing = readMeasureAt(words, nameEndIndex, context);
  const isPerItem = words[trailing.endIndex] === 'each';
  const endIndex = trailing.endIndex + (isPerItem ? 1 : 0);
  if (leading.count !== undefined && endIndex < words.length) {
    const item = { words: words.slice(0, nameEndIndex), nameWords, measure: leading };
    return [item, ...splitMeasuredNames(words.slice(nameEndIndex), context)];
  }

  const count = (trailing.count ?? 1) * (isPerItem ? (leading.count ?? 1) : 1);
  const measure = {
    ...trailing,
    count,
    unit: trailing.unit ?? leading.unit,
    size: trailing.size ?? leading.size,
  };
  const item = { words: words.slice(0, endIndex), nameWords, measure };
  return [item, ...splitMeasuredNames(words.slice(endIndex), context)];
}

/** Drops "no sugar", and reads the unit of "2 pizza slices", unless they belong to the name. */
function trimName(item: MeasuredName, searcher: FoodSearcher): MeasuredName {
  const { nameWords, measure } = item;
  const negationIndex = nameWords.findIndex((word) => NEGATIONS.includes(word));
  const unit = nameWords.length > 1 ? findUnit(nameWords[nameWords.length - 1]) : undefined;
  const hasTrailingUnit = !measure.unit && unit?.kind === 'piece';
  if ((negationIndex < 0 && !hasTrailingUnit) || isFoodName(searcher, nameWords)) return item;
  if (negationIndex >= 0) return { ...item, nameWords: nameWords.slice(0, negationIndex) };
  const keepsUnitWord = isCommonFoodName(searcher, nameWords);
  return {
    ...item,
    nameWords: keepsUnitWord ? nameWords : nameWords.slice(0, -1),
    measure: { ...measure, unit },
  };
}

function splitUnseparatedFoods(item: MeasuredName, searcher: FoodSearcher): MeasuredName[] {
  const boundary = findFoodBoundary(searcher, item.nameWords);
  if (boundary === undefined) return [item];
  const secondWords = item.nameWords.slice(boundary);
  return [
    {
      ...item,
      words: item.words.filter((word) => !secondWords.includes(word)),
      nameWords: item.nameWords.slice(0, boundary),
    },
    { words: secondWords, nameWords: secondWords, measure: { endIndex: 0 } },
  ];
}

function resolveItem(item: MeasuredName, searcher: FoodSearcher): MealTextItem {
  const { words, nameWords, measure } = item;
  const typedItem = { text: words.join(' '), query: nameWords.join(' ') };
  const food = matchFood(searcher, nameWords)?.food;
  if (!food) return { ...typedItem, food: null, problem: 'no_match' };
  const amount = resolveAmount(food, measure);
  if (typeof amount === 'string') return { ...typedItem, food: null, problem: amount };
  const hasAmount = [measure.count, measure.unit, measure.size].some((part) => part !== undefined);
  return { ...typedItem, food, amount, hasAmount };
}

/**
 * Parses a typed meal such as "2 rotis, 150 g paneer" into foods with amounts, in order.
 * `locale` decides only whether "1,200" is 1200 or 1.2.
 */
export function parseMealText(
  text: string,
  searcher: FoodSearcher,
  locale = 'en-US',
): MealTextItem[] {
  const context = { searcher, locale };
  const phrases = splitPhrases(text.slice(0, MAX_MEAL_TEXT_LENGTH));
  const items: MeasuredName[] = [];
  while (phrases.length > 0) {
    const words = joinPhrases(phrases.splice(0, countJoinedPhrases(phrases, context)));
    if (!NEGATIONS.includes(words[0] ?? '')) items.push(...splitMeasuredNames(words, context));
  }
  return items
    .flatMap((item) => splitUnseparatedFoods(trimName(item, searcher), searcher))
    .map((item) => resolveItem(item, searcher));
}
