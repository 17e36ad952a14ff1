import type { Cuisine, Restriction } from '../diet';

export const HABIT_KINDS = ['protein', 'fiber', 'water', 'regularity', 'steps', 'mindful'] as const;
export type HabitKind = (typeof HABIT_KINDS)[number];

interface HabitRules {
  kind: HabitKind;
  /** When present, the habit is offered only to members who chose one of these. */
  cuisines?: readonly Cuisine[];
  excludedBy?: readonly Restriction[];
}

const DAIRY: Restriction[] = ['vegan', 'dairy_free'];
const EGG: Restriction[] = ['vegan', 'vegetarian', 'jain', 'egg_free'];
const FISH: Restriction[] = ['vegan', 'vegetarian', 'jain'];

/** The wording of each habit is in the app's locale files, under the same key. */
export const HABIT_TEMPLATES = {
  proteinBreakfast: { kind: 'protein' },
  proteinFirstBite: { kind: 'protein' },
  pumpkinSeeds: { kind: 'protein' },
  yogurtSnack: { kind: 'protein', excludedBy: DAIRY },
  boiledEgg: { kind: 'protein', excludedBy: EGG },
  // Kosher rules forbid dairy in a meal that may contain meat.
  curdWithLunch: { kind: 'protein', cuisines: ['indian'], excludedBy: [...DAIRY, 'kosher'] },
  extraDal: { kind: 'protein', cuisines: ['indian'] },
  tofuCubes: {
    kind: 'protein',
    cuisines: ['chinese', 'japanese', 'korean', 'southeast_asian'],
    excludedBy: ['soy_free'],
  },
  edamame: { kind: 'protein', cuisines: ['japanese', 'chinese'], excludedBy: ['soy_free'] },
  blackBeans: { kind: 'protein', cuisines: ['mexican', 'latin_american'] },
  tunaSalad: {
    kind: 'protein',
    cuisines: ['mediterranean', 'italian', 'american'],
    excludedBy: FISH,
  },
  blackEyedPeas: { kind: 'protein', cuisines: ['west_african'] },

  wholeFruit: { kind: 'fiber' },
  extraVegetable: { kind: 'fiber' },
  groundFlaxseed: { kind: 'fiber' },
  almondHandful: { kind: 'fiber', excludedBy: ['nut_free'] },
  wholegrainBread: { kind: 'fiber', excludedBy: ['gluten_free', 'jain'] },
  cucumberSalad: { kind: 'fiber', cuisines: ['indian', 'middle_eastern'] },
  hummusSnack: {
    kind: 'fiber',
    cuisines: ['middle_eastern', 'mediterranean'],
    excludedBy: ['jain'],
  },
  brownRiceMix: { kind: 'fiber', cuisines: ['chinese', 'japanese', 'korean', 'southeast_asian'] },
  avocadoSlices: { kind: 'fiber', cuisines: ['mexican', 'latin_american', 'american'] },
  okraSide: { kind: 'fiber', cuisines: ['west_african', 'indian'] },
  whiteBeans: { kind: 'fiber', cuisines: ['italian', 'mediterranean'] },

  morningGlass: { kind: 'water' },
  glassWithMeals: { kind: 'water' },
  bottleInSight: { kind: 'water' },
  citrusWater: { kind: 'water' },
  glassWhileCooking: { kind: 'water' },
  herbalTea: { kind: 'water' },
  glassAfterWalk: { kind: 'water' },
  hibiscusTea: { kind: 'water', cuisines: ['mexican', 'west_african', 'middle_eastern'] },

  planLunchTime: { kind: 'regularity' },
  simpleBreakfast: { kind: 'regularity' },
  packSnack: { kind: 'regularity' },
  planDinnerEarly: { kind: 'regularity' },
  cookExtraPortion: { kind: 'regularity' },
  prepareBreakfast: { kind: 'regularity' },
  logAfterMeal: { kind: 'regularity' },

  walkAfterMeal: { kind: 'steps' },
  walkingCall: { kind: 'steps' },
  takeStairs: { kind: 'steps' },
  longerRoute: { kind: 'steps' },
  danceOneSong: { kind: 'steps' },
  morningLoop: { kind: 'steps' },
  hourlyStretch: { kind: 'steps' },
  walkWithFriend: { kind: 'steps' },

  screenFreeMeal: { kind: 'mindful' },
  threeBreaths: { kind: 'mindful' },
  halfwayPause: { kind: 'mindful' },
  nameFlavors: { kind: 'mindful' },
  plateSnack: { kind: 'mindful' },
  slowFirstBites: { kind: 'mindful' },
  savorFavorite: { kind: 'mindful' },
  shareMeal: { kind: 'mindful' },
} as const satisfies Record<string, HabitRules>;

export type HabitTemplateId = keyof typeof HABIT_TEMPLATES;

const HABIT_TEMPLATE_IDS = Object.keys(HABIT_TEMPLATES) as HabitTemplateId[];

export interface HabitTemplate extends HabitRules {
  id: HabitTemplateId;
}

export function listEligibleHabits(diet: {
  cuisines: readonly Cuisine[];
  restrictions: readonly Restriction[];
}): HabitTemplate[] {
  return HABIT_TEMPLATE_IDS.map((id): HabitTemplate => ({ id, ...HABIT_TEMPLATES[id] })).filter(
    ({ cuisines, excludedBy = [] }) =>
      (cuisines?.some((cuisine) => diet.cuisines.includes(cuisine)) ?? true) &&
      !excludedBy.some((restriction) => diet.restrictions.includes(restriction)),
  );
}
