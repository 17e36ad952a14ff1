import { groceryItemLayout } from '../grocery/groceryItemParts';
import { isSameJson, type PartLayout } from '../merge';
import { mealPlanLayout } from '../planner/mealPlanParts';
import { profileLayout } from '../profile/profileParts';
import type { RecordEnvelope } from './recordEnvelope';
import { parseRecordData, type RecordData } from './recordSchemas';

type MergeableRecordType = 'groceryItem' | 'mealPlan' | 'profile';
type StoredData = RecordEnvelope['data'];

/** The types whose parts a member edits separately. For any other, the later record wins whole. */
const partLayouts: { [Type in MergeableRecordType]: PartLayout<RecordData<Type>> } = {
  groceryItem: groceryItemLayout,
  mealPlan: mealPlanLayout,
  profile: profileLayout,
};

export function isMergeableRecordType(type: string): type is MergeableRecordType {
  return Object.hasOwn(partLayouts, type);
}

export function listPartNames(type: string): string[] {
  return isMergeableRecordType(type) ? partLayouts[type].parts.map(({ name }) => name) : [];
}

/**
 * Returns the parts that a write of `next` over `previous` changes, or `undefined` when it is not
 * an edit of parts: a deletion, a new profile, or a write over data that this release cannot read.
 */
export function listChangedPartNames<Type extends MergeableRecordType>(
  type: Type,
  previous: StoredData,
  next: StoredData,
): string[] | undefined {
  const { parts, createUneditedData } = partLayouts[type];
  const nextData = parseRecordData(type, next).data;
  if (!nextData) return undefined;
  const previousData = previous
    ? parseRecordData(type, previous).data
    : createUneditedData?.(nextData);
  if (!previousData) return undefined;
  return parts
    .filter(({ read }) => !isSameJson(read(previousData), read(nextData)))
    .map(({ name }) => name);
}

/**
 * Returns `target` with the parts `partNames` of `source`, or of an unedited record when `source`
 * is absent. Returns `undefined` when either cannot be read.
 */
export function copyRecordParts<Type extends MergeableRecordType>(
  type: Type,
  partNames: readonly string[],
  source: StoredData,
  target: StoredData,
): RecordData<Type> | undefined {
  const { parts, createUneditedData } = partLayouts[type];
  const targetData = parseRecordData(type, target).data;
  if (!targetData) return undefined;
  const sourceData = source ? parseRecordData(type, source).data : createUneditedData?.(targetData);
  if (!sourceData) return undefined;
  return parts
    .filter(({ name }) => partNames.includes(name))
    .reduce((data, { copy }) => copy(sourceData, data), targetData);
}
