/** An estimate is shown to the nearest ten, because it is not more precise than that. */
export function roundEstimateKcal(kcal: number): number {
  return Math.round(kcal / 10) * 10;
}
