import { GRAMS_PER_OUNCE, OUNCES_PER_POUND } from '../foods';
import { ML_PER_FLUID_OUNCE } from '../units';

export interface Unit {
  /** The singular name, as in a portion's label. */
  name: string;
  /**
   * `weight` and `volume` are exact. A `measure` (cup) or `container` (bowl) holds `size`
   * millilitres, and a `piece` (slice) weighs `size` grams, unless the food has its own portion.
   */
  kind: 'weight' | 'volume' | 'measure' | 'container' | 'piece';
  size?: number;
  /** The portions that can stand in for this unit, best first. */
  alternatives?: string[];
}

const ML_PER_CUP = 8 * ML_PER_FLUID_OUNCE;

/** Each unit with its other spellings. Plurals are derived. */
const UNITS: [Unit, spellings?: string][] = [
  [{ name: 'g', kind: 'weight', size: 1 }, 'gr gm grm gram gramme г гр 克 グラム ग्राम غرام جرام'],
  [{ name: 'kg', kind: 'weight', size: 1000 }, 'kilo kilogram кг'],
  [{ name: 'oz', kind: 'weight', size: GRAMS_PER_OUNCE }, 'ounce'],
  [{ name: 'lb', kind: 'weight', size: OUNCES_PER_POUND * GRAMS_PER_OUNCE }, 'pound'],
  [{ name: 'ml', kind: 'volume', size: 1 }, 'millilitre milliliter cc мл 毫升 مل'],
  [{ name: 'cl', kind: 'volume', size: 10 }],
  [{ name: 'dl', kind: 'volume', size: 100 }, 'decilitre deciliter'],
  [{ name: 'l', kind: 'volume', size: 1000 }, 'litre liter ltr л'],
  [{ name: 'fl oz', kind: 'volume', size: ML_PER_FLUID_OUNCE }, 'floz'],
  [{ name: 'quart', kind: 'volume', size: 4 * ML_PER_CUP }, 'qt'],
  [{ name: 'cup', kind: 'measure', size: ML_PER_CUP }, 'c'],
  [{ name: 'tbsp', kind: 'measure', size: ML_PER_CUP / 16 }, 'tablespoon tbs tbl spoon spoonful'],
  [{ name: 'tsp', kind: 'measure', size: ML_PER_CUP / 48 }, 'teaspoon'],
  [{ name: 'pint', kind: 'container', size: 2 * ML_PER_CUP }],
  [{ name: 'bowl', kind: 'container', size: 280 }],
  [{ name: 'katori', kind: 'container', size: 150 }],
  [{ name: 'plate', kind: 'container', size: 360, alternatives: ['bowl'] }, 'plateful'],
  [{ name: 'glass', kind: 'container', size: 250 }],
  [{ name: 'mug', kind: 'container', size: 300 }],
  [{ name: 'can', kind: 'container', size: 355 }, 'tin'],
  [{ name: 'bottle', kind: 'container', size: 500 }],
  [{ name: 'shot', kind: 'container', size: 44 }],
  [{ name: 'ladle', kind: 'container', size: 120 }],
  [{ name: 'splash', kind: 'container', size: 30 }],
  [{ name: 'dollop', kind: 'container', size: 30 }],
  [{ name: 'drizzle', kind: 'container', size: 5 }, 'dash'],
  [{ name: 'pot', kind: 'container', alternatives: ['container'] }, 'tub carton container'],
  [{ name: 'bag', kind: 'container', alternatives: ['packet', 'pack', 'package'] }, 'packet pack'],
  [{ name: 'serving', kind: 'container' }, 'portion helping side order'],
  [{ name: 'handful', kind: 'piece', size: 30 }],
  [{ name: 'scoop', kind: 'container', size: 100 }],
  [{ name: 'piece', kind: 'piece' }, 'pc pce'],
  [{ name: 'slice', kind: 'piece', size: 30, alternatives: ['piece', 'wedge', 'rasher'] }],
  [{ name: 'rasher', kind: 'piece', alternatives: ['slice'] }],
  [{ name: 'strip', kind: 'piece', alternatives: ['slice'] }],
  [{ name: 'wedge', kind: 'piece', alternatives: ['slice'] }],
  [{ name: 'square', kind: 'piece', size: 10, alternatives: ['piece'] }],
  [{ name: 'pat', kind: 'piece', size: 5 }, 'knob'],
  [{ name: 'pinch', kind: 'piece', size: 0.4 }],
  ...'ball bar clove cube ear fillet floret head link skewer spear stalk stick'
    .split(' ')
    .map((name): [Unit] => [{ name, kind: 'piece' }]),
];

const UNITS_BY_SPELLING = new Map(
  UNITS.flatMap(([unit, spellings]) =>
    [unit.name, ...(spellings?.split(' ') ?? [])].flatMap((spelling) => {
      const plural = /(ch|sh|s)$/.test(spelling) ? `${spelling}es` : `${spelling}s`;
      return [[spelling, unit] as const, [plural, unit] as const];
    }),
  ),
);

export function findUnit(word: string | undefined): Unit | undefined {
  return UNITS_BY_SPELLING.get(word ?? '');
}

export function isExactUnit(unit: Unit | undefined): boolean {
  return unit?.kind === 'weight' || unit?.kind === 'volume';
}

export interface Size {
  name: string;
  /** Scales a portion when the food has none of this size. */
  factor: number;
}

const SMALL: Size = { name: 'small', factor: 0.75 };
const MEDIUM: Size = { name: 'medium', factor: 1 };
const LARGE: Size = { name: 'large', factor: 1.3 };
const SIZES_BY_WORD = new Map(
  Object.entries({
    small: SMALL,
    little: SMALL,
    thin: { ...SMALL, name: 'thin' },
    medium: MEDIUM,
    med: MEDIUM,
    level: MEDIUM,
    large: LARGE,
    big: LARGE,
    heaped: LARGE,
    heaping: LARGE,
    thick: { ...LARGE, name: 'thick' },
    extralarge: { name: 'extra large', factor: 1.5 },
  }),
);

export function findSize(word: string | undefined): Size | undefined {
  return SIZES_BY_WORD.get(word ?? '');
}
