import { mergeGroceryItems } from '../grocery';
import type { ConcurrentEdits } from '../merge';
import { mergeMealPlans } from '../planner';
import { mergeProfiles } from '../profile';
import { parseRecordData, type RecordData } from './recordSchemas';

type MergeableRecordType = 'groceryItem' | 'mealPlan' | 'profile';

/** The types whose parts a member edits separately. For any other, the later record wins whole. */
const mergeFunctions: {
  [Type in MergeableRecordType]: (edits: ConcurrentEdits<RecordData<Type>>) => RecordData<Type>;
} = {
  groceryItem: mergeGroceryItems,
  mealPlan: mergeMealPlans,
  profile: mergeProfiles,
};

export function isMergeableRecordType(type: string): type is MergeableRecordType {
  return Object.hasOwn(mergeFunctions, type);
}

/** Returns `undefined` when a version is a tombstone, or data that this release cannot read. */
export function mergeRecordData<Type extends MergeableRecordType>(
  type: Type,
  edits: ConcurrentEdits<unknown>,
): RecordData<Type> | undefined {
  const [base, earlier, later] = [edits.base, edits.earlier, edits.later].map(
    (data) => parseRecordData(type, data).data,
  );
  return earlier && later ? mergeFunctions[type]({ base, earlier, later }) : undefined;
}
