const MIN_SPAN_KG = 2;
const PADDING_FRACTION = 0.08;
/** A goal further away than this many spans would flatten the trend, so it stays off the chart. */
const MAX_GOAL_DISTANCE_SPANS = 0.75;

/** Returns the weights at the bottom and the top of the chart. `weightsKg` must not be empty. */
export function calculateWeightDomain(
  weightsKg: readonly number[],
  goalKg: number | undefined,
): [minKg: number, maxKg: number] {
  const lowestKg = Math.min(...weightsKg);
  const highestKg = Math.max(...weightsKg);
  const maxGoalDistanceKg = Math.max(highestKg - lowestKg, MIN_SPAN_KG) * MAX_GOAL_DISTANCE_SPANS;
  const isGoalNear =
    goalKg !== undefined &&
    goalKg >= lowestKg - maxGoalDistanceKg &&
    goalKg <= highestKg + maxGoalDistanceKg;
  const minKg = isGoalNear ? Math.min(lowestKg, goalKg) : lowestKg;
  const maxKg = isGoalNear ? Math.max(highestKg, goalKg) : highestKg;
  const centerKg = (minKg + maxKg) / 2;
  const halfSpanKg = Math.max(maxKg - minKg, MIN_SPAN_KG) * (0.5 + PADDING_FRACTION);
  return [centerKg - halfSpanKg, centerKg + halfSpanKg];
}
