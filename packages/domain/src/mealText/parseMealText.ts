import type { Food, FoodAmount } from '../foods';
import type { FoodSearcher } from '../search';
import {
  hasCompleteMatch,
  isCommonFoodName,
  isCompoundFoodName,
  isFoodName,
  isWholeItem,
  matchFood,
  splitFoodNames,
} from './matchFood';
import { readMeasure, type TypedMeasure } from './readMeasure';
import { isNumberWord, isNumeral } from './readQuantity';
import { type AmountProblem, resolveAmount } from './resolveAmount';
import { isQualifierWord, type Phrase, splitPhrases } from './splitPhrases';
import { findUnit } from './units';

export const MAX_MEAL_TEXT_LENGTH = 500;

interface TypedItem {
  /** The item's words, lower case. */
  text: string;
  /** The words that name the food, for a search that replaces it. */
  query: string;
  /** The typed amount, which `resolveAmount` applies to another food. Absent when there is none. */
  measure?: TypedMeasure;
}

export type MealTextItem = TypedItem &
  ({ food: Food; amount: FoodAmount } | { food: null; problem: 'no_match' | AmountProblem });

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
  return readMeasure(words, startIndex, locale, (index) => {
    // The name of "half and half 2 tbsp" ends at its amount.
    const amountIndex = words.findIndex((word, other) => other > index + 1 && isNumeral(word));
    return isFoodName(searcher, words.slice(index, amountIndex < 0 ? undefined : amountIndex));
  });
}

function isUnknownName(words: readonly string[], context: ParseContext): boolean {
  return splitMeasuredNames(words, context).every(
    ({ nameWords }) => !matchFood(context.searcher, nameWords),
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
    if (!spansPhrases) continue;
    if (isCompoundFoodName(context.searcher, nameWords)) return count;
    const areUnknown = phrases.slice(0, count).map(({ words }) => isUnknownName(words, context));
    // Parts that mean nothing alone are one unknown name, such as "ben and jerry's".
    if (areUnknown.every(Boolean)) return count;
    // The last part of "cookies and cream ice cream" has a meaning only after the first.
    const endsOnFragment = areUnknown.at(-1) && (followingPhrases.at(-1)?.words.length ?? 0) > 1;
    if (endsOnFragment && hasCompleteMatch(context.searcher, nameWords)) return count;
  }
  return 1;
}

function joinPhrases(phrases: readonly Phrase[]): string[] {
  return phrases.flatMap(({ conjunction, words }, index) =>
    index > 0 && conjunction ? [conjunction, ...words] : words,
  );
}

/** True at "150", "x 2" and "half plate". */
function isAmountStart(word: string, nextWord: string | undefined): boolean {
  if (word === 'x') return isNumeral(nextWord);
  return isNumeral(word) || (isNumberWord(word) && findUnit(nextWord) !== undefined);
}

/** Splits words at their amounts, which may lead ("2 eggs 1 toast") or follow ("rice 150 g"). */
function splitMeasuredNames(words: readonly string[], context: ParseContext): MeasuredName[] {
  if (words.length === 0) return [];
  const leading = readMeasureAt(words, 0, context);
  const remainingWords = words.slice(leading.endIndex);
  const amountIndex = remainingWords.findIndex(
    (word, index) => index > 0 && isAmountStart(word, remainingWords[index + 1]),
  );
  if (amountIndex < 0 || isFoodName(context.searcher, remainingWords)) {
    return [{ words, nameWords: remainingWords, measure: leading }];
  }

  const nameWords = remainingWords.slice(0, amountIndex);
  const nameEndIndex = leading.endIndex + amountIndex;
  const trailing = readMeasureAt(words, nameEndIndex, context);
  const isPerItem = words[trailing.endIndex] === 'each';
  const endIndex = trailing.endIndex + (isPerItem ? 1 : 0);
  // The "raw" of "chicken 200 g raw".
  const qualifiers = words.slice(endIndex).every(isQualifierWord) ? words.slice(endIndex) : [];
  const itemEndIndex = endIndex + qualifiers.length;
  if (leading.count !== undefined && itemEndIndex < words.length) {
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
  const item = {
    words: words.slice(0, itemEndIndex),
    nameWords: [...nameWords, ...qualifiers],
    measure,
  };
  return [item, ...splitMeasuredNames(words.slice(itemEndIndex), context)];
}

/** Takes "no sugar", "whole" and the unit of "2 pizza slices" out of a name that lacks them. */
function trimName(item: MeasuredName, searcher: FoodSearcher): MeasuredName {
  const { nameWords, measure } = item;
  if (!measure.unit && isWholeItem(searcher, nameWords)) {
    const count = measure.count ?? 1;
    return { ...item, nameWords: nameWords.slice(1), measure: { ...measure, count } };
  }
  const negationIndex = nameWords.findIndex((word) => NEGATIONS.includes(word));
  const unit = nameWords.length > 1 ? findUnit(nameWords[nameWords.length - 1]) : undefined;
  const hasTrailingUnit = !measure.unit && unit?.kind === 'piece';
  if ((negationIndex < 0 && !hasTrailingUnit) || isFoodName(searcher, nameWords)) return item;
  if (negationIndex >= 0) return { ...item, nameWords: nameWords.slice(0, negationIndex) };
  const keepsUnitWord =
    isCommonFoodName(searcher, nameWords) || !matchFood(searcher, nameWords.slice(0, -1));
  // "apple slices" is an uncounted number of them, not one slice.
  const isUncounted = measure.count === undefined && nameWords.at(-1) === `${unit?.name}s`;
  return {
    ...item,
    nameWords: keepsUnitWord ? nameWords : nameWords.slice(0, -1),
    measure: isUncounted ? measure : { ...measure, unit },
  };
}

function splitUnseparatedFoods(item: MeasuredName, searcher: FoodSearcher): MeasuredName[] {
  const [nameWords = [], ...otherNames] = splitFoodNames(searcher, item.nameWords);
  const otherWords = otherNames.flat();
  return [
    { ...item, words: item.words.filter((word) => !otherWords.includes(word)), nameWords },
    ...otherNames.map((words) => ({ words, nameWords: words, measure: { endIndex: 0 } })),
  ];
}

/** Before an unknown name, a size or a number word may be part of it: "big mac", "five guys". */
function restoreUnknownName(item: MeasuredName): MeasuredName {
  const { words, measure } = item;
  const isLeadingMeasure = words.length === measure.endIndex + item.nameWords.length;
  if (measure.unit || !isLeadingMeasure) return item;
  if (!isNumeral(words[0])) return { words, nameWords: words, measure: { endIndex: 0 } };
  if (!measure.size) return item;
  const endIndex = measure.endIndex - 1;
  return { words, nameWords: words.slice(endIndex), measure: { count: measure.count, endIndex } };
}

function toTypedItem({ words, nameWords, measure }: MeasuredName): TypedItem {
  const hasAmount = [measure.count, measure.unit, measure.size].some((part) => part !== undefined);
  return {
    text: words.join(' '),
    query: nameWords.join(' '),
    measure: hasAmount ? measure : undefined,
  };
}

function resolveItem(item: MeasuredName, searcher: FoodSearcher): MealTextItem {
  const food = matchFood(searcher, item.nameWords)?.food;
  if (!food) return { ...toTypedItem(restoreUnknownName(item)), food: null, problem: 'no_match' };
  const amount = resolveAmount(food, item.measure);
  if (typeof amount === 'string') return { ...toTypedItem(item), food: null, problem: amount };
  return { ...toTypedItem(item), food, amount };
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
