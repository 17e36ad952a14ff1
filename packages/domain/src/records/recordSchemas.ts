import type { z } from 'zod';

import type { LocalDate } from '../dates';
import { foodEntrySchema, targetPeriodSchema, waterEntrySchema, weightEntrySchema } from '../diary';
import { checkInFieldsSchema } from '../expenditure';
import { foodSchema } from '../foods';
import { groceryItemSchema } from '../grocery';
import { habitFieldsSchema } from '../habits';
import { foodServingSchema } from '../logging';
import { photoConsentSchema } from '../photos';
import { mealPlanSchema } from '../planner';
import { profileFieldsSchema } from '../profile';
import { ownRecipeSchema, savedRecipeSchema } from '../recipes';
import { reminderFieldsSchema } from '../reminders';
import { stepDayFieldsSchema, stepGoalFieldsSchema } from '../steps';
import { badgeFieldsSchema } from '../streaks';
import { workoutFieldsSchema } from '../workouts';

/**
 * Every type of record that a member owns. A line here gives a type local storage and sync.
 * Names are persisted, so they never change, and a field added later must be optional.
 */
const recordSchemas = {
  badge: badgeFieldsSchema,
  checkIn: checkInFieldsSchema,
  customFood: foodSchema,
  favoriteFood: foodServingSchema,
  foodEntry: foodEntrySchema,
  groceryItem: groceryItemSchema,
  habit: habitFieldsSchema,
  mealPlan: mealPlanSchema,
  ownRecipe: ownRecipeSchema,
  photoConsent: photoConsentSchema,
  profile: profileFieldsSchema,
  reminder: reminderFieldsSchema,
  savedRecipe: savedRecipeSchema,
  stepDay: stepDayFieldsSchema,
  stepGoal: stepGoalFieldsSchema,
  targetPeriod: targetPeriodSchema,
  waterEntry: waterEntrySchema,
  weightEntry: weightEntrySchema,
  workoutEntry: workoutFieldsSchema,
} satisfies Record<string, z.ZodObject>;

export type RecordType = keyof typeof recordSchemas;
export type RecordData<Type extends RecordType> = z.infer<(typeof recordSchemas)[Type]>;

/** The types whose data has a `date`. They are stored and queried by date. */
export type DatedRecordType = {
  [Type in RecordType]: RecordData<Type> extends { date: LocalDate } ? Type : never;
}[RecordType];

export const PROFILE_RECORD_ID = 'profile';

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(recordSchemas, type);
}

export function isDatedRecordType(type: RecordType): type is DatedRecordType {
  return 'date' in recordSchemas[type].shape;
}

/** A record of these types keeps its id when its date changes, and exists on only one date. */
export type MovableRecordType = 'foodEntry' | 'workoutEntry';

export function isMovableRecordType(type: string): type is MovableRecordType {
  return type === 'foodEntry' || type === 'workoutEntry';
}

export function parseRecordData<Type extends RecordType>(
  type: Type,
  data: unknown,
): z.ZodSafeParseResult<RecordData<Type>> {
  return recordSchemas[type].safeParse(data) as z.ZodSafeParseResult<RecordData<Type>>;
}
